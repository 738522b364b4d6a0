"""The association files that let iOS and Android open invite links in the app."""

from django.conf import settings
from django.http import HttpRequest, JsonResponse
from django.views.decorators.http import require_safe


@require_safe
def get_apple_association(request: HttpRequest) -> JsonResponse:
    app_ids = [f"{settings.APPLE_TEAM_ID}.{settings.APP_ID}"] if settings.APPLE_TEAM_ID else []
    details = {"appIDs": app_ids, "components": [{"/": "/join/*"}]}
    return JsonResponse({"applinks": {"details": [details]}})


@require_safe
def get_android_association(request: HttpRequest) -> JsonResponse:
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": settings.APP_ID,
            "sha256_cert_fingerprints": settings.ANDROID_CERT_FINGERPRINTS,
        },
    }
    return JsonResponse([statement], safe=False)
