import re
from typing import Any

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

# Invite codes, and the position that the app sends with an address search.
PRIVATE_URL_PART = re.compile(r"(/join/|/invites/|[?&]lat=|[?&]lng=)[^/&\s]+")


def redact_urls(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    return {
        key: PRIVATE_URL_PART.sub(r"\1[redacted]", value) if isinstance(value, str) else value
        for key, value in event.items()
    }


def configure_logging(*, as_json: bool) -> dict[str, Any]:
    """Configure structlog and return a `LOGGING` setting that formats all records through it."""
    context_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.stdlib.add_logger_name,
        structlog.stdlib.add_log_level,
    ]
    structlog.configure(
        processors=[
            structlog.stdlib.filter_by_level,
            *context_processors,
            structlog.stdlib.ProcessorFormatter.wrap_for_formatter,
        ],
        logger_factory=structlog.stdlib.LoggerFactory(),
        cache_logger_on_first_use=True,
    )
    renderer = (
        structlog.processors.JSONRenderer()
        if as_json
        else structlog.dev.ConsoleRenderer(
            colors=False, exception_formatter=structlog.dev.plain_traceback
        )
    )
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {
            "structlog": {
                "()": structlog.stdlib.ProcessorFormatter,
                "foreign_pre_chain": context_processors,
                "processors": [
                    structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                    structlog.processors.format_exc_info,
                    redact_urls,
                    renderer,
                ],
            },
        },
        "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "structlog"}},
        "root": {"handlers": ["console"], "level": "INFO"},
        "loggers": {
            "django": {"handlers": []},
            # django-structlog already logs one line per request.
            "django.request": {"level": "ERROR"},
            "uvicorn.access": {"handlers": [], "propagate": False},
            "uvicorn": {"handlers": [], "propagate": True},
            # At INFO they log every packet, and so tokens. Without a level they add a handler.
            "engineio.server": {"level": "ERROR"},
            "socketio.server": {"level": "ERROR"},
        },
    }
