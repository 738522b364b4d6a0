from typing import Self

from django.contrib.postgres.indexes import GinIndex
from django.core.validators import MaxValueValidator
from django.db import models
from django.db.models import Exists, F, OuterRef, Q

from seenthere.accounts.models import User
from seenthere.catalog.choices import Category, PlaceSource
from seenthere.catalog.geometry import LATITUDE_VALIDATORS, LONGITUDE_VALIDATORS
from seenthere.catalog.models.region import Region
from seenthere.catalog.search import SearchTextField
from seenthere.core.models import UUIDModel

MAX_NAME_LENGTH = 200
MAX_ADDRESS_LENGTH = 300
MAX_SCORE = 100
IN_CATALOG = Q(source=PlaceSource.EDITOR)
IS_SPOT = Q(spot_score__isnull=False)
POPULARITY_ORDER = (F("spot_score").desc(nulls_last=True), F("video_count").desc(), F("id").asc())


class PlaceQuerySet(models.QuerySet["Place"]):
    def in_catalog(self) -> Self:
        """Exclude travellers' own places."""
        return self.filter(IN_CATALOG)

    def visible_to(self, user: User) -> Self:
        """Exclude other travellers' pins, unless one is in a plan that `user` is a member of."""
        shared_plans = user.memberships.filter(plan__items__place=OuterRef("pk"))
        return self.filter(~Q(source=PlaceSource.PIN) | Q(created_by=user) | Exists(shared_plans))

    def order_by_popularity(self) -> Self:
        return self.order_by(*POPULARITY_ORDER)


class Place(UUIDModel):
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    local_name = models.CharField(
        max_length=MAX_NAME_LENGTH,
        blank=True,
        help_text="The name on the sign, sent to local map apps.",
    )
    category = models.CharField(max_length=10, choices=Category, default=Category.OTHER)
    lat = models.FloatField("latitude", validators=LATITUDE_VALIDATORS)
    lng = models.FloatField("longitude", validators=LONGITUDE_VALIDATORS)
    address = models.CharField(max_length=MAX_ADDRESS_LENGTH, blank=True)
    region = models.ForeignKey(
        Region, models.SET_NULL, null=True, blank=True, related_name="places"
    )
    source = models.CharField(
        max_length=10, choices=PlaceSource, default=PlaceSource.EDITOR, editable=False
    )
    created_by = models.ForeignKey(
        User,
        models.SET_NULL,
        null=True,
        editable=False,
        related_name="pins",
        help_text="The traveller who dropped this pin.",
    )
    search_text = SearchTextField(editable=False)

    # Statistics
    video_count = models.PositiveIntegerField(default=0, editable=False)
    spot_score = models.PositiveSmallIntegerField(null=True, editable=False)

    objects = PlaceQuerySet.as_manager()

    class Meta:
        constraints = [
            # PostgreSQL sorts NaN above every number, so the ranges reject it too.
            models.CheckConstraint(
                name="place_coordinates_are_degrees",
                condition=Q(lat__range=(-90, 90), lng__range=(-180, 180)),
            ),
        ]
        indexes = [
            GinIndex(name="place_search", fields=["search_text"], opclasses=["gin_trgm_ops"]),
            models.Index(*POPULARITY_ORDER, name="place_popularity", condition=IN_CATALOG),
            models.Index(
                "region", *POPULARITY_ORDER, name="place_region_popularity", condition=IN_CATALOG
            ),
            models.Index(
                name="place_spot_location", fields=["lat", "lng", "category"], condition=IS_SPOT
            ),
            models.Index(name="place_spot_score", fields=["-spot_score", "-id"], condition=IS_SPOT),
        ]

    def __str__(self) -> str:
        return self.name

    def get_search_names(self) -> list[str]:
        return [self.name, self.local_name]


class PopularSpot(models.Model):
    place = models.OneToOneField(
        Place,
        models.CASCADE,
        primary_key=True,
        related_name="spot",
        limit_choices_to=IN_CATALOG,
    )
    score = models.PositiveSmallIntegerField(
        validators=[MaxValueValidator(MAX_SCORE)],
        help_text="From 0 to 100. A higher score gives a larger pin.",
    )
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        constraints = [
            models.CheckConstraint(name="spot_score_in_range", condition=Q(score__lte=MAX_SCORE)),
        ]

    def __str__(self) -> str:
        return self.place.name
