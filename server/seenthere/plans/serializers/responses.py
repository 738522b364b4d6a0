from uuid import UUID

from rest_framework import serializers

from seenthere.accounts.models import User
from seenthere.catalog.models import Video
from seenthere.catalog.serializers import AbsoluteURLField, PlaceSummarySerializer
from seenthere.plans.models import Plan, PlanItem
from seenthere.plans.selectors import InvitePreview


class MemberSerializer(serializers.Serializer[User]):
    id = serializers.UUIDField()
    display_name = serializers.CharField()


class PlanVideoSerializer(serializers.Serializer[Video]):
    id = serializers.UUIDField()
    title = serializers.CharField()
    thumbnail_url = AbsoluteURLField(source="get_thumbnail_url")


class PlanItemSerializer(serializers.Serializer[PlanItem]):
    place_id = serializers.UUIDField()
    place = PlaceSummarySerializer()
    source_video_id = serializers.SerializerMethodField()
    source_start_sec = serializers.SerializerMethodField()
    added_by = serializers.UUIDField(source="added_by_id", allow_null=True)
    order = serializers.IntegerField()
    day = serializers.IntegerField(allow_null=True)
    note = serializers.CharField()
    visited = serializers.BooleanField()

    def get_source_video_id(self, item: PlanItem) -> UUID | None:
        return item.source_video_id if item.published_video else None

    def get_source_start_sec(self, item: PlanItem) -> int | None:
        return item.source_start_sec if item.published_video else None


class BasePlanSerializer(serializers.Serializer[Plan]):
    id = serializers.UUIDField()
    title = serializers.CharField()
    start_date = serializers.DateField(allow_null=True)
    end_date = serializers.DateField(allow_null=True)
    day_count = serializers.IntegerField()
    owner_id = serializers.UUIDField()
    member_ids = serializers.ListField(child=serializers.UUIDField())
    invite_code = serializers.CharField(source="invite_id")
    # A reset replaces the invite, so the one that a plan refers to is always active.
    invite_active = serializers.BooleanField(default=True)
    revision = serializers.IntegerField()
    created_at = serializers.DateTimeField()
    updated_at = serializers.DateTimeField()
    members = MemberSerializer(many=True)


class PlanSummarySerializer(BasePlanSerializer):
    item_count = serializers.IntegerField()


class PlanSerializer(BasePlanSerializer):
    items = PlanItemSerializer(many=True)
    videos = PlanVideoSerializer(many=True)


class InvitePreviewSerializer(serializers.Serializer[InvitePreview]):
    plan_id = serializers.UUIDField()
    title = serializers.CharField()
    owner_name = serializers.CharField()
    start_date = serializers.DateField(allow_null=True)
    end_date = serializers.DateField(allow_null=True)
    item_count = serializers.IntegerField()
    member_count = serializers.IntegerField()
    cover_url = AbsoluteURLField(allow_null=True)
    is_member = serializers.BooleanField()
    is_full = serializers.BooleanField()
