import gc
import os
from importlib import import_module

import socketio
from a2wsgi import WSGIMiddleware
from asgiref.typing import ASGIReceiveCallable, ASGISendCallable, Scope
from django.conf import settings
from django.core.asgi import get_asgi_application
from django.core.wsgi import get_wsgi_application
from servestatic import ServeStatic

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

django_application = get_asgi_application()

# These modules use models and settings, which `get_asgi_application` has to load first.
from seenthere.core.body_limit import BodyLimitMiddleware  # noqa: E402
from seenthere.plans.events import socket_server  # noqa: E402
from seenthere.plans.sockets import register_socket_handlers  # noqa: E402

READ_THREAD_COUNT = 40
HASHED_FILE_PATTERN = r"\.[0-9a-f]{12}\."

register_socket_handlers()

socket_application = socketio.ASGIApp(socket_server, socketio_path=None)
write_application = BodyLimitMiddleware(django_application)
read_application = WSGIMiddleware(
    ServeStatic(
        get_wsgi_application(),
        root=settings.STATIC_ROOT,
        prefix=settings.STATIC_URL,
        immutable_file_test=HASHED_FILE_PATTERN,
    ),
    workers=READ_THREAD_COUNT,
)

# A full garbage collection pauses every request, so exempt the loaded code from it.
import_module(settings.ROOT_URLCONF)
gc.freeze()


async def application(scope: Scope, receive: ASGIReceiveCallable, send: ASGISendCallable) -> None:
    """Route websockets to Socket.IO, and HTTP to the same Django project through two handlers.

    Writes need Django's ASGI handler, because they emit events on this event loop. That handler
    starts a thread per request and switches to it repeatedly, so reads use the cheaper WSGI one.
    """
    if scope["type"] != "http":
        await socket_application(scope, receive, send)
    elif scope["method"] in ("GET", "HEAD"):
        # a2wsgi declares its own copies of the ASGI types.
        await read_application(scope, receive, send)  # type: ignore[arg-type]
    else:
        await write_application(scope, receive, send)
