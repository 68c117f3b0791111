"""Transcription for a dev server, which may have no speech model."""

import math

from app.core.audio import Audio, compute_waveform
from app.core.transcript import TranscribedWord
from app.integrations.transcription import Transcriber
from dev.scripts import Script, estimate_word_times, synthesize_script
from dev.state import get_transcription_fails

UNKNOWN_AUDIO_TEXT = "Trascrizione simulata: il server di sviluppo non ha un modello vocale."
# AAC pads the audio to a whole number of frames.
DURATION_TOLERANCE_S = 0.15


class ScriptedTranscriber:
    """Recognizes the call simulator's own scripts by their duration and waveform."""

    def transcribe_audio(self, audio: Audio) -> list[TranscribedWord]:
        waveform = compute_waveform(audio)
        distances = {
            script.value: math.dist(waveform, compute_waveform(synthesize_script(script)))
            for script in Script
            if abs(synthesize_script(script).duration_s - audio.duration_s) < DURATION_TOLERANCE_S
        }
        text = min(distances, key=distances.__getitem__, default=UNKNOWN_AUDIO_TEXT)
        return estimate_word_times(text, audio.duration_s)


class SwitchableTranscriber:
    """Fails while the dev panel's switch is on."""

    def __init__(self, transcriber: Transcriber) -> None:
        self._transcriber = transcriber

    def transcribe_audio(self, audio: Audio) -> list[TranscribedWord]:
        if get_transcription_fails():
            raise RuntimeError("the dev panel has set transcription_fails=True")
        return self._transcriber.transcribe_audio(audio)
