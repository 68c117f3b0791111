import pytest

from app.integrations.transcription import SherpaTranscriber
from tests.support.audio import concatenate_audio, create_silence, create_tone
from tests.support.speech_model import write_speech_model


@pytest.fixture(scope="module")
def transcriber(tmp_path_factory):
    return SherpaTranscriber(write_speech_model(tmp_path_factory.mktemp("speech_model")))


def create_sounds(sound_count, level_dbfs=-12):
    """Return audio with a sound of one second at 1 s, 3 s, 5 s and so on."""
    sounds = [create_tone(1, level_dbfs), create_silence(1)] * sound_count
    return concatenate_audio(create_silence(1), *sounds)


def test_tokens_are_joined_into_words(transcriber):
    words = transcriber.transcribe_audio(create_sounds(3))

    assert [word.text for word in words] == ["Ciao,", "richiamami", "domani."]


def test_start_times_span_all_segments_of_long_audio(transcriber):
    words = transcriber.transcribe_audio(create_sounds(59))

    assert [word.start_ms for word in words] == pytest.approx(range(1000, 118_000, 2000), abs=160)


def test_faint_audio_is_transcribed(transcriber):
    assert len(transcriber.transcribe_audio(create_sounds(3, level_dbfs=-48))) == 3


@pytest.mark.parametrize("duration_s", [0, 30])
def test_silence_has_no_words(transcriber, duration_s):
    assert transcriber.transcribe_audio(create_silence(duration_s)) == []


def test_missing_model_file_is_named_on_first_use(tmp_path):
    transcriber = SherpaTranscriber(tmp_path)

    with pytest.raises(FileNotFoundError, match=r"encoder\.onnx"):
        transcriber.transcribe_audio(create_tone(1))
