import shutil
from contextlib import aclosing
from types import SimpleNamespace

import pytest

from gateway.calls import CallHandler
from gateway.delivery import SpoolDelivery
from gateway.media.engine import MediaEngine
from gateway.network import TrunkNetworks
from gateway.spool import Spool
from tests.gateway.builders import build_request
from tests.gateway.memory_trunk import MemoryTrunk
from tests.support.ports import LOOPBACK_HOST

pytestmark = pytest.mark.anyio


@pytest.fixture
async def call_handler(api_client, tmp_path):
    spool = Spool(tmp_path)
    delivery = SpoolDelivery(api_client, spool)
    async with aclosing(MediaEngine(LOOPBACK_HOST, [0], TrunkNetworks([]))) as media_engine:
        yield CallHandler(api_client, media_engine, spool, delivery, max_calls=1)


async def test_call_gets_503_when_the_disk_cannot_hold_its_recording(
    call_handler, telephony_server, monkeypatch
):
    monkeypatch.setattr(shutil, "disk_usage", lambda _path: SimpleNamespace(free=1_000_000))
    telephony_server.decision = {"action": "reject"}
    trunk = MemoryTrunk()
    trunk.send_message(build_request())

    call_handler.start_call(trunk.dialogs[0])
    await call_handler.drain_calls()

    assert trunk.received_messages[-1].startswith("SIP/2.0 503")
    assert telephony_server.calls == []
