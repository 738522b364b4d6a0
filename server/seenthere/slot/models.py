from django.conf import settings
from django.db import models

from seenthere.catalog.models import Mood, Region, TripLength, Video
from seenthere.core.models import UUIDModel


class SlotResult(UUIDModel):
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="slot_results")
    region = models.ForeignKey(Region, models.CASCADE, related_name="slot_results")
    mood = models.CharField(max_length=10, choices=Mood)
    trip_length = models.CharField(max_length=10, choices=TripLength)
    video = models.ForeignKey(Video, models.CASCADE, related_name="slot_results")
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        indexes = [models.Index(name="slot_result_recency", fields=["user", "-created_at", "-id"])]

    def __str__(self) -> str:
        return f"{self.region}, {self.mood}, {self.trip_length}"
