import threading
from contextlib import contextmanager

from werkzeug.serving import make_server


@contextmanager
def run_server(server):
    """Run a `socketserver` server on a thread until the block ends."""
    thread = threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01})
    thread.start()
    try:
        yield
    finally:
        server.shutdown()
        thread.join()
        server.server_close()


@contextmanager
def serve_fake(fake):
    """Serve `fake.app` on a free loopback port, and set `fake.url` to its address."""
    server = make_server("127.0.0.1", 0, fake.app, threaded=True)
    fake.url = f"http://127.0.0.1:{server.server_port}"
    with run_server(server):
        yield fake
