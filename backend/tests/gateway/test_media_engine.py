from contextlib import ExitStack, aclosing

import pytest

from gateway.media.engine import MediaEngine
from gateway.network import TrunkNetworks
from tests.support.ports import LOOPBACK_HOST, reserve_port

pytestmark = pytest.mark.anyio


@pytest.fixture
async def media_engine():
    ports = [reserve_port() for _ in range(2)]
    async with aclosing(MediaEngine(LOOPBACK_HOST, ports, TrunkNetworks([]))) as engine:
        yield engine


async def test_released_port_is_not_the_next_one_used(media_engine):
    with media_engine.open_stream() as first_stream:
        first_port = first_stream.port

    with media_engine.open_stream() as second_stream:
        assert second_stream.port != first_port


async def test_exhausted_port_range_is_an_os_error(media_engine):
    with ExitStack() as stack:
        stack.enter_context(media_engine.open_stream())
        stack.enter_context(media_engine.open_stream())

        with pytest.raises(OSError, match="all 2 RTP ports are in use"):
            stack.enter_context(media_engine.open_stream())
