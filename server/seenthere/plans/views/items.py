from uuid import UUID

from django.http import HttpResponse
from rest_framework.request import Request
from rest_framework.views import APIView

from seenthere.core.validation import validate_body
from seenthere.plans import services
from seenthere.plans.serializers.requests import (
    DayAssignmentsSerializer,
    ItemOrderSerializer,
    ItemUpdateSerializer,
    NewItemSerializer,
    NewItemsSerializer,
)
from seenthere.plans.serializers.responses import PlanSerializer
from seenthere.plans.views.writes import describe_write, perform_write


class ItemListView(APIView):
    @describe_write(NewItemSerializer, {201: PlanSerializer})
    def post(self, request: Request, pk: UUID) -> HttpResponse:
        fields = validate_body(request, NewItemSerializer)
        return perform_write(request, services.add_item, status=201, plan_id=pk, **fields)


class ItemBatchView(APIView):
    @describe_write(NewItemsSerializer)
    def post(self, request: Request, pk: UUID) -> HttpResponse:
        """Add several places, skipping those that the plan already has."""
        fields = validate_body(request, NewItemsSerializer)
        return perform_write(request, services.add_items, plan_id=pk, **fields)

    @describe_write(DayAssignmentsSerializer)
    def patch(self, request: Request, pk: UUID) -> HttpResponse:
        """Assign items to days, and move them to the end of the order in the listed sequence."""
        fields = validate_body(request, DayAssignmentsSerializer)
        return perform_write(request, services.assign_days, plan_id=pk, **fields)


class ItemOrderView(APIView):
    @describe_write(ItemOrderSerializer)
    def put(self, request: Request, pk: UUID) -> HttpResponse:
        """Reorder the items. Unknown ids are ignored, and unlisted items go to the end."""
        fields = validate_body(request, ItemOrderSerializer)
        return perform_write(request, services.reorder_items, plan_id=pk, **fields)


class ItemView(APIView):
    @describe_write(ItemUpdateSerializer)
    def patch(self, request: Request, pk: UUID, place_id: UUID) -> HttpResponse:
        fields = validate_body(request, ItemUpdateSerializer)
        return perform_write(request, services.update_item, plan_id=pk, place_id=place_id, **fields)

    @describe_write(responses={200: PlanSerializer})
    def delete(self, request: Request, pk: UUID, place_id: UUID) -> HttpResponse:
        return perform_write(request, services.remove_item, plan_id=pk, place_id=place_id)
