"""Maintains the counts and scores that are stored to keep reads fast on a large catalog."""

from collections.abc import Collection, Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db import transaction
from django.db.models import Count, Expression, Model, OuterRef, Q, QuerySet, Subquery
from django.db.models.functions import Coalesce

from seenthere.catalog.models import Place, PopularSpot, Region, Video, VideoPlace

# For each edited model, the lookups that lead to the rows whose statistics depend on it.
DEPENDENT_LOOKUPS: dict[type[Model], dict[type[Model], str]] = {
    Video: {Video: "pk", Place: "video_places__place", Region: "region"},
    Place: {Place: "pk", Video: "video_places__video", Region: "region"},
    PopularSpot: {Place: "place"},
    Region: {Region: "pk"},
}


@transaction.atomic
def refresh_statistics() -> None:
    """Recompute the statistics of the whole catalog, as after an import."""
    _refresh_videos(Video.objects.all())
    _refresh_places(Place.objects.all())
    _refresh_regions(Region.objects.all())


@contextmanager
def maintain_statistics(model: type[Model], row_ids: Collection[UUID]) -> Iterator[None]:
    """Wrap an edit of the `model` rows with `row_ids`, and recompute what depends on them.

    Dependents are collected before and after, because an edit can move or delete a row.
    """
    with transaction.atomic():
        before = _find_dependent_ids(model, row_ids)
        yield
        after = _find_dependent_ids(model, row_ids)
        _refresh_videos(Video.objects.filter(pk__in=before[Video] | after[Video]))
        _refresh_places(Place.objects.filter(pk__in=before[Place] | after[Place]))
        _refresh_regions(Region.objects.filter(pk__in=before[Region] | after[Region]))


def _find_dependent_ids(
    model: type[Model], row_ids: Collection[UUID]
) -> dict[type[Model], set[UUID]]:
    rows = model._default_manager.filter(pk__in=row_ids)
    ids_by_model: dict[type[Model], set[UUID]] = {Video: set(), Place: set(), Region: set()}
    for dependent_model, lookup in DEPENDENT_LOOKUPS[model].items():
        ids_by_model[dependent_model].update(filter(None, rows.values_list(lookup, flat=True)))
    return ids_by_model


def _refresh_videos(videos: QuerySet[Video]) -> None:
    place_count = _count_related(VideoPlace.objects.all(), group_by="video", counted="place")
    videos.exclude(place_count=place_count).update(place_count=place_count)


def _refresh_places(places: QuerySet[Place]) -> None:
    appearances = VideoPlace.objects.filter(video__in=Video.objects.playable())
    video_count = _count_related(appearances, group_by="place", counted="video")
    places.exclude(video_count=video_count).update(video_count=video_count)

    score = Subquery(PopularSpot.objects.filter(place=OuterRef("pk")).values("score"))
    places.filter(spot__isnull=True, spot_score__isnull=False).update(spot_score=None)
    is_stale = Q(spot_score__isnull=True) | ~Q(spot_score=score)
    places.filter(is_stale, spot__isnull=False).update(spot_score=score)


def _refresh_regions(regions: QuerySet[Region]) -> None:
    videos = Video.objects.playable()
    regions.update(
        video_count=_count_related(videos, group_by="region", counted="pk"),
        place_count=_count_related(Place.objects.in_catalog(), group_by="region", counted="pk"),
        top_video=videos.filter(region=OuterRef("pk")).order_by_popularity().values("pk")[:1],
    )


def _count_related(rows: QuerySet[Model], *, group_by: str, counted: str) -> Expression:
    """Count the distinct `counted` values of the `rows` whose `group_by` is the outer row."""
    related_rows = rows.filter(**{group_by: OuterRef("pk")}).order_by().values(group_by)
    row_count = related_rows.annotate(row_count=Count(counted, distinct=True)).values("row_count")
    return Coalesce(Subquery(row_count), 0)
