import uuid

import pytest

from gateway.delivery import SpoolDelivery
from gateway.media.pcm import BEEP, decode_wav
from gateway.spool import Spool

pytestmark = pytest.mark.anyio


@pytest.fixture
def spool(tmp_path):
    return Spool(tmp_path)


@pytest.fixture
def delivery(api_client, spool):
    return SpoolDelivery(api_client, spool)


@pytest.fixture
def entry(spool):
    entry = spool.create_entry(uuid.uuid4())
    with entry.file:
        entry.file.write(BEEP)
        yield entry


async def test_acknowledged_entry_is_deleted(delivery, entry, telephony_server):
    await delivery.deliver_entry(entry)

    assert telephony_server.recordings == [BEEP]
    assert telephony_server.end_events == [{"has_recording": True}]
    assert not entry.path.exists()


@pytest.mark.parametrize("status_code", [302, 401, 429, 500, 503])
async def test_failed_upload_is_retried(delivery, entry, telephony_server, status_code):
    telephony_server.upload_status_code = status_code
    await delivery.deliver_entry(entry)

    telephony_server.upload_status_code = 204
    await delivery.deliver_backlog()

    assert telephony_server.recordings == [BEEP]
    assert telephony_server.end_events == [{"has_recording": True}]


async def test_failed_end_event_is_retried(delivery, spool, telephony_server):
    telephony_server.end_status_code = 503
    await delivery.deliver_entry(spool.create_entry(uuid.uuid4()))

    telephony_server.end_status_code = 204
    await delivery.deliver_backlog()

    assert telephony_server.end_events == [{"has_recording": False}]


async def test_entry_waits_while_the_api_is_unreachable(delivery, spool, entry, telephony_server):
    telephony_server.stop_listening()

    await delivery.deliver_entry(entry)

    assert spool.list_backlog() == [entry.path]


@pytest.mark.usefixtures("entry")
async def test_entry_of_a_call_in_progress_is_not_delivered(delivery, telephony_server):
    await delivery.deliver_backlog()

    assert telephony_server.recordings == []


@pytest.mark.parametrize("status_code", [404, 413, 415, 422])
async def test_refused_recording_is_kept_aside(
    delivery, entry, telephony_server, tmp_path, status_code
):
    telephony_server.outage_status_code = status_code

    await delivery.deliver_entry(entry)

    assert [decode_wav(path.read_bytes()) for path in tmp_path.glob("refused/*")] == [BEEP]
    assert not entry.path.exists()


async def test_refused_recording_is_reported_as_a_missed_call(delivery, entry, telephony_server):
    telephony_server.upload_status_code = 422

    await delivery.deliver_entry(entry)

    assert telephony_server.end_events == [{"has_recording": False}]
