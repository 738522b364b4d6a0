from typing import Any

from django import forms
from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from geopy.distance import great_circle

from seenthere.catalog.models import Place, Region
from seenthere.catalog.selectors import find_region_at
from seenthere.console.admin.base import (
    CatalogAdmin,
    NameSearchMixin,
    PrivateDeletionMixin,
    render_summary,
)
from seenthere.console.attention import AttentionFilter
from seenthere.console.pages import render_page
from seenthere.console.services import merge_places, remove_places

MAX_MERGED_PLACE_COUNT = 20


class MergeForm(forms.Form):
    def __init__(self, places: QuerySet[Place], data: Any) -> None:
        super().__init__(data)
        self.fields["survivor"] = forms.ModelChoiceField(places)


@admin.register(Place)
class PlaceAdmin(NameSearchMixin, PrivateDeletionMixin, CatalogAdmin):
    list_display = ["render_place", "local_name", "category", "region", "video_count"]
    list_filter = [AttentionFilter, "category", "region"]
    list_select_related = ["region"]
    search_fields = ["name", "local_name", "address"]
    search_help_text = "Name or address"
    ordering = ["name"]
    actions = ["merge_selected"]

    fields = ["name", "local_name", "category", "address", "lat", "lng", "region"]
    change_form_outer_before_template = "console/previews/place.html"

    def get_queryset(self, request: HttpRequest) -> QuerySet[Place]:
        return Place.objects.in_catalog().order_by(*self.ordering)

    @admin.display(description="Place", ordering="name")
    def render_place(self, place: Place) -> str:
        return render_summary(place.name, place.address, category=place.category)

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: Any) -> None:
        obj.region = obj.region or find_region_at(Region.objects.all(), obj.lat, obj.lng)
        super().save_model(request, obj, form, change)

    def delete_queryset(self, request: HttpRequest, queryset: QuerySet[Place]) -> None:
        remove_places(queryset)

    @admin.action(description="Merge into one place", permissions=["delete"])
    def merge_selected(
        self, request: HttpRequest, queryset: QuerySet[Place]
    ) -> HttpResponse | None:
        if not 2 <= queryset.count() <= MAX_MERGED_PLACE_COUNT:
            message = f"Select 2 to {MAX_MERGED_PLACE_COUNT} places to merge."
            self.message_user(request, message, messages.WARNING)
            return None
        # The list's own filters, such as "possible duplicates", stop matching during the merge.
        place_ids = list(queryset.values_list("pk", flat=True))
        places = Place.objects.filter(pk__in=place_ids).order_by_popularity()

        form = MergeForm(places, request.POST)
        if not form.is_valid():
            points = [(place.lat, place.lng) for place in places]
            return render_page(
                request,
                "console/merge.html",
                title="Merge places",
                places=places,
                distance_km=max(great_circle(start, end).km for start in points for end in points),
            )
        survivor = form.cleaned_data["survivor"]
        duplicates = places.exclude(pk=survivor.pk)
        message = f"Merged {', '.join(f'“{place}”' for place in duplicates)} into “{survivor}”."
        merge_places(survivor=survivor, duplicates=duplicates)
        self.log_change(request, survivor, message)
        self.message_user(request, message, messages.SUCCESS)
        return None
