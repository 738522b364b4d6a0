from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from seenthere.accounts.authentication import get_request_user
from seenthere.core.validation import validate_body
from seenthere.plans import services
from seenthere.plans.selectors import get_invite_preview
from seenthere.plans.serializers.requests import OwnerSerializer
from seenthere.plans.serializers.responses import InvitePreviewSerializer, PlanSerializer
from seenthere.plans.views.writes import describe_write, perform_write


class MemberView(APIView):
    @describe_write(responses={200: PlanSerializer, 204: None})
    def delete(self, request: Request, pk: UUID, user_id: UUID) -> HttpResponse:
        """Leave the plan (204) or, as its owner, remove a member and reset the invite (200)."""
        if user_id == get_request_user(request).id:
            return perform_write(request, services.leave_plan, plan_id=pk)
        return perform_write(request, services.remove_member, plan_id=pk, member_id=user_id)


class OwnerView(APIView):
    @describe_write(OwnerSerializer)
    def put(self, request: Request, pk: UUID) -> HttpResponse:
        fields = validate_body(request, OwnerSerializer)
        return perform_write(request, services.transfer_ownership, plan_id=pk, **fields)


class InviteResetView(APIView):
    @describe_write()
    def post(self, request: Request, pk: UUID) -> HttpResponse:
        return perform_write(request, services.reset_invite, plan_id=pk)


class InviteView(APIView):
    throttle_scope = "invite_lookup"

    @extend_schema(responses=InvitePreviewSerializer)
    def get(self, request: Request, code: str) -> Response:
        preview = get_invite_preview(code, viewer_id=get_request_user(request).id)
        return Response(InvitePreviewSerializer(preview, context={"request": request}).data)


class JoinView(APIView):
    throttle_scope = "invite_lookup"

    @describe_write()
    def post(self, request: Request, code: str) -> HttpResponse:
        return perform_write(request, services.join_plan, code=code)
