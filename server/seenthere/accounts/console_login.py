from math import ceil

from django.contrib import admin, messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect

from seenthere.core.errors import RateLimitError
from seenthere.core.throttles import enforce_rate_limit, get_client_address


def log_in_to_console(request: HttpRequest) -> HttpResponse:
    """The admin's login view, with password attempts limited per client address."""
    if request.method not in {"GET", "HEAD"}:
        try:
            enforce_rate_limit(scope="console_login", client=get_client_address(request))
        except RateLimitError as error:
            wait_minutes = ceil(error.retry_after_seconds / 60)
            messages.error(request, f"Too many attempts. Try again in {wait_minutes} min.")
            return redirect(request.get_full_path())
    return admin.site.login(request)
