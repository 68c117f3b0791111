"""Client options that keep an unresponsive Redis from blocking a request."""

REDIS_TIMEOUT_OPTIONS = {"socket_connect_timeout": 1.0, "socket_timeout": 1.0}
