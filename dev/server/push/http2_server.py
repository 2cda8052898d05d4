"""Serves the APNs stand-in as Apple does: over TLS and HTTP/2 only. uvicorn has no HTTP/2."""

import socketserver
import ssl
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from pathlib import Path
from typing import Any

import httpx
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from h2 import events
from h2.config import H2Configuration
from h2.connection import H2Connection

from dev.server.push.apns import handle_apns_request


class Http2Handler(socketserver.BaseRequestHandler):
    def setup(self) -> None:
        self.connection = H2Connection(H2Configuration(client_side=False, header_encoding="utf-8"))
        self.headers_by_stream: dict[int, dict[Any, Any]] = {}
        self.content_by_stream: dict[int, bytes] = {}

    def handle(self) -> None:
        self.connection.initiate_connection()
        while data := self.request.recv(65535):
            for event in self.connection.receive_data(data):
                self.handle_event(event)
            self.request.sendall(self.connection.data_to_send())

    def handle_event(self, event: events.Event) -> None:
        match event:
            case events.RequestReceived():
                self.headers_by_stream[event.stream_id] = dict(event.headers)
                self.content_by_stream[event.stream_id] = b""
            case events.DataReceived():
                self.content_by_stream[event.stream_id] += event.data
            case events.StreamEnded():
                self.send_response(event.stream_id)

    def send_response(self, stream_id: int) -> None:
        headers = self.headers_by_stream.pop(stream_id)
        method, path = headers.pop(":method"), headers.pop(":path")
        content = self.content_by_stream.pop(stream_id)
        response = handle_apns_request(
            httpx.Request(method, path, headers=headers, content=content)
        )
        status_header = (":status", str(response.status_code))
        self.connection.send_headers(stream_id, [status_header, *response.headers.items()])
        self.connection.send_data(stream_id, response.content, end_stream=True)


def write_certificate(path: Path) -> None:
    """Write a self-signed certificate for localhost, followed by its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=localhost")
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), x509.random_serial_number())
        .not_valid_before(datetime.now(UTC) - timedelta(hours=1))
        .not_valid_after(datetime.now(UTC) + timedelta(hours=1))
        .add_extension(x509.SubjectAlternativeName([x509.DNSName("localhost")]), critical=False)
        .sign(key, hashes.SHA256())
    )
    path.write_bytes(
        certificate.public_bytes(Encoding.PEM)
        + key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    )


@contextmanager
def serve_apns_over_http2(certificate_path: Path) -> Iterator[str]:
    """Yield the server's base URL. A client must trust the certificate at `certificate_path`."""
    write_certificate(certificate_path)
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path)
    context.set_alpn_protocols(["h2"])
    with socketserver.ThreadingTCPServer(("127.0.0.1", 0), Http2Handler) as server:
        server.daemon_threads = True
        server.socket = context.wrap_socket(server.socket, server_side=True)
        threading.Thread(target=server.serve_forever, daemon=True).start()
        try:
            yield f"https://localhost:{server.server_address[1]}"
        finally:
            server.shutdown()
