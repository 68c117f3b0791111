from itertools import count
from uuid import uuid4

import pytest
from cryptography.fernet import Fernet

from app.config import Settings
from app.core.enums import Network, Plan, Store, SubscriptionStatus
from app.factory import create_app
from app.integrations.container import Integrations
from app.integrations.storage import EncryptedAudioStorage
from app.integrations.synthesis import PicoSynthesizer
from app.models import Base, Profile, ServiceNumber, Subscription, db
from app.services.job_execution import run_job
from app.services.sessions import start_session
from app.workers.celery_app import JOB_HANDLERS
from dev import local_servers
from dev.fakes.billing import FakeStoreClient
from dev.fakes.push import FakePushSender
from tests.support import fakes
from tests.support.clients import SubscriberClient, TelephonyClient
from tests.support.settings import TEST_REDIS_URL, TEST_SETTINGS


def pytest_sessionstart():
    local_servers.check_servers()


@pytest.fixture(scope="session")
def database_url():
    """A migrated database of this pytest process."""
    url = local_servers.build_database_url(f"rispondo_test_{uuid4().hex[:8]}")
    local_servers.prepare_database(url)
    yield url
    local_servers.drop_database(url)


@pytest.fixture
def settings(request, database_url):
    """Override fields with `@pytest.mark.settings(name=value)`."""
    marker = request.node.get_closest_marker("settings")
    values = TEST_SETTINGS | (marker.kwargs if marker else {})
    redis_key_prefix = f"test-{uuid4().hex}"
    yield Settings(database_url=database_url, redis_key_prefix=redis_key_prefix, **values)
    local_servers.delete_redis_keys(TEST_REDIS_URL, redis_key_prefix)


@pytest.fixture
def clock():
    return fakes.FakeClock()


@pytest.fixture
def pushes():
    """The `{token, data}` of each push that was sent."""
    return []


@pytest.fixture
def integrations(clock, pushes, tmp_path):
    return Integrations(
        audio_storage=EncryptedAudioStorage(
            (tmp_path / "audio").as_uri(), [Fernet.generate_key().decode()]
        ),
        clock=clock,
        event_publisher=fakes.FakeEventPublisher(),
        job_queue=fakes.FakeJobQueue(),
        mailer=fakes.FakeMailer(),
        push_sender=FakePushSender(pushes.append),
        store_clients={store: FakeStoreClient() for store in Store},
        synthesizer=PicoSynthesizer(),
        transcriber=fakes.FakeTranscriber(),
    )


@pytest.fixture
def app(settings, integrations):
    app = create_app(settings, integrations)
    yield app
    with app.app_context():
        for table in reversed(Base.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
        db.engine.dispose()


@pytest.fixture
def client(app):
    """A client without a credential."""
    return app.test_client()


@pytest.fixture
def telephony(app, settings):
    return TelephonyClient(app, settings.telephony_secret.get_secret_value())


@pytest.fixture
def create_subscriber(app, clock):
    """Create an account with a verified line, and return its signed-in client."""
    indexes = count()

    def create(plan=Plan.PREMIUM_YEAR, status=SubscriptionStatus.ACTIVE, **profile_fields):
        index = next(indexes)
        defaults = {
            "email": f"subscriber{index}@example.com",
            "created_at": clock.get_current_time(),
            "phone_e164": f"+39349555{index:04d}",
            "network": Network.TIM,
            "service_number": f"+39065550{index:04d}",
            "forwarding_verified": True,
            "subscription": Subscription(plan=plan, status=status),
        }
        profile = Profile(**defaults | profile_fields)
        with app.app_context():
            if profile.service_number:
                db.session.merge(
                    ServiceNumber(number_e164=profile.service_number, is_assigned=True)
                )
                db.session.flush()
            db.session.add(profile)
            db.session.flush()
            return SubscriberClient(app, start_session(profile.id), profile)

    return create


@pytest.fixture
def subscriber(create_subscriber):
    """A Premium subscriber."""
    return create_subscriber()


@pytest.fixture
def call_service(app):
    """Call a service function as a worker would, in its own application context."""

    def call(function, *arguments):
        with app.app_context():
            return function(*arguments)

    return call


@pytest.fixture
def run_jobs(call_service, clock, integrations):
    """Run the queued jobs and their retries, advancing the clock by each delay."""

    def run():
        while integrations.job_queue.entries:
            kind, job_id, delay_s = integrations.job_queue.entries.pop(0)
            clock.advance_time(seconds=delay_s)
            call_service(run_job, job_id, JOB_HANDLERS[kind])

    return run
