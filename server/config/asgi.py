import os

import socketio
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

django_application = get_asgi_application()

# These modules use models and settings, which `get_asgi_application` has to load first.
from seenthere.core.body_limit import BodyLimitMiddleware  # noqa: E402
from seenthere.plans.events import socket_server  # noqa: E402
from seenthere.plans.sockets import register_socket_handlers  # noqa: E402

register_socket_handlers()

application = socketio.ASGIApp(socket_server, BodyLimitMiddleware(django_application))
