from typing import Self

from django.core.exceptions import ValidationError
from django.core.validators import URLValidator
from django.db import models
from django.urls import reverse
from django.utils import timezone

from seenthere.catalog.models import Region
from seenthere.core.models import UUIDModel


class ArticleKind(models.TextChoices):
    ARTICLE = "article", "Article"
    CARD_NEWS = "cardnews", "Card news"


class ArticleQuerySet(models.QuerySet["Article"]):
    def published(self) -> Self:
        return self.filter(is_published=True)


class Article(UUIDModel):
    kind = models.CharField(max_length=10, choices=ArticleKind, default=ArticleKind.ARTICLE)
    title = models.CharField(max_length=200)
    summary = models.CharField(max_length=300, blank=True)
    cover = models.ImageField(upload_to="articles/", max_length=200)
    body_markdown = models.TextField("body", blank=True, help_text="The article, in Markdown.")
    body_url = models.URLField(
        "outside URL",
        max_length=500,
        blank=True,
        validators=[URLValidator(schemes=["https"], message="Enter a URL that starts with https.")],
        help_text="A page to show instead of a body.",
    )
    region = models.ForeignKey(
        Region, models.SET_NULL, null=True, blank=True, related_name="articles"
    )
    published_at = models.DateTimeField(default=timezone.now)
    is_published = models.BooleanField(
        "published", default=False, help_text="A draft appears nowhere in the app."
    )

    objects = ArticleQuerySet.as_manager()

    class Meta:
        indexes = [models.Index(name="article_recency", fields=["-published_at", "-id"])]

    def __str__(self) -> str:
        return self.title

    def clean(self) -> None:
        body_count = bool(self.body_markdown) + bool(self.body_url)
        if self.kind == ArticleKind.ARTICLE and body_count != 1:
            raise ValidationError("An article needs either a body or an outside URL.")
        if self.kind == ArticleKind.CARD_NEWS and body_count:
            raise ValidationError("Card news has cards instead of a body or an outside URL.")

    def get_body_url(self) -> str | None:
        if self.body_markdown:
            return reverse("article-page", args=[self.pk])
        return self.body_url or None


class ArticleCard(UUIDModel):
    article = models.ForeignKey(Article, models.CASCADE, related_name="cards")
    order = models.PositiveIntegerField(default=0)
    image = models.ImageField(upload_to="cards/", max_length=200)
    alt_text = models.CharField(
        max_length=300, help_text="What the image shows, for people who use a screen reader."
    )
    overline = models.CharField(max_length=60, blank=True)
    caption = models.CharField(max_length=300, blank=True)

    class Meta:
        ordering = ["order", "id"]

    def __str__(self) -> str:
        return self.overline or self.alt_text
