"""A minimal Socket.IO client (protocol version 5 over a WebSocket)."""

import json
from contextlib import contextmanager

from websockets.sync.client import connect

from tests.deployment.processes import WAIT_TIMEOUT_SECONDS

CONNECT_PACKET = "40"
CONNECT_ERROR_PACKET = "44"
REVISION_CHANGED_PACKET = '42["revision_changed"]'


class Socket:
    def __init__(self, connection, auth):
        self._connection = connection
        self.receive_packet()  # The Engine.IO handshake.
        connection.send(CONNECT_PACKET + json.dumps(auth))
        self.reply_type = self.receive_packet()[:2]

    def receive_packet(self):
        return self._connection.recv(WAIT_TIMEOUT_SECONDS)

    def has_pending_packet(self):
        """The server's pong arrives after every packet that it has already sent."""
        assert self._connection.ping().wait(WAIT_TIMEOUT_SECONDS)
        try:
            self._connection.recv(timeout=0)
        except TimeoutError:
            return False
        return True


@contextmanager
def open_socket(api, auth):
    url = f"ws://127.0.0.1:{api.client.base_url.port}/socket.io/?EIO=4&transport=websocket"
    with connect(url, proxy=None) as connection:
        yield Socket(connection, auth)


def open_subscription(api, account, production):
    return open_socket(api, {"token": account.token, "productionId": production.id})
