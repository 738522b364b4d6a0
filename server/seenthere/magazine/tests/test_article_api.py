from datetime import UTC, datetime

import pytest
from django.core.exceptions import ValidationError

from seenthere.magazine.tests.factories import ArticleCardFactory, ArticleFactory, CardNewsFactory


def get_titles(api_client, **query):
    return [article["title"] for article in api_client.get("/articles", query).json()["results"]]


def get_article(api_client, article):
    return api_client.get(f"/articles/{article.pk}").json()


def test_articles_are_listed_newest_first(api_client):
    for year in (2025, 2027, 2026):
        ArticleFactory(title=str(year), published_at=datetime(year, 1, 1, tzinfo=UTC))

    assert get_titles(api_client) == ["2027", "2026", "2025"]


def test_articles_filter_by_kind(api_client):
    ArticleFactory()
    CardNewsFactory(title="Cards")

    assert get_titles(api_client, kind="cardnews") == ["Cards"]


def test_markdown_article_links_to_its_page(api_client):
    article = ArticleFactory()

    assert (
        get_article(api_client, article)["bodyUrl"]
        == f"http://testserver/articles/{article.pk}/page"
    )


def test_outside_article_links_to_its_url(api_client):
    article = ArticleFactory(body_markdown="", body_url="https://journal.example.com/jeju")

    assert get_article(api_client, article)["bodyUrl"] == "https://journal.example.com/jeju"


def test_card_news_has_no_body_url(api_client):
    assert get_article(api_client, CardNewsFactory())["bodyUrl"] is None


def test_cards_come_in_order_with_their_alt_text(api_client):
    article = CardNewsFactory()
    ArticleCardFactory(article=article, order=2, image="cards/b.webp", alt_text="Second")
    ArticleCardFactory(article=article, order=1, image="cards/a.webp", alt_text="First")

    body = get_article(api_client, article)

    assert [card["altText"] for card in body["cards"]] == ["First", "Second"]
    assert body["cardImageUrls"] == [
        "http://testserver/media/cards/a.webp",
        "http://testserver/media/cards/b.webp",
    ]


@pytest.mark.django_db
@pytest.mark.parametrize(
    ("fields", "message"),
    [
        ({"body_markdown": ""}, "either a body or an outside URL"),
        ({"body_url": "https://journal.example.com"}, "either a body or an outside URL"),
        ({"body_markdown": "", "body_url": "http://journal.example.com"}, "https"),
        ({"kind": "cardnews"}, "cards instead of a body"),
    ],
)
def test_article_without_exactly_one_usable_body_is_invalid(fields, message):
    with pytest.raises(ValidationError, match=message):
        ArticleFactory.build(**fields).full_clean()
