from concurrent.futures import ThreadPoolExecutor

import pytest

from app.core.audio_codec import encode_wav
from app.integrations.synthesis import PicoSynthesizer, UnspeakableTextError
from tests.support.audio import create_tone

GREETING = "Ciao, sono Giulia. Lasciate un messaggio dopo il segnale."
synthesizer = PicoSynthesizer()


def synthesize_pcm(text, language="it"):
    return synthesizer.synthesize_speech(text, language).samples.tobytes()


@pytest.mark.parametrize("language", ["it", "en"])
def test_speech_is_audible_and_not_clipped(language):
    assert 0.1 < synthesizer.synthesize_speech(GREETING, language).peak < 0.99


def test_each_language_has_its_own_voice():
    assert synthesize_pcm(GREETING, "it") != synthesize_pcm(GREETING, "en")


@pytest.mark.parametrize("language", ["it", "en"])
@pytest.mark.parametrize("text", ["", " ", "😀🎉", "?!", "...", "<>", "你好", "1" * 500])
def test_text_without_speech_is_refused(text, language):
    with pytest.raises(UnspeakableTextError):
        synthesizer.synthesize_speech(text, language)


def test_markup_does_not_read_a_file(tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)
    (tmp_path / "x.wav").write_bytes(encode_wav(create_tone(1, sample_rate=16_000)))

    assert synthesize_pcm('<play file="x.wav"/>') == synthesize_pcm(' play file="x.wav"/ ')


def test_markup_does_not_write_a_file(tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)

    synthesize_pcm('<genfile file="x.wav">Ciao</genfile>')

    assert list(tmp_path.iterdir()) == []


def test_control_character_does_not_end_the_text():
    assert synthesize_pcm("Ciao\x00a tutti") == synthesize_pcm("Ciao a tutti")


def test_concurrent_calls_match_sequential_calls():
    texts = [f"{GREETING} Interno {index}." for index in range(8)]

    with ThreadPoolExecutor(len(texts)) as executor:
        results = list(executor.map(synthesize_pcm, texts))

    assert results == [synthesize_pcm(text) for text in texts]
