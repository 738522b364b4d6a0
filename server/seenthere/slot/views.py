from random import Random

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import generics, status
from rest_framework.request import Request
from rest_framework.response import Response

from seenthere.accounts.authentication import get_request_user
from seenthere.slot.models import SlotResult
from seenthere.slot.serializers import SlotResultSerializer
from seenthere.slot.services import spin_slot


class SlotResultListView(generics.ListAPIView[SlotResult]):
    """List the user's past tickets, newest first."""

    serializer_class = SlotResultSerializer
    filter_backends = []

    def get_queryset(self) -> QuerySet[SlotResult]:
        user = get_request_user(self.request)
        results = user.slot_results.filter(video__is_published=True)
        return results.select_related("region__top_video", "video__region")

    @extend_schema(request=None, responses={201: SlotResultSerializer})
    def post(self, request: Request) -> Response:
        """Spin the slot and store the ticket."""
        result = spin_slot(user=get_request_user(request), random=Random())
        return Response(self.get_serializer(result).data, status=status.HTTP_201_CREATED)
