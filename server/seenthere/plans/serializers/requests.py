from rest_framework import serializers

from seenthere.plans.models import (
    INVITE_CODE_PATTERN,
    MAX_DAY_COUNT,
    MAX_ITEM_COUNT,
    MAX_NOTE_LENGTH,
    MAX_TITLE_LENGTH,
)

# Above the item limit: a stale list also names removed items, and a long batch gets `item_limit`.
MAX_LIST_LENGTH = 2 * MAX_ITEM_COUNT
MAX_INTEGER = 2**31 - 1


class PlanCreateSerializer(serializers.Serializer[None]):
    id = serializers.UUIDField(source="plan_id", required=False)
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH)
    start_date = serializers.DateField(required=False, allow_null=True)
    end_date = serializers.DateField(required=False, allow_null=True)
    invite_code = serializers.RegexField(INVITE_CODE_PATTERN, required=False)


class PlanUpdateSerializer(serializers.Serializer[None]):
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH, required=False)
    start_date = serializers.DateField(required=False, allow_null=True)
    end_date = serializers.DateField(required=False, allow_null=True)
    day_count = serializers.IntegerField(min_value=0, max_value=MAX_DAY_COUNT, required=False)


class NewItemSerializer(serializers.Serializer[None]):
    place_id = serializers.UUIDField()
    source_video_id = serializers.UUIDField(required=False, allow_null=True)
    source_start_sec = serializers.IntegerField(
        min_value=0, max_value=MAX_INTEGER, required=False, allow_null=True
    )


class NewItemsSerializer(serializers.Serializer[None]):
    items = serializers.ListField(child=NewItemSerializer(), max_length=MAX_LIST_LENGTH)


class ItemUpdateSerializer(serializers.Serializer[None]):
    day = serializers.IntegerField(min_value=1, required=False, allow_null=True)
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, required=False, allow_blank=True)
    visited = serializers.BooleanField(required=False)


class DayAssignmentSerializer(serializers.Serializer[None]):
    place_id = serializers.UUIDField()
    day = serializers.IntegerField(min_value=1, allow_null=True, default=None)


class DayAssignmentsSerializer(serializers.Serializer[None]):
    items = serializers.ListField(child=DayAssignmentSerializer(), max_length=MAX_LIST_LENGTH)
    day_count = serializers.IntegerField(min_value=0, max_value=MAX_DAY_COUNT, required=False)


class ItemOrderSerializer(serializers.Serializer[None]):
    place_ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_LIST_LENGTH)


class OwnerSerializer(serializers.Serializer[None]):
    user_id = serializers.UUIDField(source="member_id")
