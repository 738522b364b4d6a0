"""Renders plans to JSON. A `PlanVersion` identifies the content, so bodies never go stale."""

import gzip
from threading import Lock
from typing import NamedTuple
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

# Every member refetches after an event. This lock makes all but the first find a cached body.
_render_lock = Lock()


class RenderedPlan(NamedTuple):
    revision: int
    gzipped_body: bytes


def render_current_plan(request: Request, plan_id: UUID, *, status: int = 200) -> HttpResponse:
    """Respond with the plan's latest revision, or 304 to a GET that already has it."""
    version = get_plan_version(user_id=get_request_user(request).id, plan_id=plan_id)
    if request.method == "GET" and _has_revision(request, version.revision):
        return HttpResponse(status=304, headers=_get_headers(version.revision))
    rendered = _find_cached(request, version)
    if rendered is None:
        with _render_lock:
            rendered = _find_cached(request, version) or _load_and_render(request, plan_id)
    return _build_response(request, rendered, status)


def render_plan(request: Request, plan: Plan, *, status: int = 200) -> HttpResponse:
    """Respond with a committed revision of `plan`, whose content is prefetched."""
    with _render_lock:
        rendered = _render_and_cache(request, plan)
    return _build_response(request, rendered, status)


def _find_cached(request: Request, version: PlanVersion) -> RenderedPlan | None:
    rendered: RenderedPlan | None = caches["rendered_plans"].get(_get_cache_key(request, version))
    return rendered


def _load_and_render(request: Request, plan_id: UUID) -> RenderedPlan:
    with transaction.atomic():
        plan = lock_plan(user=get_request_user(request), plan_id=plan_id)
        prefetch_plan_content(plan)
    return _render_and_cache(request, plan)


def _render_and_cache(request: Request, plan: Plan) -> RenderedPlan:
    body = CamelCaseJSONRenderer().render(PlanSerializer(plan, context={"request": request}).data)
    rendered = RenderedPlan(plan.revision, gzip.compress(body, compresslevel=6))
    version = PlanVersion(plan.id, plan.created_at, plan.revision)
    caches["rendered_plans"].set(_get_cache_key(request, version), rendered)
    return rendered


def _has_revision(request: Request, revision: int) -> bool:
    etags = parse_etags(request.headers.get("If-None-Match", ""))
    return f'"{revision}"' in (etag.removeprefix("W/") for etag in etags)


def _get_cache_key(request: Request, version: PlanVersion) -> str:
    # Thumbnail URLs are absolute, so the body depends on the request's origin.
    origin = request.build_absolute_uri("/")
    return f"{origin}{version.plan_id}/{version.created_at.timestamp()}/{version.revision}"


def _get_headers(revision: int) -> dict[str, str]:
    # The app stores plans per account; an HTTP cache would keep them after sign-out.
    return {"ETag": f'W/"{revision}"', "Cache-Control": "no-store"}


def _build_response(request: Request, rendered: RenderedPlan, status: int) -> HttpResponse:
    body, headers = rendered.gzipped_body, _get_headers(rendered.revision)
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers["Content-Encoding"] = "gzip"
    else:
        body = gzip.decompress(body)
    return HttpResponse(body, content_type="application/json", status=status, headers=headers)
