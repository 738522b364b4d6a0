"""The two steps of every plan write: lock the plan's row, then record a new revision."""

from collections.abc import Sequence
from uuid import UUID

from django.db import transaction
from django.db.models import F, QuerySet

from seenthere.accounts.models import User
from seenthere.core.errors import NotFoundError
from seenthere.plans.errors import OwnerOnlyError
from seenthere.plans.events import PlanEvent, publish_on_commit
from seenthere.plans.models import Membership, Plan


def lock_plan(*, user: User, plan_id: UUID) -> Plan:
    """Lock and return the plan. Raise `NotFoundError` unless `user` is a member."""
    plan = Plan.objects.select_for_update().filter(id=plan_id).first()
    # A join in the locking query would miss a removal that committed while it waited.
    if plan is None or not Membership.objects.filter(plan=plan, user=user).exists():
        raise NotFoundError
    return plan


def require_owner(plan: Plan, user: User) -> None:
    if plan.owner_id != user.id:
        raise OwnerOnlyError


def save_revision(plan: Plan, event: PlanEvent) -> None:
    """Save the locked `plan` under its next revision and announce it with `event`."""
    plan.revision += 1
    plan.save()
    publish_on_commit(event, [plan])


@transaction.atomic
def touch_plans(plans: QuerySet[Plan]) -> None:
    """Give `plans` a new revision because a place, video or name that they show has changed."""
    increment_revisions(lock_plans(plans), PlanEvent.PLAN_UPDATED)


def lock_plans(plans: QuerySet[Plan]) -> list[Plan]:
    """Lock `plans` in id order, so that two such transactions cannot deadlock."""
    return list(Plan.objects.filter(id__in=plans.values("id")).order_by("id").select_for_update())


def increment_revisions(locked_plans: Sequence[Plan], event: PlanEvent) -> None:
    plan_ids = [plan.id for plan in locked_plans]
    Plan.objects.filter(id__in=plan_ids).update(revision=F("revision") + 1)
    for plan in locked_plans:
        plan.revision += 1
    publish_on_commit(event, locked_plans)
