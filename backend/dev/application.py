"""Dev entry point of the API and the worker: stand-ins for the stores, push, mail and the model."""

import logging
from uuid import uuid4

from app.api.sockets import create_socket_server
from app.core.clock import SystemClock
from app.core.enums import Store
from app.core.logging import configure_logging
from app.factory import create_app
from app.integrations.container import Integrations
from app.integrations.events import SocketIoEventPublisher
from app.integrations.job_queue import CeleryJobQueue
from app.integrations.storage import EncryptedAudioStorage
from app.integrations.synthesis import PicoSynthesizer
from app.integrations.transcription import SherpaTranscriber
from app.workers.celery_app import create_celery
from dev import routes
from dev.fakes.billing import FakeStoreClient
from dev.fakes.mail import OutboxMailer
from dev.fakes.push import FakePushSender
from dev.fakes.transcription import ScriptedTranscriber, SwitchableTranscriber
from dev.settings import settings
from dev.state import add_to_outbox


def create_integrations() -> Integrations:
    audio_directory = (settings.dev_data_directory / "audio").resolve()
    model_directory = settings.speech_model_directory
    return Integrations(
        audio_storage=EncryptedAudioStorage(
            audio_directory.as_uri(), [settings.dev_audio_encryption_key]
        ),
        clock=SystemClock(),
        event_publisher=SocketIoEventPublisher(settings.redis_url, settings.redis_key_prefix),
        job_queue=CeleryJobQueue(settings.redis_url, settings.redis_key_prefix),
        mailer=OutboxMailer(),
        push_sender=FakePushSender(
            lambda push: add_to_outbox("pushes", {"id": uuid4().hex, **push})
        ),
        store_clients={store: FakeStoreClient() for store in Store},
        synthesizer=PicoSynthesizer(),
        transcriber=SwitchableTranscriber(
            SherpaTranscriber(model_directory) if model_directory else ScriptedTranscriber()
        ),
    )


configure_logging()
# Suppresses one INFO record for each poll of the dev panel and each periodic task.
logging.disable(logging.INFO)
app = create_app(settings, create_integrations())
app.register_blueprint(routes.blueprint)
create_socket_server(app, settings, async_mode="threading")
celery = create_celery(app, settings)
