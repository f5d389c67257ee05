import threading
from contextlib import contextmanager

from werkzeug.serving import make_server


@contextmanager
def serve_fake(fake):
    """Serve `fake.app` on a free loopback port, and set `fake.url` to its address."""
    server = make_server("127.0.0.1", 0, fake.app, threaded=True)
    fake.url = f"http://127.0.0.1:{server.server_port}"
    thread = threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01})
    thread.start()
    try:
        yield fake
    finally:
        server.shutdown()
        thread.join()
        server.server_close()
