from collections import defaultdict
from collections.abc import Sequence
from typing import NotRequired, TypedDict, Unpack
from uuid import UUID

from django.db import transaction
from django.db.models import F, Func, IntegerField, Value

from seenthere.accounts.models import User
from seenthere.catalog.models import Place, Video
from seenthere.plans import errors
from seenthere.plans.events import PlanEvent
from seenthere.plans.models import MAX_ITEM_COUNT, Plan, PlanItem
from seenthere.plans.services.plans import resize_plan
from seenthere.plans.services.revisions import lock_plan, save_revision

# Callers roll back their whole transaction on an error, so a savepoint only adds two round trips.
atomic_write = transaction.atomic(savepoint=False)


class NewItem(TypedDict):
    place_id: UUID
    source_video_id: NotRequired[UUID | None]
    source_start_sec: NotRequired[int | None]


class ItemFields(TypedDict, total=False):
    day: int | None
    note: str
    visited: bool


class DayAssignment(TypedDict):
    place_id: UUID
    day: int | None


@atomic_write
def add_item(*, user: User, plan_id: UUID, **item: Unpack[NewItem]) -> Plan:
    plan = lock_plan(user=user, plan_id=plan_id)
    if not _append_items(plan, user, [item]):
        raise errors.DuplicateItemError
    save_revision(plan, PlanEvent.ITEM_ADDED)
    return plan


@atomic_write
def add_items(*, user: User, plan_id: UUID, items: Sequence[NewItem]) -> Plan:
    """Add the `items` whose place is not in the plan yet: all of them, or none on an error."""
    plan = lock_plan(user=user, plan_id=plan_id)
    if _append_items(plan, user, items):
        save_revision(plan, PlanEvent.ITEM_ADDED)
    return plan


@atomic_write
def update_item(*, user: User, plan_id: UUID, place_id: UUID, **fields: Unpack[ItemFields]) -> Plan:
    plan = lock_plan(user=user, plan_id=plan_id)
    matching_items = plan.items.filter(place_id=place_id)
    if not matching_items.exists():
        raise errors.ItemNotFoundError
    _validate_day(plan, fields.get("day"))
    matching_items.update(**fields)
    save_revision(plan, PlanEvent.ITEM_UPDATED)
    return plan


@atomic_write
def remove_item(*, user: User, plan_id: UUID, place_id: UUID) -> Plan:
    """Remove the item. It is no error if another member removed it first."""
    plan = lock_plan(user=user, plan_id=plan_id)
    if item := plan.items.filter(place_id=place_id).first():
        item.delete()
        plan.items.filter(order__gt=item.order).update(order=F("order") - 1)
        save_revision(plan, PlanEvent.ITEM_REMOVED)
    return plan


@atomic_write
def reorder_items(*, user: User, plan_id: UUID, place_ids: Sequence[UUID]) -> Plan:
    """Move the items of `place_ids` to the start of the plan, in that sequence."""
    plan = lock_plan(user=user, plan_id=plan_id)
    listed_ids, unlisted_ids = _partition_place_ids(plan, place_ids)
    _rewrite_order(plan, listed_ids + unlisted_ids)
    save_revision(plan, PlanEvent.ITEMS_REORDERED)
    return plan


@atomic_write
def assign_days(
    *, user: User, plan_id: UUID, items: Sequence[DayAssignment], day_count: int | None = None
) -> Plan:
    """Set the days of `items` and move them to the end of the plan, in that sequence."""
    plan = lock_plan(user=user, plan_id=plan_id)
    resize_plan(plan, day_count)
    day_by_place_id = {item["place_id"]: item["day"] for item in items}
    listed_ids, unlisted_ids = _partition_place_ids(plan, list(day_by_place_id))

    place_ids_by_day = defaultdict(list)
    for place_id in listed_ids:
        place_ids_by_day[day_by_place_id[place_id]].append(place_id)
    for day, place_ids in place_ids_by_day.items():
        _validate_day(plan, day)
        plan.items.filter(place_id__in=place_ids).update(day=day)

    _rewrite_order(plan, unlisted_ids + listed_ids)
    save_revision(plan, PlanEvent.ITEM_UPDATED)
    return plan


def _append_items(plan: Plan, user: User, items: Sequence[NewItem]) -> list[PlanItem]:
    """Insert and return the first of `items` for each place that the plan lacks."""
    existing_place_ids = set(plan.items.values_list("place_id", flat=True))
    new_items: dict[UUID, PlanItem] = {}
    for item in items:
        if item["place_id"] not in existing_place_ids:
            new_items.setdefault(item["place_id"], PlanItem(plan=plan, added_by=user, **item))

    if len(existing_place_ids) + len(new_items) > MAX_ITEM_COUNT:
        raise errors.ItemLimitError
    if Place.objects.visible_to(user).filter(id__in=list(new_items)).count() < len(new_items):
        raise errors.PlaceNotFoundError

    video_ids = {item.source_video_id for item in new_items.values() if item.source_video_id}
    published_ids = set(
        Video.objects.published().filter(id__in=video_ids).values_list("id", flat=True)
    )
    for order, new_item in enumerate(new_items.values(), start=len(existing_place_ids) + 1):
        new_item.order = order
        # A write queued offline keeps its place even if the video has since been removed.
        if new_item.source_video_id not in published_ids:
            new_item.source_video_id = new_item.source_start_sec = None
    return PlanItem.objects.bulk_create(new_items.values())


def _partition_place_ids(plan: Plan, place_ids: Sequence[UUID]) -> tuple[list[UUID], list[UUID]]:
    """Split the plan's place ids into those in `place_ids`, in that sequence, and the rest.

    A client's list can be stale: it may name removed items and omit added ones.
    """
    current_ids = dict.fromkeys(plan.items.values_list("place_id", flat=True))
    requested_ids = dict.fromkeys(place_ids)
    return (
        [place_id for place_id in requested_ids if place_id in current_ids],
        [place_id for place_id in current_ids if place_id not in requested_ids],
    )


def _rewrite_order(plan: Plan, place_ids: list[UUID]) -> None:
    position = Func(
        Value(place_ids), F("place_id"), function="array_position", output_field=IntegerField()
    )
    plan.items.exclude(order=position).update(order=position)


def _validate_day(plan: Plan, day: int | None) -> None:
    if day is not None and day > plan.day_count:
        raise errors.DayOutOfRangeError
