from typing import Any

from django import forms
from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field

from seenthere.catalog.geometry import BoundingBox
from seenthere.catalog.models import Category, Mood, Place, TripLength, Video
from seenthere.catalog.search import MAX_QUERY_LENGTH
from seenthere.catalog.selectors import search_regions


class MoodListField(forms.Field):
    def to_python(self, value: Any) -> list[Mood]:
        try:
            return [Mood(mood) for mood in value.split(",")] if value else []
        except ValueError as error:
            message = f"Expected a comma-separated list of {', '.join(Mood.values)}."
            raise forms.ValidationError(message) from error


class BoundingBoxField(forms.Field):
    def to_python(self, value: Any) -> BoundingBox | None:
        if not value:
            return None
        message = "Expected west,south,east,north in degrees, with south <= north."
        try:
            west, south, east, north = map(float, value.split(","))
        except ValueError as error:
            raise forms.ValidationError(message) from error
        if not (-90 <= south <= north <= 90 and abs(west) <= 180 and abs(east) <= 180):
            raise forms.ValidationError(message)
        return BoundingBox(west, south, east, north)


@extend_schema_field(OpenApiTypes.STR)
class MoodListFilter(filters.Filter):
    field_class = MoodListField


@extend_schema_field(OpenApiTypes.STR)
class BoundingBoxFilter(filters.Filter):
    field_class = BoundingBoxField


class VideoFilterSet(filters.FilterSet):
    region = filters.CharFilter(
        method="filter_by_region_text",
        max_length=MAX_QUERY_LENGTH,
        help_text="Part of a region's name or alias.",
    )
    region_id = filters.UUIDFilter()
    length = filters.ChoiceFilter("trip_length", choices=TripLength.choices)
    moods = MoodListFilter(lookup_expr="overlap", help_text="Comma-separated; any may match.")
    creator = filters.CharFilter("creator_name", help_text="A creator's exact name.")
    provider_video_id = filters.CharFilter()

    def filter_by_region_text(
        self, videos: QuerySet[Video], _name: str, text: str
    ) -> QuerySet[Video]:
        # Given literal ids, unlike a subquery, the planner can estimate each region's size.
        return videos.filter(region__in=list(search_regions(text).values_list("pk", flat=True)))


class PopularSpotFilterSet(filters.FilterSet):
    category = filters.ChoiceFilter(choices=Category.choices)
    bbox = BoundingBoxFilter(
        method="filter_by_bbox",
        help_text="west,south,east,north in degrees. West above east crosses the date line.",
    )

    def filter_by_bbox(
        self, places: QuerySet[Place], _name: str, bbox: BoundingBox
    ) -> QuerySet[Place]:
        from_west, to_east = Q(lng__gte=bbox.west), Q(lng__lte=bbox.east)
        within_longitudes = from_west | to_east if bbox.crosses_date_line else from_west & to_east
        return places.filter(within_longitudes, lat__range=(bbox.south, bbox.north))
