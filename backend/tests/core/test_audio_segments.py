import numpy as np

from app.core.audio_segments import split_at_pauses
from tests.support.audio import concatenate_audio, create_silence, create_tone


def get_segment_durations(audio):
    return [segment.duration_s for segment in split_at_pauses(audio, max_duration_s=10)]


def test_short_audio_is_one_segment():
    assert get_segment_durations(create_tone(10)) == [10]


def test_long_audio_is_split_in_its_longest_pause():
    audio = concatenate_audio(
        create_tone(6), create_silence(1), create_tone(2), create_silence(0.4), create_tone(4)
    )

    assert 6 < get_segment_durations(audio)[0] < 7


def test_audio_without_pauses_is_split_within_max_duration():
    assert max(get_segment_durations(create_tone(35))) <= 10


def test_last_segment_lasts_at_least_one_second():
    assert get_segment_durations(create_tone(10.01))[-1] >= 1


def test_segments_add_up_to_the_audio():
    audio = concatenate_audio(*[create_tone(3), create_silence(0.5)] * 10)

    segments = split_at_pauses(audio, max_duration_s=10)

    assert np.array_equal(concatenate_audio(*segments).samples, audio.samples)
