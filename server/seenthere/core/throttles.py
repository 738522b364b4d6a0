"""Rate limits. Counters are PostgreSQL rows, so they are atomic and independent of Redis."""

from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network
from math import ceil
from typing import TYPE_CHECKING

from django.conf import settings
from django.db import transaction
from django.http import HttpRequest
from django.utils import timezone
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from seenthere.core.errors import RateLimitError
from seenthere.core.models import RequestCounter

if TYPE_CHECKING:
    from rest_framework.views import APIView

WINDOWS = {"minute": timedelta(minutes=1), "hour": timedelta(hours=1)}


def get_client_address(request: HttpRequest) -> str:
    """Return the address to count. For IPv6 it is the /64 network, which one client can own."""
    address: str = request.META.get("REMOTE_ADDR", "")
    try:
        ipv6_address = IPv6Address(address)
    except ValueError:
        return address
    return str(ipv6_address.ipv4_mapped or IPv6Network((ipv6_address, 64), strict=False))


@transaction.atomic
def enforce_rate_limit(*, scope: str, client: str) -> None:
    """Count one request, or raise `RateLimitError` if `client` used up `RATE_LIMITS[scope]`."""
    limit, window_name = settings.RATE_LIMITS[scope].split("/")
    now = timezone.now()
    counter, _ = RequestCounter.objects.select_for_update().get_or_create(
        key=f"{scope}:{client}", defaults={"expires_at": now}
    )
    if counter.expires_at <= now:
        counter.request_count = 0
        counter.expires_at = now + WINDOWS[window_name]
    if counter.request_count >= int(limit):
        raise RateLimitError(retry_after_seconds=ceil((counter.expires_at - now).total_seconds()))
    counter.request_count += 1
    counter.save()


class ScopedThrottle(BaseThrottle):
    """Limits a view that sets `throttle_scope`, per user or else per client address."""

    def allow_request(self, request: Request, view: "APIView") -> bool:
        if scope := getattr(view, "throttle_scope", None):
            client = request.user.pk or get_client_address(request)
            enforce_rate_limit(scope=scope, client=str(client))
        return True
