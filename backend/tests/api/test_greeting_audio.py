import shutil
import wave
from datetime import UTC, datetime, timedelta
from io import BytesIO

import pytest

from app.core.audio_codec import decode_audio, encode_wav
from app.services.audio_purge import purge_deleted_audio
from tests.support.audio import create_silence, create_tone, encode_recording
from tests.support.caller_rules import (
    create_greeting,
    list_items,
    save_greeting_text,
    upload_greeting_audio,
)
from tests.support.clients import get_error

TEXT = "Ciao, sono l’assistente di Giulia. Lascia un messaggio."


@pytest.fixture
def greeting(subscriber):
    return create_greeting(subscriber)


def download_wav(subscriber, greeting):
    return subscriber.get(f"/greetings/{greeting['id']}/audio").data


def download_audio(subscriber, greeting):
    return decode_audio(download_wav(subscriber, greeting), 8000, 120)


def request_preview(subscriber, text=TEXT):
    return subscriber.post("/greetings/preview", json={"tts_text": text, "language": "it"})


@pytest.mark.parametrize(
    ("container_format", "codec"), [("ipod", "aac"), ("mp4", "aac"), ("webm", "libopus")]
)
def test_recording_is_stored_in_line_format(subscriber, greeting, container_format, codec):
    content = encode_recording(create_tone(3), container_format, codec)

    upload_greeting_audio(subscriber, greeting, content)

    with wave.open(BytesIO(download_wav(subscriber, greeting))) as reader:
        assert (reader.getnchannels(), reader.getsampwidth(), reader.getframerate()) == (1, 2, 8000)
        assert reader.getnframes() == pytest.approx(3 * 8000, abs=400)


@pytest.mark.parametrize("level_dbfs", [-40, 0])
def test_recordings_get_the_same_loudness(subscriber, greeting, level_dbfs):
    upload_greeting_audio(subscriber, greeting, encode_wav(create_tone(2, level_dbfs)))

    audio = download_audio(subscriber, greeting)
    assert (audio.duration_s, audio.peak) == (2, pytest.approx(0.141, abs=0.002))


def test_slight_overrun_is_truncated_to_one_minute(subscriber, greeting):
    upload_greeting_audio(subscriber, greeting, encode_wav(create_tone(60.6)))

    assert download_audio(subscriber, greeting).duration_s == 60


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(b"<html></html>", (422, "invalid_audio"), id="corrupt"),
        pytest.param(b"", (422, "audio_empty"), id="no-body"),
        pytest.param(encode_wav(create_silence(0)), (422, "audio_empty"), id="no-samples"),
        pytest.param(encode_wav(create_silence(5)), (422, "audio_empty"), id="silent"),
        pytest.param(encode_wav(create_tone(0.2)), (422, "audio_empty"), id="too-short"),
        pytest.param(encode_wav(create_tone(61)), (422, "audio_too_long"), id="too-long"),
        pytest.param(bytes(13 * 1024 * 1024), (413, "audio_too_large"), id="too-large"),
    ],
)
def test_refused_recording_keeps_the_greeting(subscriber, greeting, content, expected_error):
    response = upload_greeting_audio(subscriber, greeting, content)

    assert get_error(response) == expected_error
    assert list_items(subscriber, "/greetings") == [greeting]


@pytest.mark.parametrize(
    ("text", "expected_error"),
    [
        pytest.param("😀🎉", (422, "unspeakable_text"), id="emoji"),
        pytest.param("1" * 500, (422, "unspeakable_text"), id="digits"),
        pytest.param("  ", (422, "validation_failed"), id="blank"),
        pytest.param("Ciao\x00", (422, "validation_failed"), id="nul"),
        pytest.param("Ciao \ud83d", (400, "bad_request"), id="lone-surrogate"),
        pytest.param("a" * 501, (422, "validation_failed"), id="501-characters"),
        pytest.param("9999999 " * 40, (422, "audio_too_long"), id="over-a-minute"),
    ],
)
def test_refused_text_keeps_the_greeting(subscriber, greeting, text, expected_error):
    response = save_greeting_text(subscriber, greeting, text)

    assert get_error(response) == expected_error
    assert list_items(subscriber, "/greetings") == [greeting]


def test_storage_outage_keeps_the_greeting(subscriber, greeting, tmp_path):
    shutil.rmtree(tmp_path / "audio")
    (tmp_path / "audio").touch()

    response = save_greeting_text(subscriber, greeting, TEXT)

    assert get_error(response) == (503, "service_unavailable")
    assert list_items(subscriber, "/greetings") == [greeting]


@pytest.mark.parametrize("text", ['<play file="x.wav"/>', "Ciao 😀", (TEXT * 10)[:500]])
def test_text_is_stored_as_typed(subscriber, greeting, text):
    saved_greeting = save_greeting_text(subscriber, greeting, text).json

    assert (saved_greeting["source"], saved_greeting["tts_text"]) == ("synthetic", text)


def test_recording_replaces_a_text(subscriber, greeting):
    save_greeting_text(subscriber, greeting, TEXT)

    saved_greeting = upload_greeting_audio(subscriber, greeting, encode_wav(create_tone(2))).json

    assert (saved_greeting["source"], saved_greeting["tts_text"]) == ("recorded", None)


def test_preview_equals_the_saved_audio(subscriber, greeting):
    save_greeting_text(subscriber, greeting, TEXT)

    assert request_preview(subscriber).data == download_wav(subscriber, greeting)


def test_preview_stores_nothing(subscriber, integrations):
    assert request_preview(subscriber).status_code == 200
    assert list(integrations.audio_storage.list_audio()) == []


def test_synthesis_is_rate_limited_per_account(subscriber, create_subscriber):
    statuses = [request_preview(subscriber, "Ciao").status_code for _ in range(31)]

    assert statuses == [200] * 30 + [429]
    assert request_preview(create_subscriber()).status_code == 200


def test_replaced_audio_is_purged(subscriber, greeting, integrations, clock, call_service):
    audio_key = save_greeting_text(subscriber, greeting, TEXT).json["audio_key"]
    clock.current_time = datetime.now(UTC) + timedelta(hours=2)

    call_service(purge_deleted_audio)

    assert [audio.audio_key for audio in integrations.audio_storage.list_audio()] == [audio_key]
