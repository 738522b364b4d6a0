from collections.abc import Iterable
from uuid import UUID

from seenthere.catalog.duplicates import CELL_SIZE_DEGREES, PlaceIndex
from seenthere.catalog.models import Place, Region, Video, VideoPlace
from seenthere.catalog.selectors import find_region_at
from seenthere.catalog.services import maintain_statistics


def create_video(video: Video, timeline: Iterable[tuple[int, Place]]) -> None:
    """Save `video` with its timeline: pairs of a start time and a saved or unsaved place."""
    with maintain_statistics(Video, [video.pk]):
        video.save()
        for start_sec, place in timeline:
            place_id = _add_or_reuse_place(place, video.region) if place._state.adding else place.pk
            VideoPlace.objects.get_or_create(video=video, start_sec=start_sec, place_id=place_id)


def _add_or_reuse_place(place: Place, video_region: Region) -> UUID:
    lat_range = (place.lat - CELL_SIZE_DEGREES, place.lat + CELL_SIZE_DEGREES)
    nearby_places = Place.objects.in_catalog().filter(lat__range=lat_range)
    index = PlaceIndex.load(nearby_places, [place.name])
    if duplicate_id := index.find_duplicate_id(place):
        return duplicate_id
    place.region = find_region_at(Region.objects.all(), place.lat, place.lng) or video_region
    with maintain_statistics(Place, [place.pk]):
        place.save()
    return place.pk
