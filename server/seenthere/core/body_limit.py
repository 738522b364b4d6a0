from asgiref.typing import (
    ASGI3Application,
    ASGIReceiveCallable,
    ASGIReceiveEvent,
    ASGISendCallable,
    Scope,
)

from seenthere.core.error_responses import build_error_response

MAX_API_BODY_BYTES = 256 * 1024
MAX_CONSOLE_BODY_BYTES = 50 * 1024 * 1024


class BodyTooLargeError(Exception):
    pass


class BodyLimitMiddleware:
    """Refuses an oversized body as it arrives. Django stores all of it before any check."""

    def __init__(self, application: ASGI3Application) -> None:
        self.application = application

    async def __call__(
        self, scope: Scope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        if scope["type"] != "http":
            await self.application(scope, receive, send)
            return
        is_console = scope["path"].startswith("/admin/")
        max_bytes = MAX_CONSOLE_BODY_BYTES if is_console else MAX_API_BODY_BYTES
        declared_bytes = int(dict(scope["headers"]).get(b"content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> ASGIReceiveEvent:
            nonlocal received_bytes
            if declared_bytes > max_bytes:
                raise BodyTooLargeError
            event = await receive()
            if event["type"] == "http.request":
                received_bytes += len(event["body"])
            if received_bytes > max_bytes:
                raise BodyTooLargeError
            return event

        try:
            await self.application(scope, receive_within_limit, send)
        except BodyTooLargeError:
            await _send_refusal(send, max_bytes)


async def _send_refusal(send: ASGISendCallable, max_bytes: int) -> None:
    response = build_error_response("too_large", f"The body exceeds {max_bytes} bytes.")
    await send(
        {
            "type": "http.response.start",
            "status": response.status_code,
            "headers": [(b"content-type", b"application/json")],
            "trailers": False,
        }
    )
    await send({"type": "http.response.body", "body": response.content, "more_body": False})
