import mimetypes

from django.core.cache import cache
from django.core.files.storage import default_storage
from django.db import DatabaseError, connection
from django.http import Http404, HttpRequest, HttpResponse, JsonResponse
from django.views.decorators.cache import cache_control, never_cache
from django.views.decorators.http import require_safe
from redis import RedisError

MEDIA_MAX_AGE_SECONDS = 30 * 24 * 60 * 60


def _is_postgresql_available() -> bool:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except DatabaseError:
        return False
    return True


def _is_redis_available() -> bool:
    try:
        cache.get("health")
    except RedisError:
        return False
    return True


@require_safe
@never_cache
def check_health(request: HttpRequest) -> JsonResponse:
    checks = {"postgresql": _is_postgresql_available(), "redis": _is_redis_available()}
    return JsonResponse(checks, status=200 if all(checks.values()) else 503)


@require_safe
@cache_control(public=True, max_age=MEDIA_MAX_AGE_SECONDS)
def serve_media(request: HttpRequest, name: str) -> HttpResponse:
    try:
        with default_storage.open(name) as file:
            content = file.read()
    except (OSError, ValueError) as error:
        raise Http404 from error
    content_type, _ = mimetypes.guess_type(name, strict=False)
    return HttpResponse(
        content,
        content_type=content_type or "application/octet-stream",
        # Uploads share an origin with the editor console, so they must not run scripts.
        headers={"Content-Security-Policy": "sandbox"},
    )
