"""What sample and simulated callers say. Names and numbers are invented."""

from enum import Enum
from functools import cache
from itertools import accumulate

from app.core.audio import LINE_SAMPLE_RATE, Audio
from app.core.audio_codec import resample_audio
from app.core.enums import Language
from app.core.transcript import TranscribedWord
from app.integrations.synthesis import PicoSynthesizer

# Pico's pause after a punctuation mark, in units of one spoken character.
PAUSE_LENGTHS = {",": 4, ".": 8, "?": 8}


class Script(Enum):
    GARAGE = (
        "Ciao Giulia, sono Marco dell’officina. La macchina è pronta, puoi passare a ritirarla "
        "domani dopo le tre. Se hai bisogno richiamami al zero due, cinque cinque cinque zero, "
        "zero uno sette sette. A presto."
    )
    DENTIST = (
        "Buongiorno, la chiamo dallo studio dentistico Moretti per ricordarle l’appuntamento di "
        "giovedì alle dieci e trenta. Se non può venire, ci avvisi entro domani sera. Grazie e "
        "buona giornata."
    )
    LONDON_VISIT = (
        "Hi Giulia, just checking that Friday still works for you. I land in Milan at noon, so we "
        "could meet for lunch. Call me back when you can."
    )
    SUNDAY_LUNCH = "Tesoro, domenica vieni a pranzo? Faccio le lasagne. Fammi sapere, un bacio."
    COURIER = (
        "Salve, sono il corriere. Ho un pacco per lei ma non c’era nessuno. Ripasso lunedì "
        "mattina, oppure mi chiami al tre tre tre, cinque cinque cinque, zero uno otto otto."
    )
    MEETING = (
        "Ciao Giulia, sono Luca. La riunione con il cliente è spostata a martedì alle quindici. "
        "Ti ho mandato il preventivo aggiornato, sono milleduecento euro in tutto. "
        "Dagli un’occhiata e dimmi se va bene."
    )
    COFFEE = "Ehi, sono Sara. Sono in città fino a sabato, ci prendiamo un caffè? Richiamami."
    BOILER = "Giulia, sono papà. Il tecnico della caldaia passa mercoledì, ci penso io ad aprirgli."


@cache
def synthesize_script(script: Script) -> Audio:
    language = Language.EN if script is Script.LONDON_VISIT else Language.IT
    speech = PicoSynthesizer().synthesize_speech(script.value, language)
    return resample_audio(speech, LINE_SAMPLE_RATE)


def estimate_word_times(text: str, duration_s: float) -> list[TranscribedWord]:
    """Distribute the words of `text` over `duration_s` in proportion to their length."""
    words = text.split()
    lengths = [len(word) + PAUSE_LENGTHS.get(word[-1], 0) for word in words]
    character_ms = duration_s * 1000 / sum(lengths)
    offsets = accumulate(lengths[:-1], initial=0)
    return [
        TranscribedWord(word, round(offset * character_ms))
        for word, offset in zip(words, offsets, strict=True)
    ]
