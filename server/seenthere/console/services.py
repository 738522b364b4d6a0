"""Changes to catalog places that reach travellers' plans."""

from django.db.models import Exists, Max, OuterRef, QuerySet

from seenthere.catalog.models import Category, Place, PlaceSource, PopularSpot, VideoPlace
from seenthere.catalog.services import maintain_statistics
from seenthere.plans.merging import move_plan_items


def remove_places(places: QuerySet[Place]) -> None:
    """Take `places` out of the catalog. One that is in a plan becomes a traveller's place."""
    place_ids = list(places.values_list("pk", flat=True))
    with maintain_statistics(Place, place_ids):
        VideoPlace.objects.filter(place__in=place_ids).delete()
        PopularSpot.objects.filter(place__in=place_ids).delete()
        Place.objects.filter(pk__in=place_ids, plan_items=None).delete()
        Place.objects.filter(pk__in=place_ids).update(source=PlaceSource.GEOCODER)


def merge_places(*, survivor: Place, duplicates: QuerySet[Place]) -> None:
    """Move everything that refers to `duplicates` to `survivor`, then remove them."""
    with maintain_statistics(Place, [survivor.pk]):
        for duplicate in duplicates:
            _fill_blank_fields(survivor, duplicate)
            same_rows = survivor.video_places.filter(
                video=OuterRef("video"), start_sec=OuterRef("start_sec")
            )
            duplicate.video_places.exclude(Exists(same_rows)).update(place=survivor)
            move_plan_items(duplicate=duplicate, survivor=survivor)
        survivor.save()

        spots = PopularSpot.objects.filter(place__in=[survivor, *duplicates])
        if (score := spots.aggregate(score=Max("score"))["score"]) is not None:
            PopularSpot.objects.update_or_create(place=survivor, defaults={"score": score})
        remove_places(duplicates)


def _fill_blank_fields(survivor: Place, duplicate: Place) -> None:
    survivor.local_name = survivor.local_name or duplicate.local_name
    survivor.address = survivor.address or duplicate.address
    survivor.region_id = survivor.region_id or duplicate.region_id
    if survivor.category == Category.OTHER:
        survivor.category = duplicate.category
