"""gunicorn settings. A gevent worker holds many sockets without a thread for each."""

import gc
from typing import Any

wsgi_app = "tezgah.app:create_app(has_commands=False)"
worker_class = "gevent"
# Its default path is shared by every gunicorn of one user.
control_socket_disable = True


def post_worker_init(worker: Any) -> None:
    # Imported here, after the worker has monkey-patched the standard library.
    from tezgah.core.database_wait import install_wait_callback

    install_wait_callback(worker.wsgi.config["DATABASE_TIMEOUT_SECONDS"])
    # The loaded application lives as long as the worker, so no collection needs to scan it.
    gc.freeze()
    # Most objects die with their request, so a collection during one would scan them in vain.
    # Evicted compiled statements are old reference cycles, so old objects are collected often.
    gc.set_threshold(10_000, 1, 1)
    worker.log.info("Worker is ready")
