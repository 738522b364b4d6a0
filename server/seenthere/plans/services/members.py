from uuid import UUID

from django.db import transaction

from seenthere.accounts.models import User
from seenthere.accounts.services import lock_user
from seenthere.core.errors import NotFoundError
from seenthere.plans import errors
from seenthere.plans.events import PlanEvent
from seenthere.plans.models import MAX_MEMBER_COUNT, Invite, Plan, generate_invite_code
from seenthere.plans.selectors import get_invited_plan
from seenthere.plans.services.plans import enforce_plan_limit
from seenthere.plans.services.revisions import (
    increment_revisions,
    lock_plan,
    lock_plans,
    require_owner,
    save_revision,
)


@transaction.atomic
def join_plan(*, user: User, code: str) -> Plan:
    """Add `user` to the plan of the invite `code`. Joining twice changes nothing."""
    lock_user(user.id)
    plan = get_invited_plan(Plan.objects.select_for_update(), code)
    member_ids = plan.member_ids
    if user.id in member_ids:
        return plan
    if len(member_ids) >= MAX_MEMBER_COUNT:
        raise errors.MemberLimitError
    plan.memberships.create(user=user)
    save_revision(plan, PlanEvent.MEMBER_CHANGED)
    return plan


@transaction.atomic
def leave_plan(*, user: User, plan_id: UUID) -> None:
    plan = lock_plan(user=user, plan_id=plan_id)
    _delete_membership(plan, user.id)
    save_revision(plan, PlanEvent.MEMBER_CHANGED)


@transaction.atomic
def remove_member(*, user: User, plan_id: UUID, member_id: UUID) -> Plan:
    """Remove a member, and reset the invite so that they cannot rejoin with it."""
    plan = lock_plan(user=user, plan_id=plan_id)
    require_owner(plan, user)
    _delete_membership(plan, member_id)
    _replace_invite(plan)
    save_revision(plan, PlanEvent.MEMBER_CHANGED)
    return plan


@transaction.atomic
def transfer_ownership(*, user: User, plan_id: UUID, member_id: UUID) -> Plan:
    new_owner = lock_user(member_id)
    plan = lock_plan(user=user, plan_id=plan_id)
    require_owner(plan, user)
    if not plan.memberships.filter(user=new_owner).exists():
        raise NotFoundError
    if new_owner != user:
        enforce_plan_limit(new_owner)
        plan.owner = new_owner
        save_revision(plan, PlanEvent.MEMBER_CHANGED)
    return plan


@transaction.atomic
def reset_invite(*, user: User, plan_id: UUID) -> Plan:
    plan = lock_plan(user=user, plan_id=plan_id)
    require_owner(plan, user)
    _replace_invite(plan)
    save_revision(plan, PlanEvent.PLAN_UPDATED)
    return plan


def record_user_deletion(user: User) -> None:
    """Revise every plan that the cascade from deleting `user` is about to change or delete."""
    joined_ids = user.memberships.values("plan_id")
    contributed_ids = user.plan_items.order_by().values("plan_id")
    plans = lock_plans(Plan.objects.filter(id__in=joined_ids.union(contributed_ids)))
    owned_plans = [plan for plan in plans if plan.owner_id == user.id]
    other_plans = [plan for plan in plans if plan.owner_id != user.id]
    increment_revisions(owned_plans, PlanEvent.PLAN_DELETED)
    increment_revisions(other_plans, PlanEvent.MEMBER_CHANGED)


def _delete_membership(plan: Plan, member_id: UUID) -> None:
    if member_id == plan.owner_id:
        raise errors.OwnerCannotLeaveError
    plan.memberships.filter(user_id=member_id).delete()


def _replace_invite(plan: Plan) -> None:
    plan.invite = Invite.objects.create(code=generate_invite_code())
