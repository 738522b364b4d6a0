from typing import cast

from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from seenthere.accounts.models import SessionToken, User
from seenthere.accounts.tokens import find_session


class BearerAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, SessionToken]:
        session = find_session(key)
        if session is None:
            raise AuthenticationFailed("The bearer token is invalid or revoked.")
        return session.user, session


def get_request_user(request: Request) -> User:
    """Return the user of a request that has passed `IsAuthenticated`."""
    return cast(User, request.user)
