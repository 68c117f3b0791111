from functools import partial

import pytest

from tests.support.purchases import NEW_ACCOUNT, ScriptedPurchase


@pytest.fixture
def create_account(create_subscriber):
    """Create an account that has never paid."""
    return partial(create_subscriber, **NEW_ACCOUNT)


@pytest.fixture
def account(create_account):
    return create_account()


@pytest.fixture
def create_purchase(integrations):
    return partial(ScriptedPurchase, integrations)


@pytest.fixture
def purchase(account, create_purchase):
    """An active purchase that `account` has submitted."""
    purchase = create_purchase()
    assert purchase.submit_as(account).status_code == 200
    return purchase


@pytest.fixture
def run_numbers_command(app):
    def run(*arguments, standard_input=None):
        return app.test_cli_runner().invoke(args=["numbers", *arguments], input=standard_input)

    return run


@pytest.fixture
def import_numbers(run_numbers_command):
    def run(*lines):
        return run_numbers_command("import", "-", standard_input="\n".join(lines))

    return run
