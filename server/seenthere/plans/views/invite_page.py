"""The page that an invite link shows when the phone does not hand the link to the app."""

from datetime import date
from math import ceil

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.template.defaultfilters import pluralize
from django.templatetags.static import static
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe

from seenthere.core.errors import RateLimitError
from seenthere.core.throttles import enforce_rate_limit, get_client_address
from seenthere.plans.errors import InviteExpiredError
from seenthere.plans.selectors import InvitePreview, get_invite_preview


@require_safe
@never_cache
def show_invite_page(request: HttpRequest, code: str) -> HttpResponse:
    context: dict[str, object] = {
        "cover_url": request.build_absolute_uri(static("plans/invite-cover.jpg"))
    }
    try:
        enforce_rate_limit(scope="invite_page", client=get_client_address(request))
        invite = get_invite_preview(code)
    except RateLimitError as error:
        context["wait_minutes"] = ceil(error.retry_after_seconds / 60)
        return render(request, "plans/invite_throttled.html", context, status=429)
    except InviteExpiredError:
        return render(request, "plans/invite_expired.html", context, status=410)

    code = code.upper()
    context |= {
        "invite": invite,
        "inviter_name": invite.owner_name or "A friend",
        "summary": _format_summary(invite),
        "code": code,
        "page_url": f"{settings.PUBLIC_URL}/join/{code}",
        "app_url": _build_app_url(code, request.headers.get("User-Agent", "")),
    }
    if invite.cover_url:
        context["cover_url"] = request.build_absolute_uri(invite.cover_url)
    return render(request, "plans/invite.html", context)


def _build_app_url(code: str, user_agent: str) -> str:
    # The browsers inside Android chat apps open another app only through an intent URL.
    if "Android" in user_agent:
        intent = f"Intent;scheme={settings.APP_SCHEME};package={settings.APP_ID};end"
        return f"intent://join/{code}#{intent}"
    return f"{settings.APP_SCHEME}://join/{code}"


def _format_summary(invite: InvitePreview) -> str:
    parts = [
        _format_dates(invite.start_date, invite.end_date),
        f"{invite.item_count} place{pluralize(invite.item_count)}",
        f"{invite.member_count} member{pluralize(invite.member_count)}",
    ]
    return " · ".join(part for part in parts if part)


def _format_dates(start: date | None, end: date | None) -> str:
    if start is None:
        return f"Until {end:%b} {end.day}" if end else ""
    if end is None:
        return f"From {start:%b} {start.day}"
    if start == end:
        return f"{start:%b} {start.day}"
    if (start.year, start.month) == (end.year, end.month):
        return f"{start:%b} {start.day} – {end.day}"
    return f"{start:%b} {start.day} – {end:%b} {end.day}"
