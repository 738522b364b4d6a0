from uuid import UUID

from django.conf import settings
from django.db import models
from django.db.models import Q

from seenthere.catalog.models import Video
from seenthere.core.models import UUIDModel
from seenthere.magazine.models import Article


class BookmarkTargetType(models.TextChoices):
    """Each value is also the name of the `Bookmark` field that holds the target."""

    VIDEO = "video", "Video"
    ARTICLE = "article", "Article"


class Bookmark(UUIDModel):
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="bookmarks")
    video = models.ForeignKey(Video, models.CASCADE, null=True, related_name="bookmarks")
    article = models.ForeignKey(Article, models.CASCADE, null=True, related_name="bookmarks")
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="bookmark_has_one_target",
                condition=Q(video__isnull=False, article__isnull=True)
                | Q(video__isnull=True, article__isnull=False),
            ),
            models.UniqueConstraint(name="bookmark_video_is_unique", fields=["user", "video"]),
            models.UniqueConstraint(name="bookmark_article_is_unique", fields=["user", "article"]),
        ]

    def __str__(self) -> str:
        return f"{self.target_type} {self.target_id}"

    @property
    def target_type(self) -> BookmarkTargetType:
        return BookmarkTargetType.VIDEO if self.video_id else BookmarkTargetType.ARTICLE

    @property
    def target_id(self) -> UUID | None:
        return self.video_id or self.article_id
