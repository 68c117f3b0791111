"""Speech synthesis with SVOX Pico."""

import re
import unicodedata
from typing import Protocol

import numpy as np
from py_nanotts import NanoTTS

from app.core.audio import Audio, convert_db_to_ratio

PICO_SAMPLE_RATE = 16_000
PICO_VOICES = {"it": "it-IT", "en": "en-GB"}
# The Italian voice clips at the default volume.
PICO_VOLUME = 0.6
# The Italian voice renders unknown characters as a pause whose noise peaks at -38 dBFS.
MIN_SPEECH_PEAK_DBFS = -30
# Pico executes markup, including tags that read and write files.
MARKUP_OR_CONTROL_CHARACTER = re.compile(r"[<>\x00-\x1f\x7f]")


class UnspeakableTextError(ValueError):
    """The voice produces no speech for the text."""


class Synthesizer(Protocol):
    def synthesize_speech(self, text: str, language: str) -> Audio:
        """Speak `text` in `language` ("it" or "en"), or raise `UnspeakableTextError`."""


class PicoSynthesizer:
    """Thread-safe: each call runs its own Pico engine."""

    def synthesize_speech(self, text: str, language: str) -> Audio:
        # NFKC comes first because it can produce "<" and ">" from their full-width forms.
        plain_text = MARKUP_OR_CONTROL_CHARACTER.sub(" ", unicodedata.normalize("NFKC", text))
        try:
            pcm = NanoTTS().speak(plain_text, voice=PICO_VOICES[language], volume=PICO_VOLUME)
        except RuntimeError as error:
            raise UnspeakableTextError(f"Pico rejected text: {error}") from error
        audio = Audio(np.frombuffer(pcm, dtype=np.int16), PICO_SAMPLE_RATE)
        if audio.peak < convert_db_to_ratio(MIN_SPEECH_PEAK_DBFS):
            raise UnspeakableTextError(f"text produces no speech in language={language}")
        return audio
