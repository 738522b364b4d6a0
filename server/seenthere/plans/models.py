from uuid import UUID

from django.db import models
from django.db.models import F, Q
from django.utils.crypto import get_random_string

from seenthere.accounts.models import User
from seenthere.catalog.models import Place, Video
from seenthere.core.models import UUIDModel

MAX_ITEM_COUNT = 200
MAX_MEMBER_COUNT = 20
MAX_OWNED_PLAN_COUNT = 50
MAX_DAY_COUNT = 366
MAX_TITLE_LENGTH = 40
MAX_NOTE_LENGTH = 500
MAX_IDEMPOTENCY_KEY_LENGTH = 255

INVITE_CODE_LENGTH = 10
# Omits 0, 1, I, L and O, which people confuse when they type a code.
INVITE_CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789"
INVITE_CODE_PATTERN = rf"^[{INVITE_CODE_ALPHABET}]{{{INVITE_CODE_LENGTH}}}$"


def generate_invite_code() -> str:
    return get_random_string(INVITE_CODE_LENGTH, INVITE_CODE_ALPHABET)


class Invite(models.Model):
    """A code that is active while a plan refers to it. Rows stay, so no code is issued twice."""

    code = models.CharField(primary_key=True, max_length=INVITE_CODE_LENGTH)
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return f"Invite of {self.created_at:%Y-%m-%d}"


class Plan(UUIDModel):
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    start_date = models.DateField(null=True, blank=True)
    end_date = models.DateField(null=True, blank=True)
    day_count = models.PositiveSmallIntegerField(default=0)
    owner = models.ForeignKey(User, models.CASCADE, related_name="owned_plans")
    invite = models.OneToOneField(Invite, models.PROTECT, related_name="plan")
    revision = models.PositiveIntegerField(default=1)
    created_at = models.DateTimeField(auto_now_add=True)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="plan_ends_on_or_after_start", condition=Q(end_date__gte=F("start_date"))
            ),
        ]

    def __str__(self) -> str:
        return self.title

    def count_dated_days(self) -> int | None:
        """Return the number of days from `start_date` to `end_date`, or None if one is unset."""
        if self.start_date is None or self.end_date is None:
            return None
        return (self.end_date - self.start_date).days + 1

    @property
    def members(self) -> list[User]:
        return [membership.user for membership in self.memberships.all()]

    @property
    def member_ids(self) -> list[UUID]:
        return [membership.user_id for membership in self.memberships.all()]

    @property
    def videos(self) -> list[Video]:
        """The distinct published videos that the items came from, in item order."""
        videos = (item.published_video for item in self.items.all())
        return list(dict.fromkeys(video for video in videos if video))


class Membership(models.Model):
    """Gives a user access to a plan. The owner has one too."""

    plan = models.ForeignKey(Plan, models.CASCADE, related_name="memberships", db_index=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="memberships")
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        ordering = ["id"]
        constraints = [
            models.UniqueConstraint(name="membership_is_unique", fields=["plan", "user"]),
        ]

    def __str__(self) -> str:
        return f"User {self.user_id} in plan {self.plan_id}"


class PlanItem(UUIDModel):
    plan = models.ForeignKey(Plan, models.CASCADE, related_name="items", db_index=False)
    place = models.ForeignKey(Place, models.PROTECT, related_name="plan_items")
    source_video = models.ForeignKey(Video, models.SET_NULL, null=True, related_name="plan_items")
    source_start_sec = models.PositiveIntegerField(null=True)
    added_by = models.ForeignKey(User, models.SET_NULL, null=True, related_name="plan_items")
    order = models.PositiveSmallIntegerField()
    day = models.PositiveSmallIntegerField(null=True)
    note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)
    visited = models.BooleanField(default=False)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        ordering = ["order"]
        constraints = [
            models.UniqueConstraint(name="plan_item_place_is_unique", fields=["plan", "place"]),
        ]

    def __str__(self) -> str:
        return f"Item {self.order} of plan {self.plan_id}"

    @property
    def published_video(self) -> Video | None:
        """The source video, unless an editor has turned it back into a draft."""
        video = self.source_video
        return video if video and video.is_published else None


class IdempotencyKey(models.Model):
    """The `Idempotency-Key` header of a committed write."""

    user = models.ForeignKey(User, models.CASCADE, related_name="idempotency_keys", db_index=False)
    key = models.CharField(max_length=MAX_IDEMPOTENCY_KEY_LENGTH)
    # The plan that the write returned. Not a foreign key, because the key outlives the plan.
    plan_id = models.UUIDField(null=True)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="idempotency_key_is_unique", fields=["user", "key"]),
        ]

    def __str__(self) -> str:
        return self.key
