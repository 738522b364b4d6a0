import re
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from django.db.models import Count, Prefetch, QuerySet, prefetch_related_objects

from seenthere.accounts.models import User
from seenthere.catalog.models import Video
from seenthere.core.errors import NotFoundError
from seenthere.plans.errors import InviteExpiredError
from seenthere.plans.models import INVITE_CODE_PATTERN, MAX_MEMBER_COUNT, Membership, Plan, PlanItem


@dataclass(frozen=True)
class PlanVersion:
    plan_id: UUID
    created_at: datetime
    """Tells the plan from a deleted one, whose id a client can send again."""
    revision: int


@dataclass(frozen=True)
class InvitePreview:
    plan_id: UUID
    title: str
    owner_name: str
    start_date: date | None
    end_date: date | None
    item_count: int
    member_count: int
    cover_url: str | None
    is_member: bool
    is_full: bool


def get_member_plans(user: User) -> QuerySet[Plan]:
    return Plan.objects.filter(memberships__user=user)


def get_plan_summaries(user: User) -> QuerySet[Plan]:
    memberships = Prefetch("memberships", Membership.objects.select_related("user"))
    return get_member_plans(user).annotate(item_count=Count("items")).prefetch_related(memberships)


def get_plan_version(*, user_id: UUID, plan_id: UUID) -> PlanVersion:
    """Return the plan's current version. Raise `NotFoundError` unless the user is a member."""
    memberships = Membership.objects.filter(plan_id=plan_id, user_id=user_id)
    values = memberships.values_list("plan_id", "plan__created_at", "plan__revision").first()
    if values is None:
        raise NotFoundError
    return PlanVersion(*values)


def prefetch_plan_content(plan: Plan) -> None:
    """Load the members and items. Hold the plan's lock, so that they match `plan.revision`."""
    prefetch_related_objects(
        [plan],
        Prefetch("memberships", Membership.objects.select_related("user")),
        Prefetch("items", PlanItem.objects.select_related("place", "source_video")),
    )


def get_invited_plan(plans: QuerySet[Plan], code: str) -> Plan:
    """Return the one of `plans` whose active invite is `code`, ignoring case."""
    code = code.upper()
    plan = plans.filter(invite=code).first() if re.fullmatch(INVITE_CODE_PATTERN, code) else None
    if plan is None:
        raise InviteExpiredError
    return plan


def get_invite_preview(code: str, *, viewer_id: UUID | None = None) -> InvitePreview:
    plan = get_invited_plan(Plan.objects.select_related("owner"), code)
    member_ids = plan.member_ids
    videos = Video.objects.published().filter(plan_items__plan=plan)
    cover_video = videos.order_by("plan_items__order").first()
    return InvitePreview(
        plan_id=plan.id,
        title=plan.title,
        owner_name=plan.owner.display_name,
        start_date=plan.start_date,
        end_date=plan.end_date,
        item_count=plan.items.count(),
        member_count=len(member_ids),
        cover_url=(cover_video.get_thumbnail_url() or None) if cover_video else None,
        is_member=viewer_id in member_ids,
        is_full=len(member_ids) >= MAX_MEMBER_COUNT,
    )
