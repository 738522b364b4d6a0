from django.contrib.postgres.fields import ArrayField
from django.core.validators import MinValueValidator
from django.db import models
from django.db.models import F, Q

from seenthere.catalog.geometry import LATITUDE_VALIDATORS, LONGITUDE_VALIDATORS, BoundingBox
from seenthere.catalog.search import SearchTextField
from seenthere.core.models import UUIDModel


class Region(UUIDModel):
    name = models.CharField(max_length=80, unique=True)
    aliases = ArrayField(
        models.CharField(max_length=80),
        default=list,
        blank=True,
        help_text="Other names that travellers search for, such as Jeju-do, 제주, 제주도.",
    )
    lat = models.FloatField("latitude", validators=LATITUDE_VALIDATORS)
    lng = models.FloatField("longitude", validators=LONGITUDE_VALIDATORS)
    west = models.FloatField(validators=LONGITUDE_VALIDATORS)
    south = models.FloatField(validators=LATITUDE_VALIDATORS)
    east = models.FloatField(validators=LONGITUDE_VALIDATORS)
    north = models.FloatField(validators=LATITUDE_VALIDATORS)
    popularity_rank = models.PositiveIntegerField(
        validators=[MinValueValidator(1)], help_text="1 is the most popular region."
    )
    cover = models.ImageField(
        upload_to="regions/",
        max_length=200,
        blank=True,
        help_text="Without a cover, the app shows the thumbnail of the most popular video.",
    )
    search_text = SearchTextField(editable=False)

    # Statistics
    video_count = models.PositiveIntegerField(default=0, editable=False)
    place_count = models.PositiveIntegerField(default=0, editable=False)
    top_video = models.ForeignKey(
        "catalog.Video", models.SET_NULL, null=True, editable=False, related_name="+"
    )

    class Meta:
        ordering = ["popularity_rank", "id"]
        constraints = [
            models.CheckConstraint(
                name="region_rank_is_positive", condition=Q(popularity_rank__gte=1)
            ),
            models.CheckConstraint(
                name="region_south_is_below_north",
                condition=Q(south__lte=F("north")),
                violation_error_message="South must not be greater than north.",
            ),
        ]

    def __str__(self) -> str:
        return self.name

    @property
    def bbox(self) -> BoundingBox:
        return BoundingBox(self.west, self.south, self.east, self.north)

    def get_cover_url(self) -> str | None:
        if self.cover:
            return self.cover.url
        if self.top_video:
            return self.top_video.get_thumbnail_url() or None
        return None

    def get_search_names(self) -> list[str]:
        return [self.name, *self.aliases]
