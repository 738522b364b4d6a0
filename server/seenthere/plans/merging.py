"""Keeps plans intact when an editor merges duplicate places."""

from django.db import transaction
from django.db.models import F

from seenthere.catalog.models import Place
from seenthere.plans.models import MAX_NOTE_LENGTH, Plan, PlanItem
from seenthere.plans.services import touch_plans


@transaction.atomic
def move_plan_items(*, duplicate: Place, survivor: Place) -> None:
    """Point the plan items of `duplicate` at `survivor`.

    In a plan that has both, the two items become one. If that would lose a day or part of a
    note, both stay as they are.
    """
    # This also locks the plans, so no member writes between the reads and writes below.
    touch_plans(Plan.objects.filter(items__place=duplicate))
    for item in duplicate.plan_items.all():
        existing = survivor.plan_items.filter(plan_id=item.plan_id).first()
        if existing:
            _combine_items(item, into=existing)
        else:
            item.place = survivor
            item.save(update_fields=["place"])


def _combine_items(item: PlanItem, *, into: PlanItem) -> None:
    note = "\n".join(dict.fromkeys(filter(None, [into.note, item.note])))
    if len(note) > MAX_NOTE_LENGTH or len({into.day, item.day} - {None}) > 1:
        return
    into.note = note
    into.day = into.day or item.day
    into.visited = into.visited or item.visited
    if into.source_video_id is None:
        into.source_video_id, into.source_start_sec = item.source_video_id, item.source_start_sec
    into.save()
    item.delete()
    item.plan.items.filter(order__gt=item.order).update(order=F("order") - 1)
