from rest_framework import serializers

from seenthere.catalog.serializers import RegionSerializer, VideoSerializer
from seenthere.slot.models import SlotResult


class SlotResultSerializer(serializers.ModelSerializer[SlotResult]):
    region_id = serializers.UUIDField()
    video_id = serializers.UUIDField()
    region = RegionSerializer()
    video = VideoSerializer()

    class Meta:
        model = SlotResult
        fields = [
            "id",
            "region_id",
            "mood",
            "trip_length",
            "video_id",
            "created_at",
            "region",
            "video",
        ]
