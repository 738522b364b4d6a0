from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from seenthere.core.error_responses import build_error_response

Scope = dict[str, Any]
Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
Application = Callable[[Scope, Receive, Send], Awaitable[None]]

MAX_API_BODY_BYTES = 256 * 1024
MAX_CONSOLE_BODY_BYTES = 50 * 1024 * 1024


class BodyTooLargeError(Exception):
    pass


class BodyLimitMiddleware:
    """Refuses an oversized body as it arrives. Django stores all of it before any check."""

    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_console = scope["path"].startswith("/admin/")
        max_bytes = MAX_CONSOLE_BODY_BYTES if is_console else MAX_API_BODY_BYTES
        declared_bytes = int(dict(scope["headers"]).get(b"content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if declared_bytes > max_bytes:
                raise BodyTooLargeError
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise BodyTooLargeError
            return message

        try:
            await self.application(scope, receive_within_limit, send)
        except BodyTooLargeError:
            response = build_error_response("too_large", f"The body exceeds {max_bytes} bytes.")
            headers = [(b"content-type", b"application/json")]
            await send(
                {"type": "http.response.start", "status": response.status_code, "headers": headers}
            )
            await send({"type": "http.response.body", "body": response.content})
