import numpy as np
import pytest

from app.core.audio import Audio, compute_waveform, normalize_loudness
from tests.support.audio import concatenate_audio, create_silence, create_tone


@pytest.mark.parametrize(
    ("audio", "expected"),
    [
        (create_silence(0), True),
        (create_silence(1), True),
        (create_tone(1, level_dbfs=-51), True),
        (create_tone(1, level_dbfs=-49), False),
        (Audio(np.array([-32768], np.int16), 8000), False),
    ],
)
def test_audio_is_silent_below_minus_50_dbfs(audio, expected):
    assert audio.is_silent is expected


@pytest.mark.parametrize(("max_duration_s", "expected_duration_s"), [(1.5, 1.5), (5, 2)])
def test_truncate_limits_duration(max_duration_s, expected_duration_s):
    assert create_tone(2).truncate(max_duration_s).duration_s == expected_duration_s


def test_waveform_is_relative_to_the_highest_level():
    audio = concatenate_audio(create_tone(2, -10), create_tone(2, -16), create_silence(2))

    assert compute_waveform(audio) == [100] * 16 + [50] * 16 + [0] * 16


def test_waveform_of_silence_is_flat():
    assert compute_waveform(create_silence(1)) == [0] * 48


def test_waveform_has_48_values_for_fewer_samples():
    assert len(compute_waveform(create_tone(0.001))) == 48


@pytest.mark.parametrize("level_dbfs", [-40, -20, 0])
def test_normalization_gives_every_level_the_same_loudness(level_dbfs):
    assert normalize_loudness(create_tone(1, level_dbfs)).peak == pytest.approx(0.141, abs=0.002)


def test_normalization_ignores_pauses():
    audio = concatenate_audio(create_tone(1), create_silence(9))

    assert normalize_loudness(audio).peak == pytest.approx(normalize_loudness(create_tone(1)).peak)


def test_normalization_does_not_clip_a_transient():
    audio = create_tone(5, level_dbfs=-40)
    audio.samples[100] = 16_000

    assert normalize_loudness(audio).peak == pytest.approx(0.891, abs=0.001)


def test_normalization_does_not_amplify_silence():
    assert normalize_loudness(create_tone(1, level_dbfs=-60)).is_silent
