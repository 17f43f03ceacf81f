import json
from contextlib import contextmanager
from ipaddress import IPv4Network

import httpx
from websockets.sync.client import connect

from testing.factories import PASSWORD
from testing.processes import HOST
from testing.records import create_id

TIMEOUT_SECONDS = 30

# Values for X-Forwarded-For, from the range that RFC 2544 reserves for tests.
client_addresses = IPv4Network("198.18.0.0/15").hosts()


class RemoteDevice:
    """A client of a Daphne process. It sends the headers that the reverse proxy would add."""

    def __init__(self, server, session=None):
        self.port = server.port
        self.cursor = None
        self.client = httpx.Client(
            base_url=f"http://{HOST}:{server.port}",
            headers={"X-Forwarded-Proto": "https", "X-Forwarded-For": str(next(client_addresses))},
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
        )
        if session:
            self.set_session(session)

    def set_session(self, session):
        self.session = session
        self.client.headers["Authorization"] = f"Bearer {session['accessToken']}"

    def sign_up(self):
        self.email = f"{create_id()}@example.com"
        credentials = {"email": self.email, "password": PASSWORD}
        response = self.client.post("/auth/signup", json=credentials)
        self.set_session(response.raise_for_status().json())
        return self

    def push(self, *changes):
        response = self.client.post("/sync/push", json={"changes": changes})
        return response.raise_for_status().json()["results"]

    def pull(self, since=None):
        response = self.client.get("/sync/pull", params={"since": since} if since else {})
        return response.raise_for_status().json()

    def pull_pages(self):
        """Yield the pages that this device has not pulled yet."""
        has_more = True
        while has_more:
            page = self.pull(self.cursor)
            self.cursor, has_more = page["pulledAt"], page["hasMore"]
            yield page

    @contextmanager
    def open_socket(self):
        with connect(f"ws://{HOST}:{self.port}/sync/socket", proxy=None, max_queue=None) as socket:
            message = {"type": "authenticate", "accessToken": self.session["accessToken"]}
            socket.send(json.dumps(message))
            assert receive_message(socket) == {"type": "ready"}
            yield socket


def receive_message(socket):
    return json.loads(socket.recv(timeout=TIMEOUT_SECONDS))
