import numpy as np
import pytest

from app.core.audio import Audio
from app.core.audio_codec import (
    InvalidAudioError,
    decode_audio,
    encode_m4a,
    encode_wav,
    resample_audio,
)
from tests.support.audio import (
    create_silence,
    create_tone,
    encode_recording,
    get_dominant_frequency,
)


def test_wav_round_trip_is_sample_exact():
    tone = create_tone(1)

    assert np.array_equal(decode_audio(encode_wav(tone), 8000, 60).samples, tone.samples)


@pytest.mark.parametrize(
    ("container_format", "codec"),
    [("ipod", "aac"), ("mp4", "aac"), ("webm", "libopus"), ("ogg", "libopus")],
)
def test_recording_is_decoded_to_mono_at_the_requested_rate(container_format, codec):
    content = encode_recording(create_tone(1), container_format, codec)

    audio = decode_audio(content, 8000, 60)

    assert len(audio.samples) == pytest.approx(8000, abs=400)
    assert get_dominant_frequency(audio) == pytest.approx(440, abs=2)


def test_decoding_stops_at_max_duration():
    assert decode_audio(encode_wav(create_tone(10)), 8000, 3).duration_s == 3


def test_wav_without_samples_decodes_to_empty_audio():
    assert decode_audio(encode_wav(create_silence(0)), 8000, 60).duration_s == 0


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<?xml version='1.0'?><Error/>", id="xml"),
        pytest.param(encode_wav(create_tone(1))[:20], id="truncated-wav"),
        pytest.param(encode_recording(create_tone(1))[:2000], id="truncated-m4a"),
        pytest.param(encode_recording(create_tone(1), "flac", "flac"), id="other-container"),
        pytest.param(encode_wav(Audio(create_tone(1).samples, 1)), id="sample-rate-1"),
        pytest.param(
            encode_wav(create_tone(1)).replace(b"\x01\x00\x01\x00", b"\x99\x99\x01\x00", 1),
            id="unknown-codec",
        ),
    ],
)
def test_invalid_content_is_refused(content):
    with pytest.raises(InvalidAudioError):
        decode_audio(content, 8000, 60)


def test_concat_script_cannot_read_a_local_file(tmp_path, monkeypatch):
    (tmp_path / "private.wav").write_bytes(encode_wav(create_tone(1)))
    monkeypatch.chdir(tmp_path)

    with pytest.raises(InvalidAudioError):
        decode_audio(b"ffconcat version 1.0\nfile private.wav\n", 8000, 60)


def test_playlist_cannot_request_a_url(httpserver):
    url = httpserver.url_for("/segment.aac")
    playlist = f"#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n{url}\n#EXT-X-ENDLIST\n"

    with pytest.raises(InvalidAudioError):
        decode_audio(playlist.encode(), 8000, 60)

    assert httpserver.log == []


def test_resampling_keeps_duration_and_pitch():
    audio = resample_audio(create_tone(2), 16_000)

    assert (len(audio.samples), get_dominant_frequency(audio)) == (32_000, 440)


def test_resampling_accepts_empty_audio():
    assert resample_audio(create_silence(0), 16_000).duration_s == 0


def test_m4a_keeps_duration_and_pitch():
    audio = decode_audio(encode_m4a(create_tone(3)), 8000, 60)

    assert audio.duration_s == pytest.approx(3, abs=0.07)
    assert get_dominant_frequency(audio) == pytest.approx(440, abs=1)


def test_m4a_index_precedes_the_media_data():
    content = encode_m4a(create_tone(1))

    assert content.index(b"moov") < content.index(b"mdat")
