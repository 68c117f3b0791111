"""A deterministic race between a request and another transaction."""

from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from app.models import db
from tests.support.polling import wait_until

BLOCKED_LOCK_COUNT = text(
    "SELECT count(*) FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


def commit_during_request(app, statement, send_request):
    """Execute `statement`, commit once `send_request` waits for its lock, and return the result."""
    with ThreadPoolExecutor(1) as executor, app.app_context():
        db.session.execute(statement)
        future = executor.submit(send_request)
        wait_until(lambda: future.done() or db.session.scalar(BLOCKED_LOCK_COUNT))
        db.session.commit()
    return future.result()
