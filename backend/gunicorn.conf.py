"""Gunicorn reads this file from its working directory. WEB_CONCURRENCY sets the process count."""

worker_class = "gthread"
# `pool_size` in app/database.py gives each thread a connection.
threads = 8
# Longer than the gateway's keep-alive, so that the client is the side that closes.
keepalive = 5
control_socket_disable = True
