from collections.abc import Iterable
from dataclasses import dataclass

from django.db.models import Exists, OuterRef, Prefetch, QuerySet

from seenthere.catalog.models import Place, PopularSpot, Region, Video, VideoPlace
from seenthere.catalog.search import build_name_filter, build_name_prefix_filter

BRIEFING_VIDEO_LIMIT = 10
BRIEFING_ATTRACTION_LIMIT = 20
APPEARANCE_LIMIT = 10
SUGGESTION_LIMIT = 5
CREATOR_SAMPLE_SIZE = 50


@dataclass(frozen=True)
class Suggestions:
    regions: list[Region]
    places: list[Place]
    creators: list[str]


def find_region_at(regions: Iterable[Region], lat: float, lng: float) -> Region | None:
    """Return the smallest of `regions` whose bounding box contains the point."""
    candidates = (region for region in regions if region.bbox.contains_point(lat, lng))
    return min(candidates, key=lambda region: region.bbox.area, default=None)


def search_regions(text: str) -> QuerySet[Region]:
    return Region.objects.filter(build_name_filter(text) | build_name_prefix_filter(text))


def search_places(text: str) -> QuerySet[Place]:
    return Place.objects.in_catalog().filter(build_name_filter(text)).order_by_popularity()


def search_creators(text: str) -> list[str]:
    """Return the creators of the most popular videos whose creator's name matches `text`."""
    videos = Video.objects.playable().filter(build_name_filter(text)).order_by_popularity()
    return list(dict.fromkeys(videos.values_list("creator_name", flat=True)[:CREATOR_SAMPLE_SIZE]))


def get_suggestions(text: str) -> Suggestions:
    return Suggestions(
        regions=list(search_regions(text).select_related("top_video")[:SUGGESTION_LIMIT]),
        places=list(search_places(text)[:SUGGESTION_LIMIT]),
        creators=search_creators(text)[:SUGGESTION_LIMIT],
    )


def get_popular_videos(region: Region) -> QuerySet[Video]:
    return region.videos.playable().order_by_popularity()[:BRIEFING_VIDEO_LIMIT]


def get_attractions(region: Region) -> QuerySet[Place]:
    return region.places.in_catalog().order_by_popularity()[:BRIEFING_ATTRACTION_LIMIT]


def get_popular_spots() -> QuerySet[Place]:
    # A subquery runs for one page of rows, whereas a join would read the whole viewport's.
    updated_at = PopularSpot.objects.filter(place=OuterRef("pk")).values("updated_at")
    return Place.objects.filter(spot_score__isnull=False).annotate(spot_updated_at=updated_at)


def get_appearances(place: Place) -> QuerySet[VideoPlace]:
    """Return the first appearance of `place` in each of its most popular videos."""
    earlier_appearances = place.video_places.filter(
        video=OuterRef("video"), start_sec__lt=OuterRef("start_sec")
    )
    videos = Video.objects.playable().filter(pk__in=place.video_places.values("video"))
    return (
        place.video_places.filter(video__in=videos.order_by_popularity()[:APPEARANCE_LIMIT])
        .exclude(Exists(earlier_appearances))
        .select_related("video__region")
        .order_by("-video__popularity", "-video_id")
    )


def get_region_rank(place: Place) -> int | None:
    """Return the rank of `place` among its region's popular spots; equal scores share a rank."""
    if place.spot_score is None or place.region is None:
        return None
    return place.region.places.in_catalog().filter(spot_score__gt=place.spot_score).count() + 1


def prefetch_timeline(lookup: str) -> Prefetch[str]:
    """Prefetch the timeline rows at `lookup` together with their places."""
    return Prefetch(lookup, VideoPlace.objects.select_related("place"))
