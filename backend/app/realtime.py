"""Production entry point of /socket.io. It runs on gevent, where a socket holds no thread."""

from app.api.sockets import create_socket_server
from app.wsgi import app, settings

create_socket_server(app, settings, async_mode="gevent")
