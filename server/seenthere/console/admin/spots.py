from django.contrib import admin
from django.http import HttpRequest

from seenthere.catalog.models import PopularSpot
from seenthere.console.admin.base import CatalogAdmin, render_summary


@admin.register(PopularSpot)
class PopularSpotAdmin(CatalogAdmin):
    list_display = ["render_place", "get_region_name", "score", "updated_at"]
    list_editable = ["score"]
    list_filter = ["place__category", "place__region"]
    list_select_related = ["place__region"]
    search_fields = ["place__name", "place__local_name"]
    search_help_text = "Name"
    ordering = ["-score"]

    autocomplete_fields = ["place"]
    fields = ["place", "score"]
    change_form_outer_before_template = "console/previews/spot.html"

    def get_readonly_fields(
        self, request: HttpRequest, obj: PopularSpot | None = None
    ) -> list[str]:
        # `place` is the primary key, so changing it would add a second spot.
        return ["place"] if obj else []

    @admin.display(description="Place", ordering="place__name")
    def render_place(self, spot: PopularSpot) -> str:
        return render_summary(spot.place.name, spot.place.address, category=spot.place.category)

    @admin.display(description="Region", ordering="place__region__name")
    def get_region_name(self, spot: PopularSpot) -> str | None:
        return spot.place.region.name if spot.place.region else None
