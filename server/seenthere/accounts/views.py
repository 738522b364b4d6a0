from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from seenthere.accounts import serializers, services
from seenthere.accounts.authentication import get_request_user
from seenthere.accounts.models import SessionToken
from seenthere.core.validation import validate_body


class RequestCodeView(APIView):
    authentication_classes = []
    permission_classes = []
    throttle_scope = "request_code"

    @extend_schema(request=serializers.SignInCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Email a sign-in code, which replaces any earlier one."""
        services.request_sign_in_code(**validate_body(request, serializers.SignInCodeSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)


class VerifyCodeView(APIView):
    authentication_classes = []
    permission_classes = []
    throttle_scope = "verify_code"

    @extend_schema(request=serializers.SignInSerializer, responses=serializers.SessionSerializer)
    def post(self, request: Request) -> Response:
        """Exchange a sign-in code for a bearer token. A new email gets a new account."""
        user, token = services.sign_in(**validate_body(request, serializers.SignInSerializer))
        return Response(serializers.SessionSerializer({"token": token, "user": user}).data)


class SignOutView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revoke the request's bearer token."""
        services.sign_out(session=cast(SessionToken, request.auth))
        return Response(status=status.HTTP_204_NO_CONTENT)


class CurrentUserView(APIView):
    @extend_schema(responses=serializers.UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(serializers.UserSerializer(get_request_user(request)).data)

    @extend_schema(request=serializers.UserUpdateSerializer, responses=serializers.UserSerializer)
    def patch(self, request: Request) -> Response:
        user = get_request_user(request)
        services.rename_user(user=user, **validate_body(request, serializers.UserUpdateSerializer))
        return Response(serializers.UserSerializer(user).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        """Delete the account with its bookmarks, slot results and owned plans."""
        services.delete_account(user=get_request_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
