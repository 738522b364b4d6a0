from rest_framework.test import APIClient

from seenthere.accounts.tokens import issue_token


def create_client(user):
    """Return an API client that sends the bearer token of a new session of `user`."""
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {issue_token(user)}")
    return client
