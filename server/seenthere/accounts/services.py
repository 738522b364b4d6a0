import secrets
from datetime import timedelta
from typing import Any
from uuid import UUID

import structlog
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from seenthere.accounts import errors
from seenthere.accounts.models import (
    CODE_LENGTH,
    CODE_LIFETIME_MINUTES,
    SessionToken,
    SignInCode,
    User,
)
from seenthere.accounts.signals import session_ended
from seenthere.accounts.tasks import send_sign_in_code
from seenthere.accounts.tokens import issue_token
from seenthere.core.database import release_connection
from seenthere.core.errors import NotFoundError
from seenthere.core.throttles import enforce_rate_limit

logger = structlog.get_logger(__name__)

# Shorter than the app's request timeout, so that the app can show the cause.
MAIL_TIMEOUT_SECONDS = 7


def request_sign_in_code(*, email: str) -> None:
    """Replace the code of `email`, and return once the mail server has accepted the new one."""
    enforce_rate_limit(scope="request_code_per_email", client=email)
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    SignInCode.objects.update_or_create(
        email=email,
        defaults={
            "digest": _hash_code(email, code),
            "failure_count": 0,
            "expires_at": timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        },
    )
    release_connection()
    # `argsrepr` is what the worker logs in place of the arguments.
    options: dict[str, Any] = {"argsrepr": "[redacted]", "expires": MAIL_TIMEOUT_SECONDS}
    try:
        result = send_sign_in_code.apply_async((email, code), **options)
        # Celery's subtask check reads a process-wide flag, which concurrent eager tasks leave set.
        result.get(timeout=MAIL_TIMEOUT_SECONDS, disable_sync_subtasks=False)
    # The errors of the broker, the result backend and SMTP have no narrower base class.
    except Exception as error:
        logger.exception("sign_in_code_not_sent")
        raise errors.MailUnavailableError from error


def sign_in(*, email: str, code: str) -> tuple[User, str]:
    """Consume `code` and return the user of `email`, created if new, with a new bearer token."""
    with transaction.atomic():
        stored_code = SignInCode.objects.select_for_update().filter(email=email).first()
        if stored_code is None or stored_code.expires_at <= timezone.now():
            raise errors.CodeExpiredError
        if stored_code.is_locked:
            raise errors.CodeLockedError
        if constant_time_compare(stored_code.digest, _hash_code(email, code)):
            stored_code.delete()
            user = User.objects.filter(email=email).first() or User.objects.create_user(email)
            return user, issue_token(user)
        stored_code.failure_count += 1
        stored_code.save()
    # Raised after the commit, so that the failure stays counted.
    raise errors.CodeLockedError if stored_code.is_locked else errors.CodeIncorrectError


@transaction.atomic
def sign_out(*, session: SessionToken) -> None:
    session.delete()
    session_ended.send(sender=SessionToken, user=session.user)


@transaction.atomic
def rename_user(*, user: User, display_name: str) -> None:
    lock_user(user.id)
    user.display_name = display_name
    user.save(update_fields=["display_name"])


@transaction.atomic
def delete_account(*, user: User) -> None:
    lock_user(user.id).delete()


def lock_user(user_id: UUID) -> User:
    """Lock the user's row. To avoid deadlocks, lock a user before any plan."""
    user = User.objects.select_for_update(no_key=True).filter(id=user_id).first()
    if user is None:
        raise NotFoundError
    return user


def _hash_code(email: str, code: str) -> str:
    """Key the digest with `SECRET_KEY`, because six digits are trivial to enumerate."""
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()
