import hashlib
import secrets

from seenthere.accounts.models import SessionToken, User


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode(errors="replace")).hexdigest()


def issue_token(user: User) -> str:
    """Start a session for `user` and return its bearer token, of which only a digest is stored."""
    token = secrets.token_urlsafe(32)
    SessionToken.objects.create(user=user, digest=_hash_token(token))
    return token


def find_session(token: str) -> SessionToken | None:
    sessions = SessionToken.objects.select_related("user")
    return sessions.filter(digest=_hash_token(token), user__is_active=True).first()
