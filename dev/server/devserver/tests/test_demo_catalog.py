import pytest
from django.core.management import call_command

from devserver.management.commands import prepare_database
from devserver.management.commands.load_demo_catalog import Command
from seenthere.catalog.models import Mood, Place, Region, TripLength, Video
from seenthere.catalog.selectors import find_region_at
from seenthere.catalog.tests.factories import RegionFactory
from seenthere.magazine.models import Article, ArticleCard

pytestmark = pytest.mark.django_db

IMAGE_FIELD_BY_MODEL = {Region: "cover", Video: "thumbnail", Article: "cover", ArticleCard: "image"}


def list_image_names():
    return [
        name
        for model, field_name in IMAGE_FIELD_BY_MODEL.items()
        for name in model.objects.values_list(field_name, flat=True)
    ]


@pytest.fixture
def demo_catalog(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path
    call_command(Command())


def test_leaves_a_catalog_with_content_untouched():
    region = RegionFactory()

    call_command(Command())

    assert list(Region.objects.all()) == [region]


@pytest.mark.usefixtures("demo_catalog")
class TestLoadedCatalog:
    def test_videos_cover_every_mood(self):
        assert {mood for video in Video.objects.playable() for mood in video.moods} == set(Mood)

    def test_videos_cover_every_trip_length(self):
        assert {video.trip_length for video in Video.objects.playable()} == set(TripLength)

    def test_every_place_lies_inside_its_region(self):
        regions = list(Region.objects.all())

        misplaced_names = [
            place.name
            for place in Place.objects.select_related("region")
            if find_region_at(regions, place.lat, place.lng) != place.region
        ]

        assert misplaced_names == []

    def test_every_place_appears_in_a_video(self):
        assert list(Place.objects.filter(video_count=0)) == []

    def test_no_image_is_used_twice(self, settings):
        images = [(settings.MEDIA_ROOT / name).read_bytes() for name in list_image_names()]

        assert len(set(images)) == len(images)

    def test_preparing_the_database_fills_an_empty_media_directory(self, settings, tmp_path):
        settings.MEDIA_ROOT = tmp_path / "second-clone"

        call_command(prepare_database.Command())

        assert all((settings.MEDIA_ROOT / name).is_file() for name in list_image_names())
