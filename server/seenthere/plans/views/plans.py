from uuid import UUID

from django.db.models import QuerySet
from django.http import HttpResponse
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.views import APIView

from seenthere.accounts.authentication import get_request_user
from seenthere.core.pagination import CursorPagination
from seenthere.core.validation import validate_body
from seenthere.plans import services
from seenthere.plans.models import MAX_OWNED_PLAN_COUNT, Plan
from seenthere.plans.rendering import render_current_plan
from seenthere.plans.selectors import get_plan_summaries
from seenthere.plans.serializers.requests import PlanCreateSerializer, PlanUpdateSerializer
from seenthere.plans.serializers.responses import PlanSerializer, PlanSummarySerializer
from seenthere.plans.views.writes import describe_write, perform_write

IF_NONE_MATCH_PARAMETER = OpenApiParameter(
    "If-None-Match",
    location=OpenApiParameter.HEADER,
    description="The revision that the client has, in double quotes.",
)


class PlanPagination(CursorPagination):
    page_size = MAX_OWNED_PLAN_COUNT


class PlanListView(ListAPIView[Plan]):
    serializer_class = PlanSummarySerializer
    pagination_class = PlanPagination
    filter_backends = []

    def get_queryset(self) -> QuerySet[Plan]:
        return get_plan_summaries(get_request_user(self.request))

    @describe_write(PlanCreateSerializer, {201: PlanSerializer})
    def post(self, request: Request) -> HttpResponse:
        fields = validate_body(request, PlanCreateSerializer)
        return perform_write(request, services.create_plan, status=201, **fields)


class PlanView(APIView):
    @extend_schema(parameters=[IF_NONE_MATCH_PARAMETER], responses={200: PlanSerializer, 304: None})
    def get(self, request: Request, pk: UUID) -> HttpResponse:
        return render_current_plan(request, pk)

    @describe_write(PlanUpdateSerializer)
    def patch(self, request: Request, pk: UUID) -> HttpResponse:
        """The owner may change any field, and a member `dayCount`. Both dates override it."""
        fields = validate_body(request, PlanUpdateSerializer)
        return perform_write(request, services.update_plan, plan_id=pk, **fields)

    @describe_write(responses={204: None})
    def delete(self, request: Request, pk: UUID) -> HttpResponse:
        return perform_write(request, services.delete_plan, plan_id=pk)
