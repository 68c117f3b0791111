"""In-process stand-ins for time, mail, the queue, live events and the speech model."""

from datetime import UTC, datetime, timedelta

from app.core.transcript import TranscribedWord
from app.integrations.job_queue import QueueUnavailableError
from app.integrations.mail import MailUnavailableError


class FakeClock:
    def __init__(self):
        self.current_time = datetime(2027, 1, 15, 9, 0, tzinfo=UTC)

    def get_current_time(self):
        return self.current_time

    def set_time(self, iso_time):
        self.current_time = datetime.fromisoformat(iso_time)

    def advance_time(self, **duration):
        self.current_time += timedelta(**duration)


class FakeMailer:
    def __init__(self):
        self.emails = []
        self.is_available = True

    def send_email(self, email):
        if not self.is_available:
            raise MailUnavailableError("FakeMailer.is_available is False")
        self.emails.append(email)

    def get_latest_code(self):
        return self.emails[-1].subject.split()[0]


class FakeJobQueue:
    def __init__(self):
        self.entries = []
        self.is_available = True

    def enqueue_job(self, kind, job_id, delay_s):
        if not self.is_available:
            raise QueueUnavailableError("FakeJobQueue.is_available is False")
        self.entries.append((kind, job_id, delay_s))


class FakeEventPublisher:
    def __init__(self):
        self.changed_resources = []

    def publish_change(self, session_ids, resources):
        if session_ids:
            self.changed_resources.extend(resources)


class FakeTranscriber:
    """Returns `text` at two words a second, after failing `failure_count` times."""

    def __init__(self):
        self.text = "Ciao, richiamami appena puoi."
        self.failure_count = 0
        self.attempt_count = 0

    def transcribe_audio(self, audio):
        self.attempt_count += 1
        if self.attempt_count <= self.failure_count:
            raise RuntimeError(f"scripted failure of attempt_count={self.attempt_count}")
        return [TranscribedWord(word, index * 500) for index, word in enumerate(self.text.split())]
