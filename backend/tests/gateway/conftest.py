from contextlib import aclosing

import pytest

from gateway.api_client import ApiClient
from tests.gateway.builders import create_settings
from tests.support.gateway.telephony_server import TelephonyServer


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
