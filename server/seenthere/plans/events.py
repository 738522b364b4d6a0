"""The Socket.IO server, and the events that plan writes publish through it."""

import asyncio
from collections.abc import AsyncIterator, Iterable
from enum import StrEnum
from typing import Any
from uuid import UUID

import socketio
from asgiref.sync import async_to_sync
from django.conf import settings
from django.db import transaction
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import ConstantBackoff

from seenthere.plans.models import Plan

EMIT_TIMEOUT_SECONDS = 1
MAX_MESSAGE_BYTES = 4096


class PlanEvent(StrEnum):
    ITEM_ADDED = "item:added"
    ITEM_UPDATED = "item:updated"
    ITEM_REMOVED = "item:removed"
    ITEMS_REORDERED = "items:reordered"
    MEMBER_CHANGED = "member:changed"
    PLAN_UPDATED = "plan:updated"
    PLAN_DELETED = "plan:deleted"


ROOM_CLOSING_EVENTS = {PlanEvent.MEMBER_CHANGED, PlanEvent.PLAN_DELETED}


class LocalManager(socketio.AsyncManager):  # type: ignore[misc]
    """Delivers events to this process's sockets, and empties the room on a room-closing event.

    Closing as part of the delivery means that a client's rejoin cannot precede the close, as it
    could if `close_room` were a second message through Redis.
    """

    async def emit(self, event: str, data: Any, namespace: str, room: str, **kwargs: Any) -> None:
        socket_ids = [socket_id for socket_id, _ in self.get_participants(namespace, room)]
        if event in ROOM_CLOSING_EVENTS:
            await super().close_room(room, namespace)
        if socket_ids:
            await super().emit(event, data, namespace, room=socket_ids, **kwargs)


class RedisManager(socketio.AsyncRedisManager, LocalManager):  # type: ignore[misc]
    """Passes each event to the `LocalManager` of every server process."""

    async def _listen(self) -> AsyncIterator[bytes]:
        """Reconnect every second. The inherited backoff misses events for up to a minute."""
        retry = Retry(ConstantBackoff(1), retries=-1)
        client = Redis.from_url(self.redis_url, retry=retry, socket_keepalive=True)
        async with client, client.pubsub(ignore_subscribe_messages=True) as subscription:
            await subscription.subscribe(self.channel)
            async for message in subscription.listen():
                yield message["data"]


socket_server = socketio.AsyncServer(
    async_mode="asgi",
    client_manager=RedisManager(settings.REDIS_URL) if settings.REDIS_URL else LocalManager(),
    # Long polling would need sticky sessions.
    transports=["websocket"],
    # Sockets authenticate by token and never by cookie, so their origin is irrelevant.
    cors_allowed_origins="*",
    # Handles one client's messages in order, so that a leave cannot overtake a join.
    async_handlers=False,
    max_http_buffer_size=MAX_MESSAGE_BYTES,
)


def get_room_name(plan_id: UUID) -> str:
    return f"plan:{plan_id}"


def publish_on_commit(event: PlanEvent, plans: Iterable[Plan]) -> None:
    """Emit `event` to each plan's room after the commit. A failure is logged, never raised."""
    revisions = {plan.id: plan.revision for plan in plans}
    if revisions:
        transaction.on_commit(lambda: async_to_sync(_emit_events)(event, revisions), robust=True)


async def _emit_events(event: PlanEvent, revisions: dict[UUID, int]) -> None:
    for plan_id, revision in revisions.items():
        payload = {"planId": str(plan_id), "revision": revision}
        async with asyncio.timeout(EMIT_TIMEOUT_SECONDS):
            await socket_server.emit(event.value, payload, room=get_room_name(plan_id))
