from rest_framework import serializers

from seenthere.bookmarks.models import Bookmark, BookmarkTargetType
from seenthere.catalog.serializers import VideoDetailSerializer
from seenthere.magazine.serializers import ArticleSerializer


class BookmarkTargetSerializer(serializers.Serializer[Bookmark]):
    target_type = serializers.ChoiceField(BookmarkTargetType.choices)
    target_id = serializers.UUIDField()


class BookmarkSerializer(BookmarkTargetSerializer):
    id = serializers.UUIDField()
    created_at = serializers.DateTimeField()
    video = VideoDetailSerializer(allow_null=True)
    article = ArticleSerializer(allow_null=True)
