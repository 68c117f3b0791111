import threading
from contextlib import ExitStack
from dataclasses import replace

import pytest
import socketio
from werkzeug.serving import make_server

from app.api.sockets import create_socket_server
from app.core.enums import Resource
from app.integrations.events import SocketIoEventPublisher, get_event_channel
from app.models import AuthSession, db
from dev.local_servers import connect_to_redis
from tests.support.polling import wait_until

RECEIVE_TIMEOUT_S = 30


@pytest.fixture
def integrations(integrations, settings):
    publisher = SocketIoEventPublisher(settings.redis_url, settings.redis_key_prefix)
    return replace(integrations, event_publisher=publisher)


@pytest.fixture
def connect_socket(app, settings):
    create_socket_server(app, settings, async_mode="threading")
    server = make_server("127.0.0.1", 0, app, threaded=True)
    threading.Thread(target=server.serve_forever, daemon=True).start()
    channel = get_event_channel(settings.redis_key_prefix)

    with connect_to_redis(settings.redis_url) as redis_client, ExitStack() as stack:

        def connect(auth):
            client = stack.enter_context(socketio.SimpleClient(reconnection=False))
            url = f"http://127.0.0.1:{server.port}"
            client.connect(url, auth=auth, transports=["websocket"], wait_timeout=RECEIVE_TIMEOUT_S)
            wait_until(lambda: redis_client.pubsub_channels(channel))
            return client

        yield connect
    server.shutdown()


def receive_resources(socket):
    name, payload = socket.receive(RECEIVE_TIMEOUT_S)
    assert name == "changed"
    return payload["resources"]


@pytest.mark.parametrize("auth", [None, {}, {"token": "a.b.c"}, {"token": 1}])
def test_socket_requires_an_access_token(connect_socket, auth):
    with pytest.raises(socketio.exceptions.ConnectionError, match="failed to connect"):
        connect_socket(auth)


def test_socket_refuses_a_revoked_token(connect_socket, subscriber):
    subscriber.delete("/auth/session")

    with pytest.raises(socketio.exceptions.ConnectionError, match="failed to connect"):
        connect_socket({"token": subscriber.token})


def test_socket_announces_a_new_message(connect_socket, subscriber, telephony):
    socket = connect_socket({"token": subscriber.token})
    call_id = telephony.start_call(subscriber)["call_id"]
    receive_resources(socket)  # The event of the call's start.

    telephony.upload_recording(call_id)

    assert receive_resources(socket) == ["calls", "messages", "me"]


def test_socket_receives_no_event_of_another_account(
    connect_socket, subscriber, create_subscriber, telephony
):
    socket = connect_socket({"token": subscriber.token})

    telephony.place_call(create_subscriber())
    subscriber.post("/groups", json={"name": "Amici"})

    assert receive_resources(socket) == ["groups"]


def test_socket_receives_no_event_after_sign_out(
    app, connect_socket, subscriber, telephony, integrations
):
    socket = connect_socket({"token": subscriber.token})
    with app.app_context():
        session_id = db.session.query(AuthSession.id).scalar()
    subscriber.delete("/auth/session")

    telephony.place_call(subscriber)
    # This event is published last, so an event of the call would precede it.
    integrations.event_publisher.publish_change([session_id], [Resource.GROUPS])

    assert receive_resources(socket) == ["groups"]
