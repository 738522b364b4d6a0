"""What all plan writes share: the `Idempotency-Key` header, and the plan as their response."""

from collections.abc import Callable
from typing import Any, TypeVar
from uuid import UUID

from django.db import transaction
from django.http import HttpResponse
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.serializers import Serializer

from seenthere.accounts.authentication import get_request_user
from seenthere.plans.models import MAX_IDEMPOTENCY_KEY_LENGTH, Plan
from seenthere.plans.rendering import render_current_plan, render_plan
from seenthere.plans.selectors import prefetch_plan_content
from seenthere.plans.serializers.responses import PlanSerializer
from seenthere.plans.services.idempotency import Replay, apply_once

Handler = TypeVar("Handler", bound=Callable[..., HttpResponse])

IDEMPOTENCY_KEY_PARAMETER = OpenApiParameter(
    "Idempotency-Key",
    {"type": "string", "maxLength": MAX_IDEMPOTENCY_KEY_LENGTH},
    OpenApiParameter.HEADER,
    description="A request that repeats a key changes nothing.",
)


def describe_write(
    request: type[Serializer[Any]] | None = None, responses: Any = PlanSerializer
) -> Callable[[Handler], Handler]:
    return extend_schema(
        parameters=[IDEMPOTENCY_KEY_PARAMETER], request=request, responses=responses
    )


def perform_write(
    request: Request, service: Callable[..., Plan | None], *, status: int = 200, **arguments: Any
) -> HttpResponse:
    """Call `service` as the request's user, and respond with the plan it returns, or 204."""
    user = get_request_user(request)
    key = request.headers.get(IDEMPOTENCY_KEY_PARAMETER.name, "")
    if len(key) > MAX_IDEMPOTENCY_KEY_LENGTH or not key.isprintable():
        message = f"Must be at most {MAX_IDEMPOTENCY_KEY_LENGTH} printable characters."
        raise ValidationError({IDEMPOTENCY_KEY_PARAMETER.name: message})

    with transaction.atomic():
        result = apply_once(lambda: service(user=user, **arguments), user=user, key=key)
        if isinstance(result, Plan):
            prefetch_plan_content(result)

    match result:
        case Plan():
            return render_plan(request, result, status=status)
        case Replay(plan_id=UUID() as plan_id):
            return render_current_plan(request, plan_id, status=status)
    return HttpResponse(status=204)
