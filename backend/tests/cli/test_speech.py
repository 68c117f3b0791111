from dataclasses import replace

import pytest

from app.core.audio_codec import encode_m4a
from app.integrations.transcription import SherpaTranscriber
from tests.support.audio import concatenate_audio, create_silence, create_tone
from tests.support.speech_model import write_speech_model

RECORDING = encode_m4a(concatenate_audio(*[create_tone(1), create_silence(1)] * 3))


@pytest.fixture
def integrations(integrations, tmp_path):
    model_directory = write_speech_model(tmp_path / "model")
    return replace(integrations, transcriber=SherpaTranscriber(model_directory))


@pytest.fixture
def transcribe_content(app, tmp_path):
    def transcribe(content):
        path = tmp_path / "message.m4a"
        path.write_bytes(content)
        return app.test_cli_runner().invoke(args=["speech", "transcribe", str(path)])

    return transcribe


def test_transcript_is_printed(transcribe_content):
    assert transcribe_content(RECORDING).stdout == "Ciao, richiamami domani.\n"


def test_invalid_audio_is_reported(transcribe_content):
    result = transcribe_content(b"not audio")

    assert result.exit_code == 1
    assert "not valid audio" in result.stderr


def test_missing_model_file_is_reported(transcribe_content, tmp_path):
    (tmp_path / "model" / "joiner.onnx").unlink()

    result = transcribe_content(RECORDING)

    assert result.exit_code == 1
    assert "joiner.onnx" in result.stderr
