"""Serves the fake Sefin over mutual TLS, on a free loopback port of the current process."""

import json
import ssl
from collections.abc import Callable
from functools import cache
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from ipaddress import IPv4Address
from threading import Thread

from cryptography import x509

from config.env import VAR_DIRECTORY
from dev.invoices.authority import get_authority_pem, issue_credentials
from dev.invoices.fake_sefin import FakeSefin, Reply, Request
from invoices.sefin import Endpoint

HOST = "127.0.0.1"

# Returning None closes the connection with no reply.
RequestHandler = Callable[[Request], Reply | None]


class SefinServer(ThreadingHTTPServer):
    def __init__(self, handler: RequestHandler) -> None:
        super().__init__((HOST, 0), ConnectionHandler)
        self.handler = handler
        context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH, cadata=get_authority_pem())
        context.verify_mode = ssl.CERT_REQUIRED
        issue_credentials(HOST, x509.IPAddress(IPv4Address(HOST))).load_into(context)
        self.socket = context.wrap_socket(self.socket, server_side=True)

    @property
    def url(self) -> str:
        return f"https://{HOST}:{self.server_port}"

    def start_thread(self) -> None:
        Thread(target=self.serve_forever, daemon=True).start()


class ConnectionHandler(BaseHTTPRequestHandler):
    protocol_version = "HTTP/1.1"
    disable_nagle_algorithm = True
    server: SefinServer

    def do_GET(self) -> None:
        self.answer_request({})

    def do_POST(self) -> None:
        self.answer_request(json.loads(self.rfile.read(int(self.headers["Content-Length"]))))

    def answer_request(self, body: dict[str, str]) -> None:
        _, environment, path = self.path.split("/", 2)
        certificate = x509.load_der_x509_certificate(self.connection.getpeercert(binary_form=True))
        reply = self.server.handler(
            Request(self.command, environment, f"/{path}", body, certificate)
        )
        if reply is None:
            self.close_connection = True
            return
        if isinstance(reply.body, str):
            content_type, content = "text/html", reply.body.encode()
        else:
            content_type, content = "application/json", json.dumps(reply.body).encode()
        self.send_response_only(reply.status)
        self.send_header("Content-Type", content_type)
        self.send_header("Content-Length", str(len(content)))
        self.end_headers()
        self.wfile.write(content)


@cache
def get_local_server() -> SefinServer:
    """Starts the process's server on first use."""
    server = SefinServer(FakeSefin(VAR_DIRECTORY / "sefin").handle_request)
    server.start_thread()
    return server


def get_local_endpoint(environment: str) -> Endpoint:
    return Endpoint(f"{get_local_server().url}/{environment}", get_authority_pem())
