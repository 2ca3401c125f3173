"""Loopback servers that record requests and answer as APNs and FCM are documented to."""

import json
import threading
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import timedelta
from http.server import BaseHTTPRequestHandler
from socketserver import BaseRequestHandler, ThreadingTCPServer

from cryptography.hazmat.primitives import serialization
from h2.config import H2Configuration
from h2.connection import H2Connection
from h2.events import DataReceived, RequestReceived, StreamEnded

from hashmark.core.push import PushMessage
from tests.support.stand_ins import START_TIME

DEVICE_TOKEN = "0a1b2c3d4e5f"
PUSH_DATA = {"poolId": "pool-1", "week": 3, "kind": "finalReminder", "inviteCode": None}


def build_push_message(platform):
    return PushMessage(
        platform=platform,
        device_token=DEVICE_TOKEN,
        collapse_id="17",
        title="Office",
        body="Picks lock in 1 hour",
        data=PUSH_DATA,
        expires_at=START_TIME + timedelta(hours=1),
    )


def encode_private_key(private_key):
    return private_key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


@dataclass
class Request:
    path: str
    headers: dict
    body: bytes = b""


@dataclass
class Reply:
    status: int = 200
    json: dict | None = None
    headers: dict = field(default_factory=dict)

    @property
    def body(self):
        return b"" if self.json is None else json.dumps(self.json).encode()


class MockProvider(ThreadingTCPServer):
    """Answers with `replies` in order, then with 200."""

    daemon_threads = True

    def __init__(self, handler_class):
        super().__init__(("127.0.0.1", 0), handler_class)
        self.url = f"http://127.0.0.1:{self.server_address[1]}"
        self.requests = []
        self.replies = []
        self.connection_count = 0

    def answer_request(self, request):
        self.requests.append(request)
        return self.replies.pop(0) if self.replies else Reply()


class Http1Handler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = self.rfile.read(int(self.headers["content-length"]))
        reply = self.server.answer_request(Request(self.path, self.headers, body))
        self.send_response_only(reply.status)
        for name, value in reply.headers.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(reply.body)


class Http2Handler(BaseRequestHandler):
    def handle(self):
        self.server.connection_count += 1
        connection = H2Connection(H2Configuration(client_side=False, header_encoding="utf-8"))
        connection.initiate_connection()
        requests = {}
        while data := self.request.recv(65536):
            for event in connection.receive_data(data):
                if isinstance(event, RequestReceived):
                    headers = dict(event.headers)
                    requests[event.stream_id] = Request(headers[":path"], headers)
                elif isinstance(event, DataReceived):
                    requests[event.stream_id].body += event.data
                    connection.acknowledge_received_data(len(event.data), event.stream_id)
                elif isinstance(event, StreamEnded):
                    reply = self.server.answer_request(requests.pop(event.stream_id))
                    connection.send_headers(event.stream_id, [(":status", str(reply.status))])
                    connection.send_data(event.stream_id, reply.body, end_stream=True)
            self.request.sendall(connection.data_to_send())


@contextmanager
def run_mock_provider(handler_class):
    with MockProvider(handler_class) as provider:
        threading.Thread(target=provider.serve_forever, args=[0.01], daemon=True).start()
        try:
            yield provider
        finally:
            provider.shutdown()
