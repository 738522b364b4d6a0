import pytest
from django.core.management import call_command

from devserver.management.commands.load_demo_catalog import Command
from seenthere.catalog.models import Mood, Place, Region, TripLength, Video
from seenthere.catalog.selectors import find_region_at
from seenthere.catalog.tests.factories import RegionFactory
from seenthere.magazine.models import Article, ArticleCard

pytestmark = pytest.mark.django_db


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

    def test_no_image_is_used_twice(self, tmp_path):
        distinct_images = {path.read_bytes() for path in tmp_path.rglob("*.webp")}

        row_count = sum(model.objects.count() for model in (Region, Video, Article, ArticleCard))
        assert len(distinct_images) == row_count
