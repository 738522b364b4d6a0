from typing import Self

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Q
from django.utils import timezone

from seenthere.catalog.choices import Mood, TripLength
from seenthere.catalog.models.place import IN_CATALOG, Place
from seenthere.catalog.models.region import Region
from seenthere.catalog.search import SearchTextField
from seenthere.core.models import UUIDModel

IS_PLAYABLE = Q(is_published=True, is_available=True)
POPULARITY_ORDER = ("-popularity", "-id")


class VideoQuerySet(models.QuerySet["Video"]):
    def published(self) -> Self:
        """Exclude drafts. An unavailable video stays, because its timeline is still usable."""
        return self.filter(is_published=True)

    def playable(self) -> Self:
        """Keep the videos that search, briefings and the slot may offer."""
        return self.filter(IS_PLAYABLE)

    def order_by_popularity(self) -> Self:
        return self.order_by(*POPULARITY_ORDER)


class Video(UUIDModel):
    provider_video_id = models.CharField("YouTube id", max_length=64, unique=True)
    title = models.CharField(max_length=200)
    creator_name = models.CharField(max_length=100)
    thumbnail = models.ImageField(
        upload_to="videos/",
        max_length=200,
        blank=True,
        help_text="An uploaded image replaces the thumbnail URL.",
    )
    thumbnail_url = models.URLField("thumbnail URL", max_length=500, blank=True)
    region = models.ForeignKey(Region, models.PROTECT, related_name="videos")
    trip_length = models.CharField(max_length=10, choices=TripLength)
    moods = ArrayField(models.CharField(max_length=10, choices=Mood))
    published_at = models.DateTimeField(default=timezone.now)
    popularity = models.PositiveIntegerField(
        default=0, help_text="Videos with a higher number are listed first."
    )
    is_published = models.BooleanField(
        "published", default=False, help_text="A draft appears nowhere in the app."
    )
    is_available = models.BooleanField(
        "available",
        default=True,
        help_text="A video that YouTube removed is left out of search and the slot.",
    )
    search_text = SearchTextField(editable=False)

    # Statistics
    place_count = models.PositiveIntegerField(default=0, editable=False)

    objects = VideoQuerySet.as_manager()

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="video_has_a_mood",
                condition=Q(moods__len__gt=0),
                violation_error_message="Choose at least one mood.",
            ),
        ]
        indexes = [
            GinIndex(name="video_search", fields=["search_text"], opclasses=["gin_trgm_ops"]),
            models.Index(name="video_popularity", fields=POPULARITY_ORDER, condition=IS_PLAYABLE),
            models.Index(
                name="video_region_popularity",
                fields=["region", *POPULARITY_ORDER],
                condition=IS_PLAYABLE,
            ),
            models.Index(
                name="video_creator_popularity",
                fields=["creator_name", *POPULARITY_ORDER],
                condition=IS_PLAYABLE,
            ),
        ]

    def __str__(self) -> str:
        return self.title

    def get_thumbnail_url(self) -> str:
        return self.thumbnail.url if self.thumbnail else self.thumbnail_url

    def get_search_names(self) -> list[str]:
        return [self.creator_name]


class VideoPlace(UUIDModel):
    """One timeline row. Two places can share a time, and a place can appear more than once."""

    video = models.ForeignKey(Video, models.CASCADE, related_name="video_places")
    place = models.ForeignKey(
        Place, models.CASCADE, related_name="video_places", limit_choices_to=IN_CATALOG
    )
    start_sec = models.PositiveIntegerField("start time")
    note = models.CharField(max_length=300, blank=True)

    class Meta:
        ordering = ["start_sec", "id"]
        constraints = [
            models.UniqueConstraint(
                name="video_place_is_unique_per_time", fields=["video", "start_sec", "place"]
            ),
        ]

    def __str__(self) -> str:
        return self.place.name
