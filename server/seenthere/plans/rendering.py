"""Renders plans to JSON. A `PlanVersion` identifies the content, so bodies never go stale."""

from uuid import UUID

from django.core.cache import caches
from django.db import transaction
from django.http import HttpResponse
from django.utils.http import parse_etags
from rest_framework.request import Request

from seenthere.accounts.authentication import get_request_user
from seenthere.core.renderers import CamelCaseJSONRenderer
from seenthere.plans.models import Plan
from seenthere.plans.selectors import PlanVersion, get_plan_version, prefetch_plan_content
from seenthere.plans.serializers.responses import PlanSerializer
from seenthere.plans.services import lock_plan


def render_current_plan(request: Request, plan_id: UUID, *, status: int = 200) -> HttpResponse:
    """Respond with the plan's latest revision, or 304 to a GET that already has it."""
    user = get_request_user(request)
    version = get_plan_version(user_id=user.id, plan_id=plan_id)
    if request.method == "GET" and _has_revision(request, version.revision):
        return _build_response(b"", version.revision, status=304)
    if body := caches["rendered_plans"].get(_get_cache_key(request, version)):
        return _build_response(body, version.revision, status=status)
    # Every member refetches after an event. The lock makes all but the first find a cached body.
    with transaction.atomic():
        return render_plan(request, lock_plan(user=user, plan_id=plan_id), status=status)


def render_plan(request: Request, plan: Plan, *, status: int = 200) -> HttpResponse:
    """Respond with a committed revision of `plan`, which is either locked or prefetched."""
    cache_key = _get_cache_key(request, PlanVersion(plan.id, plan.created_at, plan.revision))
    body = caches["rendered_plans"].get(cache_key)
    if body is None:
        prefetch_plan_content(plan)
        body = CamelCaseJSONRenderer().render(
            PlanSerializer(plan, context={"request": request}).data
        )
        caches["rendered_plans"].set(cache_key, body)
    return _build_response(body, plan.revision, status=status)


def _has_revision(request: Request, revision: int) -> bool:
    etags = parse_etags(request.headers.get("If-None-Match", ""))
    return f'"{revision}"' in (etag.removeprefix("W/") for etag in etags)


def _get_cache_key(request: Request, version: PlanVersion) -> str:
    # Thumbnail URLs are absolute, so the body depends on the request's origin.
    origin = request.build_absolute_uri("/")
    return f"{origin}{version.plan_id}/{version.created_at.timestamp()}/{version.revision}"


def _build_response(body: bytes, revision: int, *, status: int) -> HttpResponse:
    # The app stores plans per account; an HTTP cache would keep them after sign-out.
    headers = {"ETag": f'W/"{revision}"', "Cache-Control": "no-store"}
    return HttpResponse(body, content_type="application/json", status=status, headers=headers)
