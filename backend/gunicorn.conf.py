"""Gunicorn reads this file from its working directory. WEB_CONCURRENCY sets the process count."""

import gc

worker_class = "gthread"
# `pool_size` in app/database.py gives each thread a connection.
threads = 8
# Longer than the gateway's keep-alive, so that the client is the side that closes.
keepalive = 5
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    # A full collection would otherwise scan every imported object in the middle of a request.
    gc.freeze()
    # The default threshold starts several collections during each list request.
    gc.set_threshold(20_000)
