import logging
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

logger = logging.getLogger(__name__)

SHUTDOWN_POLL_INTERVAL_S = 0.02


class FakeRequestHandler(BaseHTTPRequestHandler):
    def log_message(self, format: str, *args: object) -> None:
        logger.debug(format, *args)

    def send_json(self, status: int, body: str, headers: dict[str, str] | None = None) -> None:
        content = body.encode()
        default_headers = {"Content-Type": "application/json", "Content-Length": str(len(content))}
        self.send_response(status)
        for name, value in (default_headers | (headers or {})).items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(content)


class LoopbackServer(ThreadingHTTPServer):
    request_queue_size = 128

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.server_port}"

    def __exit__(self, *_exception_info: object) -> None:
        self.shutdown()
        self.server_close()


def start_http_server(handler_class: type[BaseHTTPRequestHandler], port: int = 0) -> LoopbackServer:
    """Serve `handler_class` on a daemon thread. Port 0 picks a free port; a `with` block stops the server."""
    server = LoopbackServer(("127.0.0.1", port), handler_class)
    Thread(target=server.serve_forever, args=(SHUTDOWN_POLL_INTERVAL_S,), daemon=True).start()
    return server
