from typing import Any

from django import forms
from django.contrib import admin
from django.http import HttpRequest
from unfold.widgets import UnfoldAdminTextInputWidget

from seenthere.catalog.geometry import BoundingBox
from seenthere.catalog.models import Place, Region
from seenthere.console.admin.base import CatalogAdmin, NameSearchMixin, render_summary
from seenthere.console.attention import AttentionFilter


class RegionForm(forms.ModelForm[Region]):
    class Meta:
        widgets = {"aliases": UnfoldAdminTextInputWidget}

    def clean(self) -> None:
        super().clean()
        if self.errors:
            return
        bbox = BoundingBox(*(self.cleaned_data[side] for side in BoundingBox._fields))
        if not bbox.contains_point(self.cleaned_data["lat"], self.cleaned_data["lng"]):
            raise forms.ValidationError("The centre must lie between the region’s four edges.")


@admin.register(Region)
class RegionAdmin(NameSearchMixin, CatalogAdmin):
    list_display = ["render_region", "popularity_rank", "video_count", "place_count"]
    list_editable = ["popularity_rank"]
    list_filter = [AttentionFilter]
    list_select_related = ["top_video"]
    search_fields = ["name"]
    search_help_text = "Name or alias"

    form = RegionForm
    change_form_outer_before_template = "console/previews/region.html"
    fieldsets = [
        (None, {"fields": ["name", "aliases", "popularity_rank", "cover"]}),
        ("Centre", {"fields": [("lat", "lng")]}),
        ("Edges, in degrees", {"fields": [("south", "north"), ("west", "east")]}),
    ]

    @admin.display(description="Region", ordering="name")
    def render_region(self, region: Region) -> str:
        return render_summary(
            region.name, ", ".join(region.aliases), image_url=region.get_cover_url()
        )

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: Any) -> None:
        super().save_model(request, obj, form, change)
        _assign_places_without_region(obj)


def _assign_places_without_region(region: Region) -> None:
    places = Place.objects.in_catalog().filter(region=None, lat__range=(region.south, region.north))
    place_ids = [place.pk for place in places if region.bbox.contains_point(place.lat, place.lng)]
    Place.objects.filter(pk__in=place_ids).update(region=region)
