import os

import socketio
from asgiref.typing import ASGIReceiveCallable, ASGISendCallable, Scope
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

django_application = get_asgi_application()

# These modules use models and settings, which `get_asgi_application` has to load first.
from seenthere.core.body_limit import BodyLimitMiddleware  # noqa: E402
from seenthere.plans.events import socket_server  # noqa: E402
from seenthere.plans.sockets import register_socket_handlers  # noqa: E402

register_socket_handlers()

http_application = BodyLimitMiddleware(django_application)
socket_application = socketio.ASGIApp(socket_server, socketio_path=None)


async def application(scope: Scope, receive: ASGIReceiveCallable, send: ASGISendCallable) -> None:
    """Route by protocol: Django handles only HTTP, and Socket.IO uses only websockets."""
    handler = http_application if scope["type"] == "http" else socket_application
    await handler(scope, receive, send)
