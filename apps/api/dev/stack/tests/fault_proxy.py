"""A TCP proxy that injects faults in front of a fake HTTP or SMTP server."""

import select
import socket
from contextlib import contextmanager, suppress
from enum import StrEnum, auto
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread
from urllib.parse import urlsplit

from dev.stack.processes import LOOPBACK_HOST

BUFFER_BYTE_COUNT = 65536


class Fault(StrEnum):
    ERROR = auto()
    STALL = auto()
    MALFORMED_RESPONSE = auto()


RESPONSES_BY_SCHEME = {
    "http": {
        Fault.ERROR: b"HTTP/1.1 503 Service Unavailable\r\nContent-Length: 0\r\n\r\n",
        Fault.STALL: b"",
        Fault.MALFORMED_RESPONSE: b"HTTP/1.1 200 OK\r\nContent-Length: 14\r\n\r\ndata: <html>\xff\n",
    },
    "smtp": {
        Fault.ERROR: b"421 Service not available\r\n",
        Fault.STALL: b"",
        Fault.MALFORMED_RESPONSE: b"<html>\xff\r\n",
    },
}


class FaultProxyHandler(BaseRequestHandler):
    def handle(self):
        with suppress(ConnectionError):
            if fault := self.server.fault:
                self._send_fault(fault)
            else:
                self._relay_connection()

    def _send_fault(self, fault):
        self.server.faulted_connections.append(self.request)
        self.request.sendall(RESPONSES_BY_SCHEME[self.server.upstream_url.scheme][fault])
        while self.request.recv(BUFFER_BYTE_COUNT):
            pass

    def _relay_connection(self):
        with socket.create_connection((LOOPBACK_HOST, self.server.upstream_url.port)) as upstream:
            destinations = {self.request: upstream, upstream: self.request}
            while True:
                [source, *_], _, _ = select.select(list(destinations), [], [])
                if not (data := source.recv(BUFFER_BYTE_COUNT)):
                    return
                destinations[source].sendall(data)


class FaultProxy(ThreadingTCPServer):
    daemon_threads = True
    request_queue_size = 128

    def __init__(self, upstream_url):
        super().__init__((LOOPBACK_HOST, 0), FaultProxyHandler)
        self.upstream_url = urlsplit(upstream_url)
        self.url = self.upstream_url._replace(netloc=f"{LOOPBACK_HOST}:{self.server_address[1]}").geturl()
        self.fault = None
        self.faulted_connections = []

    def __enter__(self):
        Thread(target=self.serve_forever, daemon=True).start()
        return self

    def __exit__(self, *_exception_info):
        self.shutdown()
        self.server_close()

    @contextmanager
    def inject_fault(self, fault):
        """Apply `fault` to the connections that open during the block, and close them at its end."""
        self.fault, self.faulted_connections = fault, []
        try:
            yield
        finally:
            self.fault = None
            for connection in self.faulted_connections:
                with suppress(OSError):
                    connection.shutdown(socket.SHUT_RDWR)

    def has_failed_request(self):
        """Return whether a client has closed a faulted connection, after an error or its own timeout."""
        return any(connection.fileno() == -1 for connection in self.faulted_connections)
