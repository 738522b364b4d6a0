"""The catalog's tables. `services` writes the fields marked as statistics."""

from seenthere.catalog.choices import Category, Mood, PlaceSource, TripLength
from seenthere.catalog.models.place import Place, PopularSpot
from seenthere.catalog.models.region import Region
from seenthere.catalog.models.video import Video, VideoPlace

__all__ = [
    "Category",
    "Mood",
    "Place",
    "PlaceSource",
    "PopularSpot",
    "Region",
    "TripLength",
    "Video",
    "VideoPlace",
]
