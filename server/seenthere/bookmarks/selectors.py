from django.db.models import Q, QuerySet

from seenthere.accounts.models import User
from seenthere.bookmarks.models import Bookmark
from seenthere.catalog.selectors import prefetch_timeline


def get_bookmarks(user: User) -> QuerySet[Bookmark]:
    """Return the bookmarks of `user`, except those whose target is a draft again."""
    return (
        Bookmark.objects.filter(user=user)
        .filter(Q(video__is_published=True) | Q(article__is_published=True))
        .select_related("video__region", "article__region")
        .prefetch_related(prefetch_timeline("video__video_places"), "article__cards")
    )
