import json
import time

from websockets import ConnectionClosed

from tests.stack.service import TIMEOUT_SECONDS

# The prefixes of Engine.IO and Socket.IO packets.
CLOSE = "1"
PING = "2"
PONG = "3"
CONNECT = "40"
EVENT = "42"
ACKNOWLEDGEMENT = "43"


class SocketClient:
    """A blocking Socket.IO client that reads packets in order and can send malformed ones."""

    def __init__(self, websocket):
        self.websocket = websocket
        self._unread_events = []
        self._receive_packet()

    def connect(self, auth):
        """Return `{sid}` if the server accepts `auth`, and `{message}` if it refuses."""
        self.websocket.send(CONNECT + json.dumps(auth))
        return json.loads(self._receive_packet()[len(CONNECT) :])

    def call(self, event, *arguments):
        """Emit `event` and return its acknowledgement."""
        self.websocket.send(f"{EVENT}1{json.dumps([event, *arguments])}")
        while (packet := self._receive_packet()).startswith(EVENT):
            self._unread_events.append(packet)
        return json.loads(packet.removeprefix(f"{ACKNOWLEDGEMENT}1"))[0]

    def join_plan(self, plan):
        return self.call("plan:join", {"planId": plan["id"]})

    def receive_event(self):
        """Wait for the next event, and return its name and payload."""
        packet = self._unread_events.pop(0) if self._unread_events else self._receive_packet()
        return tuple(json.loads(packet.removeprefix(EVENT)))

    def drain_event_names(self):
        """Return the names of the events sent so far, using a round trip as the barrier."""
        self.call("plan:leave")
        return [self.receive_event()[0] for _ in range(len(self._unread_events))]

    def _receive_packet(self):
        deadline = time.monotonic() + TIMEOUT_SECONDS
        while (packet := self.websocket.recv(deadline - time.monotonic())) == PING:
            self.websocket.send(PONG)
        if packet == CLOSE:
            raise ConnectionClosed(None, None)
        return packet
