from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import generics
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from seenthere.accounts.authentication import get_request_user
from seenthere.catalog import selectors, serializers
from seenthere.catalog.filters import PopularSpotFilterSet, VideoFilterSet
from seenthere.catalog.models import Place, Region, Video
from seenthere.core.pagination import CursorPagination


class VideoPagination(CursorPagination):
    ordering = "-popularity"


class RegionPagination(CursorPagination):
    ordering = "popularity_rank"


class PopularSpotPagination(CursorPagination):
    ordering = "-spot_score"
    # More pins than a phone shows unclustered, so the first page already fills the map.
    page_size = 120


class VideoListView(generics.ListAPIView[Video]):
    """Search the playable videos, most popular first. Filters combine with AND."""

    queryset = Video.objects.playable().select_related("region")
    serializer_class = serializers.VideoSerializer
    filterset_class = VideoFilterSet
    pagination_class = VideoPagination


class VideoDetailView(generics.RetrieveAPIView[Video]):
    """Get a video with its timeline."""

    queryset = (
        Video.objects.published()
        .select_related("region")
        .prefetch_related(selectors.prefetch_timeline("video_places"))
    )
    serializer_class = serializers.VideoDetailSerializer


class RegionListView(generics.ListAPIView[Region]):
    """List the regions, most popular first."""

    queryset = Region.objects.select_related("top_video")
    serializer_class = serializers.RegionSerializer
    pagination_class = RegionPagination


class RegionBriefingView(generics.RetrieveAPIView[Region]):
    """Get a region with its most popular videos and attractions."""

    queryset = Region.objects.select_related("top_video")
    serializer_class = serializers.RegionBriefingSerializer


class PopularSpotListView(generics.ListAPIView[Place]):
    """List the popular spots in a viewport, highest score first."""

    queryset = selectors.get_popular_spots()
    serializer_class = serializers.PopularSpotSerializer
    filterset_class = PopularSpotFilterSet
    pagination_class = PopularSpotPagination


class PlaceDetailView(generics.RetrieveAPIView[Place]):
    """Get a place with the videos that show it."""

    serializer_class = serializers.PlaceDetailSerializer

    def get_queryset(self) -> QuerySet[Place]:
        return Place.objects.visible_to(get_request_user(self.request)).select_related("region")


class SuggestionsView(APIView):
    """Suggest regions, places and creators for partly typed text."""

    @extend_schema(
        parameters=[serializers.SearchQuerySerializer], responses=serializers.SuggestionsSerializer
    )
    def get(self, request: Request) -> Response:
        query = serializers.SearchQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        suggestions = selectors.get_suggestions(query.validated_data["q"])
        serializer = serializers.SuggestionsSerializer(suggestions, context={"request": request})
        return Response(serializer.data)
