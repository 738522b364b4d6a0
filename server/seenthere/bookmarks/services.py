from typing import Any
from uuid import UUID

from seenthere.accounts.models import User
from seenthere.bookmarks.models import Bookmark, BookmarkTargetType
from seenthere.catalog.models import Video
from seenthere.core.errors import NotFoundError
from seenthere.magazine.models import Article


def add_bookmark(*, user: User, target_type: BookmarkTargetType, target_id: UUID) -> Bookmark:
    """Bookmark a published target. Repeating the call returns the existing bookmark."""
    manager = Video.objects if target_type == BookmarkTargetType.VIDEO else Article.objects
    if not manager.published().filter(pk=target_id).exists():
        raise NotFoundError(f"No published {target_type} has the id {target_id}.")
    bookmark, _ = user.bookmarks.get_or_create(**_build_lookup(target_type, target_id))
    return bookmark


def remove_bookmark(*, user: User, target_type: BookmarkTargetType, target_id: UUID) -> None:
    """Remove the bookmark if it exists, so that a retried request succeeds."""
    user.bookmarks.filter(**_build_lookup(target_type, target_id)).delete()


def _build_lookup(target_type: BookmarkTargetType, target_id: UUID) -> dict[str, Any]:
    return {f"{target_type}_id": target_id}
