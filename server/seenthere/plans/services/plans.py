from datetime import date
from typing import TypedDict, Unpack
from uuid import UUID, uuid4

from django.core.exceptions import ValidationError
from django.db import IntegrityError, transaction

from seenthere.accounts.models import User
from seenthere.accounts.services import lock_user
from seenthere.core.errors import ConflictError
from seenthere.plans.errors import PlanLimitError
from seenthere.plans.events import PlanEvent
from seenthere.plans.models import (
    MAX_DAY_COUNT,
    MAX_OWNED_PLAN_COUNT,
    Invite,
    Plan,
    generate_invite_code,
)
from seenthere.plans.services.revisions import lock_plan, require_owner, save_revision


class OwnerFields(TypedDict, total=False):
    title: str
    start_date: date | None
    end_date: date | None


@transaction.atomic
def create_plan(
    *,
    user: User,
    plan_id: UUID | None = None,
    invite_code: str | None = None,
    **fields: Unpack[OwnerFields],
) -> Plan:
    """Create a plan. A client that created it offline passes its `plan_id` and `invite_code`."""
    enforce_plan_limit(lock_user(user.id))
    plan = Plan(id=plan_id or uuid4(), owner=user, **fields)
    _validate_dates(plan)
    plan.day_count = plan.count_dated_days() or 0
    try:
        plan.invite = Invite.objects.create(code=invite_code or generate_invite_code())
        plan.save(force_insert=True)
    except IntegrityError as error:
        raise ConflictError("The id or inviteCode is already in use.") from error
    plan.memberships.create(user=user)
    return plan


@transaction.atomic
def update_plan(
    *, user: User, plan_id: UUID, day_count: int | None = None, **fields: Unpack[OwnerFields]
) -> Plan:
    """Change `fields`, which only the owner may do, and `day_count`, which any member may."""
    plan = lock_plan(user=user, plan_id=plan_id)
    if fields:
        require_owner(plan, user)
    for name, value in fields.items():
        setattr(plan, name, value)
    _validate_dates(plan)
    resize_plan(plan, day_count)
    save_revision(plan, PlanEvent.PLAN_UPDATED)
    return plan


@transaction.atomic
def delete_plan(*, user: User, plan_id: UUID) -> None:
    plan = lock_plan(user=user, plan_id=plan_id)
    require_owner(plan, user)
    save_revision(plan, PlanEvent.PLAN_DELETED)
    plan.delete()


def resize_plan(plan: Plan, day_count: int | None) -> None:
    """Set the plan's length from its dates or else `day_count`, and unschedule later items."""
    if day_count is None:
        day_count = plan.day_count
    plan.day_count = plan.count_dated_days() or day_count
    plan.items.filter(day__gt=plan.day_count).update(day=None)


def enforce_plan_limit(locked_user: User) -> None:
    if locked_user.owned_plans.count() >= MAX_OWNED_PLAN_COUNT:
        raise PlanLimitError


def _validate_dates(plan: Plan) -> None:
    day_count = plan.count_dated_days()
    if day_count is not None and not 1 <= day_count <= MAX_DAY_COUNT:
        message = f"endDate must be 0 to {MAX_DAY_COUNT - 1} days after startDate."
        raise ValidationError({"end_date": message})
