"""gunicorn settings. A gevent worker holds many sockets without a thread for each."""

from typing import Any

wsgi_app = "wsgi:app"
worker_class = "gevent"


def post_worker_init(worker: Any) -> None:
    """Make psycopg2 yield to other requests while it waits for PostgreSQL."""
    # Imported here, after the worker has monkey-patched the standard library.
    from psycogreen.gevent import patch_psycopg

    patch_psycopg()
