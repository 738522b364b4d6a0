import gzip

import pytest

from seenthere.catalog.tests.factories import VideoFactory
from seenthere.plans.tests.factories import PlanItemFactory, fill_plan
from seenthere.plans.tests.responses import get_item_values


@pytest.fixture
def cached_item(api_client, plan, plan_url, member):
    """An item of `plan`, whose rendered body is already in the cache."""
    item = PlanItemFactory(
        plan=plan, added_by=member, source_video=VideoFactory(), source_start_sec=195
    )
    api_client.get(plan_url)
    return item


def test_write_increments_the_revision(api_client, plan, plan_url):
    assert api_client.patch(plan_url, {"title": "Busan"}).json()["revision"] == plan.revision + 1


@pytest.mark.parametrize("etag", ['"1"', 'W/"1"'])
def test_current_revision_is_not_modified(api_client, plan_url, etag):
    response = api_client.get(plan_url, headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


def test_earlier_revision_gets_the_plan(api_client, plan_url):
    etag = api_client.get(plan_url)["ETag"]
    api_client.patch(plan_url, {"title": "Busan"})

    assert api_client.get(plan_url, headers={"If-None-Match": etag}).json()["title"] == "Busan"


@pytest.mark.usefixtures("place_ids")
def test_plan_is_compressed_for_a_client_that_accepts_gzip(api_client, plan_url):
    response = api_client.get(plan_url, headers={"Accept-Encoding": "gzip"})

    assert gzip.decompress(response.content) == api_client.get(plan_url).content


@pytest.mark.usefixtures("cached_item")
def test_cached_read_queries_only_token_and_membership(
    member_client, plan_url, django_assert_num_queries
):
    with django_assert_num_queries(2):
        member_client.get(plan_url)


def test_uncached_read_query_count_is_constant(
    api_client, plan, plan_url, django_assert_num_queries
):
    fill_plan(plan, item_count=200)
    plan.items.update(source_video=VideoFactory())

    with django_assert_num_queries(8):
        api_client.get(plan_url)


def test_thumbnail_url_follows_the_request_host(api_client, plan, plan_url):
    PlanItemFactory(plan=plan, source_video=VideoFactory(thumbnail="videos/jeju.webp"))
    api_client.get(plan_url)

    [video] = api_client.get(plan_url, headers={"Host": "localhost"}).json()["videos"]

    assert video["thumbnailUrl"] == "http://localhost/media/videos/jeju.webp"


def test_place_edit_reaches_the_plan(api_client, plan_url, cached_item):
    cached_item.place.name = "Hamdeok Beach"
    cached_item.place.save()

    [place] = get_item_values(api_client.get(plan_url), "place")
    assert place["name"] == "Hamdeok Beach"


def test_video_edit_reaches_the_plan(api_client, plan_url, cached_item):
    cached_item.source_video.title = "East Jeju"
    cached_item.source_video.save()

    assert api_client.get(plan_url).json()["videos"][0]["title"] == "East Jeju"


def test_deleted_video_leaves_its_item_without_a_source(api_client, plan_url, cached_item):
    cached_item.source_video.delete()

    assert get_item_values(api_client.get(plan_url), "sourceVideoId") == [None]


def test_unpublished_video_is_absent_from_the_plan(api_client, plan_url, cached_item):
    cached_item.source_video.is_published = False
    cached_item.source_video.save()

    assert str(cached_item.source_video_id) not in api_client.get(plan_url).text


@pytest.mark.usefixtures("cached_item")
def test_new_display_name_reaches_the_plan(api_client, member_client, plan_url):
    member_client.patch("/me", {"displayName": "Jun"})

    assert api_client.get(plan_url).json()["members"][1]["displayName"] == "Jun"


@pytest.mark.usefixtures("cached_item")
def test_deleted_account_is_no_longer_a_member(api_client, member_client, user, plan_url):
    member_client.delete("/me")

    assert api_client.get(plan_url).json()["memberIds"] == [str(user.id)]


@pytest.mark.usefixtures("cached_item")
def test_deleted_account_of_a_former_member_leaves_its_item_without_an_author(
    api_client, member_client, member, plan_url
):
    api_client.delete(f"{plan_url}/members/{member.id}")

    member_client.delete("/me")

    assert get_item_values(api_client.get(plan_url), "addedBy") == [None]


def test_plan_with_the_id_of_a_deleted_plan_has_its_own_content(
    api_client, member_client, plan, plan_url
):
    api_client.get(plan_url)
    api_client.delete(plan_url)

    response = member_client.post("/plans", {"id": plan.id, "title": "Second trip"})

    assert response.json()["title"] == "Second trip"
