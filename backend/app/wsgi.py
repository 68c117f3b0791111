"""Production entry point of the API and the operator's commands: real integrations only."""

from app.config import Settings, SpeechSettings, StorageSettings
from app.core.clock import SystemClock
from app.core.logging import configure_logging
from app.core.settings import load_settings
from app.factory import create_app
from app.integrations.container import Integrations
from app.integrations.events import SocketIoEventPublisher
from app.integrations.job_queue import CeleryJobQueue
from app.integrations.mail import MailSettings, SmtpMailer
from app.integrations.storage import EncryptedAudioStorage
from app.integrations.store_settings import create_push_sender, create_store_clients
from app.integrations.synthesis import PicoSynthesizer
from app.integrations.transcription import SherpaTranscriber


def create_integrations(settings: Settings) -> Integrations:
    storage_settings = load_settings(StorageSettings)
    return Integrations(
        audio_storage=EncryptedAudioStorage(
            storage_settings.audio_storage_url,
            [key.get_secret_value() for key in storage_settings.audio_encryption_keys],
        ),
        clock=SystemClock(),
        event_publisher=SocketIoEventPublisher(settings.redis_url, settings.redis_key_prefix),
        job_queue=CeleryJobQueue(settings.redis_url, settings.redis_key_prefix),
        mailer=SmtpMailer(load_settings(MailSettings)),
        push_sender=create_push_sender(),
        store_clients=create_store_clients(),
        synthesizer=PicoSynthesizer(),
        transcriber=SherpaTranscriber(load_settings(SpeechSettings).speech_model_directory),
    )


configure_logging()
settings = load_settings(Settings)
app = create_app(settings, create_integrations(settings))
