"""One production stack for each pytest process, and a new account for each test."""

import pytest

from tests.support.production.clients import AppClient, create_subscriber
from tests.support.production.stack import ProductionStack

pytest.register_assert_rewrite("tests.faults.calls")

SERVICE_NUMBERS = [f"+39065550{index:04d}" for index in range(100)]


@pytest.fixture(scope="session")
def stack(tmp_path_factory):
    directory = tmp_path_factory.mktemp("stack")
    # The job of a killed worker is attempted again only after JOB_TIMEOUT_S.
    with ProductionStack(directory, JOB_TIMEOUT_S="20") as stack:
        (directory / "numbers.txt").write_text("\n".join(SERVICE_NUMBERS))
        stack.run_operator_command("numbers", "import", directory / "numbers.txt")
        yield stack


@pytest.fixture
def phone(stack):
    """An app that has not signed in."""
    return AppClient(stack)


@pytest.fixture
def subscriber(stack):
    return create_subscriber(stack, "basic")


@pytest.fixture
def premium_subscriber(stack):
    return create_subscriber(stack, "premium")


@pytest.fixture
def restart_api(stack):
    """After another test's Redis outage, the rate limiter avoids Redis for up to half a minute."""
    stack.api.restart()
