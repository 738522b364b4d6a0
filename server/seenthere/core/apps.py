from typing import Any

import structlog
from django.apps import AppConfig
from django.http import HttpResponse
from django_structlog import signals


def add_request_id_header(response: HttpResponse, **_kwargs: Any) -> None:
    response["X-Request-ID"] = structlog.contextvars.get_contextvars()["request_id"]


class CoreConfig(AppConfig):
    name = "seenthere.core"

    def ready(self) -> None:
        signals.bind_extra_request_finished_metadata.connect(add_request_id_header)
        signals.update_failure_response.connect(add_request_id_header)
