import threading
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qsl, urlsplit


class StubServer(ThreadingHTTPServer):
    """A loopback HTTP server that records each query and sends the configured response."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), RequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.queries = []
        self.is_unresponsive = False
        self.stopped = threading.Event()
        self.set_response(200, "")
        threading.Thread(target=self.serve_forever, kwargs={"poll_interval": 0.01}).start()

    def set_response(self, status, body):
        self.status, self.body = status, body

    def stop(self):
        self.stopped.set()
        self.shutdown()
        self.server_close()


class RequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.queries.append(dict(parse_qsl(urlsplit(self.path).query)))
        if self.server.is_unresponsive:
            self.server.stopped.wait()
            return
        self.send_response_only(self.server.status)
        self.end_headers()
        self.wfile.write(self.server.body.encode())
