"""Handlers for the messages that Socket.IO clients send."""

from collections.abc import Callable
from typing import Any, TypeVar
from uuid import UUID

import socketio
from asgiref.sync import sync_to_async
from django.db import OperationalError

from seenthere.accounts.models import SessionToken
from seenthere.accounts.tokens import find_session
from seenthere.core.database import release_connection
from seenthere.core.errors import NotFoundError
from seenthere.plans.events import get_room_name, socket_server
from seenthere.plans.selectors import get_plan_version

Result = TypeVar("Result")


async def handle_connect(socket_id: str, _environ: dict[str, Any], auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    session = await _run_query(socket_id, find_session, token) if isinstance(token, str) else None
    if session is None:
        raise socketio.exceptions.ConnectionRefusedError("not_authenticated")
    await socket_server.save_session(socket_id, {"session_id": session.id})


async def handle_join(socket_id: str, *arguments: object) -> dict[str, Any]:
    plan_id = _parse_plan_id(arguments)
    if plan_id is None:
        return {"ok": False, "code": "invalid"}
    session_id = (await socket_server.get_session(socket_id))["session_id"]
    reply = await _run_query(socket_id, _check_access, session_id, plan_id)
    if reply["ok"]:
        await socket_server.enter_room(socket_id, get_room_name(plan_id))
        # A removal or an edit that committed since the first check sent this socket no event.
        reply = await _run_query(socket_id, _check_access, session_id, plan_id)
    if not reply["ok"]:
        await socket_server.leave_room(socket_id, get_room_name(plan_id))
    return reply


async def handle_leave(socket_id: str, *arguments: object) -> dict[str, Any]:
    plan_id = _parse_plan_id(arguments)
    if plan_id is None:
        return {"ok": False, "code": "invalid"}
    await socket_server.leave_room(socket_id, get_room_name(plan_id))
    return {"ok": True}


async def handle_unknown_event(*_arguments: object) -> dict[str, Any]:
    return {"ok": False, "code": "invalid"}


def register_socket_handlers() -> None:
    socket_server.on("connect", handle_connect)
    socket_server.on("plan:join", handle_join)
    socket_server.on("plan:leave", handle_leave)
    socket_server.on("*", handle_unknown_event)


def _parse_plan_id(arguments: tuple[object, ...]) -> UUID | None:
    match arguments:
        case ({"planId": str(plan_id)},):
            try:
                return UUID(plan_id)
            except ValueError:
                return None
    return None


def _check_access(session_id: UUID, plan_id: UUID) -> dict[str, Any]:
    session = SessionToken.objects.filter(id=session_id, user__is_active=True).first()
    if session is None:
        return {"ok": False, "code": "not_authenticated"}
    try:
        version = get_plan_version(user_id=session.user_id, plan_id=plan_id)
    except NotFoundError as error:
        return {"ok": False, "code": error.code}
    return {"ok": True, "revision": version.revision}


async def _run_query(socket_id: str, query: Callable[..., Result], *arguments: object) -> Result:
    def run_and_release() -> Result:
        try:
            return query(*arguments)
        finally:
            # Django releases connections at the end of HTTP requests only.
            release_connection()

    try:
        return await sync_to_async(run_and_release)()
    except OperationalError:
        # Clients reconnect with backoff after a closed transport, but never after a refusal.
        if transport_id := socket_server.manager.eio_sid_from_sid(socket_id, "/"):
            await socket_server.eio.disconnect(transport_id)
        raise
