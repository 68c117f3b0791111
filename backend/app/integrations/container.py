"""The collaborators that an entry point passes to `create_app`."""

from collections.abc import Mapping
from dataclasses import dataclass

from app.core.clock import Clock
from app.core.enums import Store
from app.integrations.billing.types import StoreClient
from app.integrations.events import EventPublisher
from app.integrations.job_queue import JobQueue
from app.integrations.mail import Mailer
from app.integrations.push import PushSender
from app.integrations.storage import AudioStorage
from app.integrations.synthesis import Synthesizer
from app.integrations.transcription import Transcriber


@dataclass(frozen=True)
class Integrations:
    audio_storage: AudioStorage
    clock: Clock
    event_publisher: EventPublisher
    job_queue: JobQueue
    mailer: Mailer
    push_sender: PushSender
    store_clients: Mapping[Store, StoreClient]
    synthesizer: Synthesizer
    transcriber: Transcriber
