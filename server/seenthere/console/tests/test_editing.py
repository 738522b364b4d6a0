import pytest

from seenthere.catalog.models import Place, PopularSpot, Region, Video
from seenthere.catalog.tests.factories import PlaceFactory, VideoFactory, VideoPlaceFactory
from seenthere.console.tests.helpers import (
    build_formset_data,
    build_image,
    get_admin_url,
    run_action,
)
from seenthere.magazine.models import Article
from seenthere.magazine.tests.factories import ArticleFactory, CardNewsFactory
from seenthere.plans.tests.factories import PlanItemFactory

PUBLISHED_AT = {"published_at_0": "2026-04-24", "published_at_1": "09:00"}
BUSAN = {"name": "Busan", "popularity_rank": 2, "lat": 35.1, "lng": 129}
BUSAN_EDGES = {"west": 128.8, "south": 35, "east": 129.3, "north": 35.4}


def add_card_news(client, cards, **fields):
    data = {"kind": "cardnews", "title": "Seasons", "cover": build_image(), "is_published": "on"}
    data |= PUBLISHED_AT | fields | build_formset_data("cards", cards)
    return client.post(get_admin_url(Article, "add"), data)


@pytest.mark.parametrize("model", [Video, Place, PopularSpot, Region, Article])
def test_opens_each_add_page(editor_client, model):
    assert editor_client.get(get_admin_url(model, "add")).status_code == 200


def test_adds_a_video_from_a_link_with_a_typed_time(editor_client, jeju):
    timeline = build_formset_data(
        "video_places", [{"start_sec": "3:15", "place": PlaceFactory().pk}]
    )
    data = {
        "provider_video_id": "https://youtu.be/abcDEF12345",
        "title": "Jeju by bus",
        "creator_name": "Window Seat",
        "region": jeju.pk,
        "trip_length": "day",
        "moods": ["food"],
        "popularity": 0,
    }

    editor_client.post(get_admin_url(Video, "add"), data | PUBLISHED_AT | timeline)

    fields = ("provider_video_id", "video_places__start_sec", "place_count", "is_published")
    assert Video.objects.values_list(*fields).get() == ("abcDEF12345", 195, 1, False)


def test_shows_a_stored_time_as_it_is_typed(editor_client):
    video = VideoPlaceFactory(start_sec=3723).video

    assert 'value="1:02:03"' in editor_client.get(get_admin_url(video, "change")).text


def test_publishes_selected_videos(editor_client, api_client, jeju):
    run_action(editor_client, "publish_selected", [VideoFactory(is_published=False, region=jeju)])

    assert api_client.get(f"/regions/{jeju.pk}").json()["videoCount"] == 1


def test_a_video_turned_into_a_draft_leaves_plans_that_were_read(editor_client, api_client, user):
    item = PlanItemFactory(plan__owner=user, source_video=VideoFactory())
    api_client.get(f"/plans/{item.plan_id}")

    run_action(editor_client, "unpublish_selected", [item.source_video])

    assert api_client.get(f"/plans/{item.plan_id}").json()["videos"] == []


def test_gives_a_new_place_the_region_around_it(editor_client, jeju):
    data = {"name": "Udo", "category": "sight", "lat": 33.5, "lng": 126.95}

    editor_client.post(get_admin_url(Place, "add"), data)

    assert Place.objects.get().region == jeju


def test_gives_a_new_region_the_unassigned_places_inside_it(editor_client):
    inside = PlaceFactory(lat=35.1, lng=129)
    PlaceFactory(lat=35.1, lng=126.9)

    editor_client.post(get_admin_url(Region, "add"), BUSAN | BUSAN_EDGES)

    assert Region.objects.get().places.get() == inside


def test_refuses_a_region_whose_centre_is_outside_its_edges(editor_client):
    response = editor_client.post(get_admin_url(Region, "add"), BUSAN | BUSAN_EDGES | {"lat": 37})

    assert "The centre must lie between" in response.text


def test_publishes_uploaded_cards_in_the_order_they_were_added(editor_client, api_client):
    texts = ["Spring", "Summer", "Autumn", "Winter"]
    cards = [{"image": build_image(), "alt_text": text, "order": 0} for text in texts]

    add_card_news(editor_client, cards)

    [article] = api_client.get("/articles").json()["results"]
    assert [card["altText"] for card in article["cards"]] == texts


def test_refuses_an_image_over_five_megabytes(editor_client):
    card = {"image": build_image(5 * 1024 * 1024), "alt_text": "Blossom", "order": 0}

    assert "at most 5 MB" in add_card_news(editor_client, [card]).text


def test_refuses_to_publish_card_news_without_cards(editor_client):
    assert "at least one card" in add_card_news(editor_client, []).text


def test_the_publish_action_skips_card_news_without_cards(editor_client):
    article = ArticleFactory(is_published=False)

    run_action(editor_client, "publish_selected", [article, CardNewsFactory(is_published=False)])

    assert Article.objects.published().get() == article


def test_previews_a_draft_article(editor_client):
    article = ArticleFactory(is_published=False, body_markdown="Take the **first** bus.")

    response = editor_client.get(f"/admin/magazine/article/{article.pk}/preview/")

    assert "<strong>first</strong>" in response.text
