"""Conditions that need an editor. The dashboard counts them and the lists filter by them."""

from dataclasses import dataclass
from typing import Any

from django.contrib import admin
from django.db.models import Exists, Model, OuterRef, Q, QuerySet
from django.http import HttpRequest
from django.urls import reverse

from seenthere.catalog.models import Place, Region, Video
from seenthere.catalog.models.place import IN_CATALOG
from seenthere.magazine.models import Article

# About 500 m: wider than the distance at which an import reuses a place without asking.
DUPLICATE_DEGREES = 0.005


@dataclass(frozen=True)
class AttentionRule:
    model: type[Model]
    slug: str
    label: str
    condition: Q

    def count_rows(self) -> int:
        return self.model._default_manager.filter(self.condition).count()

    def get_list_url(self) -> str:
        options = self.model._meta
        route_name = f"admin:{options.app_label}_{options.model_name}_changelist"
        return reverse(route_name, query={"attention": self.slug})


def _build_duplicate_condition() -> Q:
    ranges = {
        f"{axis}__range": (OuterRef(axis) - DUPLICATE_DEGREES, OuterRef(axis) + DUPLICATE_DEGREES)
        for axis in ("lat", "lng")
    }
    namesakes = Place.objects.in_catalog().filter(name__iexact=OuterRef("name"), **ranges)
    return IN_CATALOG & Q(Exists(namesakes.exclude(pk=OuterRef("pk"))))


ATTENTION_RULES = [
    AttentionRule(Video, "draft", "Draft videos", Q(is_published=False)),
    AttentionRule(Video, "removed", "Videos removed from YouTube", Q(is_available=False)),
    AttentionRule(Video, "no-places", "Videos without places", Q(place_count=0)),
    AttentionRule(Place, "duplicate", "Possible duplicate places", _build_duplicate_condition()),
    AttentionRule(Place, "no-region", "Places without a region", IN_CATALOG & Q(region=None)),
    AttentionRule(Region, "no-videos", "Regions without videos", Q(video_count=0)),
    AttentionRule(Article, "draft", "Magazine drafts", Q(is_published=False)),
]


class AttentionFilter(admin.SimpleListFilter):
    title = "what needs attention"
    parameter_name = "attention"

    def lookups(
        self, request: HttpRequest, model_admin: admin.ModelAdmin[Any]
    ) -> list[tuple[str, str]]:
        return [
            (rule.slug, rule.label) for rule in ATTENTION_RULES if rule.model is model_admin.model
        ]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        for rule in ATTENTION_RULES:
            if rule.model is queryset.model and rule.slug == self.value():
                return queryset.filter(rule.condition)
        return queryset
