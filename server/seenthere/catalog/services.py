from django.db import transaction
from django.db.models import Count, Expression, Model, OuterRef, Q, QuerySet, Subquery
from django.db.models.functions import Coalesce

from seenthere.catalog.models import Place, PopularSpot, Region, Video, VideoPlace


@transaction.atomic
def refresh_statistics() -> None:
    """Recompute the counts and scores that are stored to keep reads fast on a large catalog.

    Call it once after any change to videos, timelines, catalog places or popular spots. It
    covers the whole catalog, so callers need not track what a change touched.
    """
    _refresh_videos()
    _refresh_places()
    _refresh_regions()


def _refresh_videos() -> None:
    place_count = _count_related(VideoPlace.objects.all(), group_by="video", counted="place")
    Video.objects.exclude(place_count=place_count).update(place_count=place_count)


def _refresh_places() -> None:
    appearances = VideoPlace.objects.filter(video__in=Video.objects.playable())
    video_count = _count_related(appearances, group_by="place", counted="video")
    Place.objects.exclude(video_count=video_count).update(video_count=video_count)

    score = Subquery(PopularSpot.objects.filter(place=OuterRef("pk")).values("score"))
    Place.objects.filter(spot__isnull=True, spot_score__isnull=False).update(spot_score=None)
    Place.objects.filter(
        Q(spot_score__isnull=True) | ~Q(spot_score=score), spot__isnull=False
    ).update(spot_score=score)


def _refresh_regions() -> None:
    videos = Video.objects.playable()
    Region.objects.update(
        video_count=_count_related(videos, group_by="region", counted="pk"),
        place_count=_count_related(Place.objects.in_catalog(), group_by="region", counted="pk"),
        top_video=videos.filter(region=OuterRef("pk")).order_by_popularity().values("pk")[:1],
    )


def _count_related(rows: QuerySet[Model], *, group_by: str, counted: str) -> Expression:
    """Count the distinct `counted` values of the `rows` whose `group_by` is the outer row."""
    related_rows = rows.filter(**{group_by: OuterRef("pk")}).order_by().values(group_by)
    row_count = related_rows.annotate(row_count=Count(counted, distinct=True)).values("row_count")
    return Coalesce(Subquery(row_count), 0)
