import socket
from contextlib import ExitStack, aclosing

import pytest

from gateway.api_client import ApiClient
from tests.gateway.builders import create_settings
from tests.support.gateway.telephony_server import TelephonyServer
from tests.support.ports import LOOPBACK_HOST


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture
def telephony_server():
    with TelephonyServer() as server:
        yield server


@pytest.fixture
async def api_client(telephony_server):
    settings = create_settings(api_url=telephony_server.url, decision_timeout_s=30)
    async with aclosing(ApiClient(settings)) as client:
        yield client


@pytest.fixture
def open_socket():
    with ExitStack() as stack:

        def open_on_host(host=LOOPBACK_HOST):
            udp_socket = stack.enter_context(socket.socket(type=socket.SOCK_DGRAM))
            udp_socket.bind((host, 0))
            return udp_socket

        yield open_on_host
