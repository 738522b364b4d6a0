import pytest

from seenthere.catalog.models import Region, Video
from seenthere.catalog.services import refresh_statistics
from seenthere.catalog.tasks import check_video_availability
from seenthere.catalog.tests.factories import VideoFactory
from seenthere.catalog.tests.fake_oembed import start_fake_oembed


@pytest.fixture(autouse=True)
def oembed(db, settings):
    server = start_fake_oembed(settings)
    yield server
    server.stop()


def test_marks_removed_videos_in_every_batch(oembed):
    VideoFactory.create_batch(5)
    oembed.set_response(404, "Not Found")

    check_video_availability(batch_size=2)

    assert not Video.objects.playable().exists()


def test_updates_the_video_count_of_the_region(oembed):
    VideoFactory()
    refresh_statistics()
    oembed.set_response(404, "Not Found")

    check_video_availability()

    assert Region.objects.get().video_count == 0


@pytest.mark.parametrize("is_available", [True, False])
@pytest.mark.parametrize("status", [200, 400, 401, 403, 429, 500])
def test_changes_nothing_without_a_definite_answer(oembed, status, is_available):
    VideoFactory(is_available=is_available)
    oembed.set_response(status, "Forbidden")

    check_video_availability()

    assert Video.objects.get().is_available is is_available


def test_changes_nothing_when_the_endpoint_is_unreachable(oembed):
    VideoFactory()
    oembed.stop()

    check_video_availability()

    assert Video.objects.get().is_available


def test_restores_a_video_that_came_back():
    VideoFactory(is_available=False)

    check_video_availability()

    assert Video.objects.get().is_available


def test_does_not_ask_about_an_id_of_another_form(oembed):
    VideoFactory(provider_video_id="not-a-youtube-id")

    check_video_availability()

    assert oembed.queries == []
