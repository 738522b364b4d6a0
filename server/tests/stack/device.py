from itertools import count

import requests
from websockets.sync.client import connect

from tests.stack.service import TIMEOUT_SECONDS
from tests.stack.socket_client import SocketClient

device_numbers = count(1)


class Device:
    """One traveller's phone, as a web process sees it through the proxy."""

    def __init__(self, deployment, web_name, exit_stack):
        number = next(device_numbers)
        self.deployment = deployment
        self.address = deployment.get_address(web_name)
        self.email = f"traveller{number}@example.com"
        self.headers = {"X-Forwarded-Proto": "https", "X-Forwarded-For": f"2001:db8:{number}::1"}
        self.exit_stack = exit_stack

    def send_request(self, method, path, body=None, *, headers=None, **options):
        return requests.request(
            method,
            f"http://{self.address}{path}",
            json=body,
            headers=self.headers | (headers or {}),
            timeout=TIMEOUT_SECONDS,
            allow_redirects=False,
            **options,
        )

    def call_api(self, method, path, body=None, **options):
        """Send a request that must succeed, and return its JSON body, if any."""
        response = self.send_request(method, path, body, **options)
        assert response.ok, response.text
        return response.json() if response.content else None

    def request_code(self):
        return self.send_request("POST", "/auth/request-code", {"email": self.email})

    def sign_in(self):
        self.request_code().raise_for_status()
        [self.code] = self.deployment.read_sign_in_codes(self.email)
        session = self.call_api("POST", "/auth/verify", {"email": self.email, "code": self.code})
        self.token, self.user_id = session["token"], session["user"]["id"]
        self.headers["Authorization"] = f"Bearer {self.token}"
        return self

    def create_place(self):
        return self.call_api("POST", "/places", {"name": "Pin", "lat": 33.5, "lng": 126.5})["id"]

    def add_item(self, plan):
        return self.call_api("POST", f"/plans/{plan['id']}/items", {"placeId": self.create_place()})

    def open_transport(self, web_name=None):
        address = self.deployment.get_address(web_name) if web_name else self.address
        url = f"ws://{address}/socket.io/?EIO=4&transport=websocket"
        return SocketClient(self.exit_stack.enter_context(connect(url, proxy=None)))

    def connect_socket(self, web_name=None):
        socket = self.open_transport(web_name)
        assert "sid" in socket.connect({"token": self.token})
        return socket

    def watch_plan(self, plan, web_name=None):
        socket = self.connect_socket(web_name)
        assert socket.join_plan(plan)["ok"]
        return socket
