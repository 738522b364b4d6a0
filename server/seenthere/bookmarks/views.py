from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import generics, status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from seenthere.accounts.authentication import get_request_user
from seenthere.bookmarks import services
from seenthere.bookmarks.models import Bookmark, BookmarkTargetType
from seenthere.bookmarks.selectors import get_bookmarks
from seenthere.bookmarks.serializers import BookmarkSerializer, BookmarkTargetSerializer


class BookmarkListView(generics.ListAPIView[Bookmark]):
    """List the user's bookmarks with their targets, newest first."""

    serializer_class = BookmarkSerializer
    filter_backends = []

    def get_queryset(self) -> QuerySet[Bookmark]:
        return get_bookmarks(get_request_user(self.request))


@extend_schema(
    parameters=[OpenApiParameter("target_type", location="path", enum=BookmarkTargetType.values)]
)
class BookmarkView(APIView):
    @extend_schema(request=None, responses=BookmarkSerializer)
    def put(self, request: Request, **path_parameters: str | UUID) -> Response:
        """Bookmark a video or an article. Repeating the request changes nothing."""
        user = get_request_user(request)
        target = BookmarkTargetSerializer(data=path_parameters)
        target.is_valid(raise_exception=True)
        bookmark = services.add_bookmark(user=user, **target.validated_data)
        bookmark = generics.get_object_or_404(get_bookmarks(user), pk=bookmark.pk)
        return Response(BookmarkSerializer(bookmark, context={"request": request}).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, **path_parameters: str | UUID) -> Response:
        """Remove a bookmark. Removing a missing bookmark succeeds."""
        target = BookmarkTargetSerializer(data=path_parameters)
        target.is_valid(raise_exception=True)
        services.remove_bookmark(user=get_request_user(request), **target.validated_data)
        return Response(status=status.HTTP_204_NO_CONTENT)
