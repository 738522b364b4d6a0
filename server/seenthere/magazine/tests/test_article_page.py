import pytest

from seenthere.magazine.markdown import render_markdown
from seenthere.magazine.tests.factories import ArticleFactory, CardNewsFactory


def get_page(client, article):
    return client.get(f"/articles/{article.pk}/page")


def test_page_renders_markdown_without_a_token(anonymous_client):
    response = get_page(anonymous_client, ArticleFactory(body_markdown="## Go **early**"))

    assert "<h2>Go <strong>early</strong></h2>" in response.text


@pytest.mark.parametrize("field", ["title", "summary", "body_markdown"])
def test_markup_stays_text(anonymous_client, field):
    response = get_page(anonymous_client, ArticleFactory(**{field: "<script>alert(1)</script>"}))

    assert "<script" not in response.text
    assert "&lt;script&gt;alert(1)" in response.text


@pytest.mark.parametrize(
    "markdown",
    [
        "[a](javascript:alert(1))",
        "[a](JaVa&#x53;cript:alert(1))",
        "[a](intent://scan)",
        "![a](data:image/png;base64,AAAA)",
    ],
)
def test_url_with_an_unlisted_scheme_is_dropped(markdown):
    html = render_markdown(markdown)

    assert "href=" not in html
    assert "src=" not in html


def test_outside_link_sends_no_referrer():
    html = render_markdown("[Buses](https://bus.example.com)")

    assert '<a href="https://bus.example.com" rel="noopener noreferrer">' in html


def test_page_allows_no_script_source(anonymous_client):
    policy = get_page(anonymous_client, ArticleFactory())["Content-Security-Policy"]

    assert "default-src 'none'" in policy
    assert "script-src" not in policy


def test_card_news_has_no_page(anonymous_client):
    assert get_page(anonymous_client, CardNewsFactory()).status_code == 404
