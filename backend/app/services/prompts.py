"""The audio that callers hear: system prompts and stored greetings."""

import hashlib
from enum import Enum
from functools import cache

from sqlalchemy import exists, select
from werkzeug.utils import secure_filename

from app.core.audio import LINE_SAMPLE_RATE, Audio, normalize_loudness
from app.core.audio_codec import encode_wav, resample_audio
from app.core.enums import Language
from app.core.errors import NotFoundError
from app.models import Call, Greeting, db
from app.services.context import get_integrations


class SystemPrompt(Enum):
    """Each value is the spoken text."""

    GREETING = (
        "Ciao, sono l'assistente della persona che hai chiamato. Ora non può rispondere. "
        "Lascia un messaggio dopo il bip: lo registro e glielo trascrivo."
    )
    ALERT_ONLY = (
        "La persona che hai chiamato ora non può rispondere. "
        "Non puoi lasciare un messaggio, ma riceverà un avviso della tua chiamata."
    )
    NOT_AVAILABLE = "La persona che hai chiamato non è al momento disponibile."
    FORWARDING_CONFIRMED = "Tutto a posto, l'inoltro funziona. Puoi riattaccare."

    @property
    def key(self) -> str:
        """Changes with the text, because gateways and phones cache audio by key."""
        return f"system-{self.name.lower()}-{hashlib.sha256(self.value.encode()).hexdigest()[:8]}"


SYSTEM_PROMPTS_BY_KEY = {prompt.key: prompt for prompt in SystemPrompt}


@cache
def render_system_prompt(prompt: SystemPrompt) -> Audio:
    speech = get_integrations().synthesizer.synthesize_speech(prompt.value, Language.IT)
    return normalize_loudness(resample_audio(speech, LINE_SAMPLE_RATE))


def render_system_prompts() -> None:
    """Fill the cache, so that no call waits for synthesis."""
    for prompt in SystemPrompt:
        render_system_prompt(prompt)


def load_prompt_audio(prompt_key: str) -> bytes:
    """Return a WAV file. The key of a message is refused, although the storage holds it."""
    if prompt_key in SYSTEM_PROMPTS_BY_KEY:
        return encode_wav(render_system_prompt(SYSTEM_PROMPTS_BY_KEY[prompt_key]))
    if secure_filename(prompt_key) != prompt_key or not _is_greeting_key(prompt_key):
        raise NotFoundError(f"prompt_key={prompt_key!r} does not exist")
    return get_integrations().audio_storage.load_audio(prompt_key)


def _is_greeting_key(prompt_key: str) -> bool:
    is_in_service = exists().where(Greeting.audio_key == prompt_key)
    # A greeting can be replaced between a call's decision and the download of its prompt.
    is_in_use = exists().where(Call.outcome.is_(None), Call.prompt_key == prompt_key)
    return db.session.execute(select(is_in_service | is_in_use)).scalar_one()
