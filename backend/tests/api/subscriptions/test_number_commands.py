from datetime import timedelta

import pytest

from app.core.enums import Plan, SubscriptionStatus
from app.models import Subscription


@pytest.fixture
def create_lapsed_subscriber(create_subscriber, clock):
    def create(expired_days, status=SubscriptionStatus.EXPIRED):
        period_end = clock.get_current_time() - timedelta(days=expired_days)
        subscription = Subscription(plan=Plan.BASIC_YEAR, status=status, period_end=period_end)
        return create_subscriber(subscription=subscription)

    return create


def test_import_reads_a_spreadsheet_export(run_numbers_command, tmp_path):
    path = tmp_path / "numbers.csv"
    path.write_text("02 5550 0100;Città\r\n\r\n+39 06 5550 0100;Roma\r\n", encoding="utf-8-sig")

    run_numbers_command("import", str(path))

    assert run_numbers_command("list").stdout == "+390255500100\tfree\n+390655500100\tfree\n"


def test_import_counts_known_and_repeated_numbers_as_duplicates(import_numbers):
    import_numbers("0255500100")

    result = import_numbers("+390255500100", "0255500101", "02 5550 0101")

    assert result.stdout.splitlines()[:2] == ["Added: 1", "Duplicates: 2"]


def test_invalid_line_cancels_the_whole_import(import_numbers, run_numbers_command):
    result = import_numbers("0255500100", "12")

    assert result.exit_code == 1
    assert "line 2: '12'" in result.stderr
    assert run_numbers_command("list").stdout == ""


def test_import_without_numbers_fails(import_numbers):
    assert "no phone numbers" in import_numbers("numero").stderr


def test_list_shows_the_state_of_each_number(
    create_subscriber, import_numbers, run_numbers_command
):
    import_numbers("0255500100")
    create_subscriber(service_number="+390255500101", email="anna@example.com")
    create_subscriber(service_number="+390255500102").delete("/me?forwarding_deactivated=true")

    assert run_numbers_command("list").stdout.splitlines() == [
        "+390255500100\tfree",
        "+390255500101\tassigned\tanna@example.com",
        "+390255500102\tquarantined\tuntil 2027-04-15",
    ]


@pytest.mark.usefixtures("subscriber")
def test_list_filters_by_state(import_numbers, run_numbers_command):
    import_numbers("0255500100")

    assert run_numbers_command("list", "--state", "free").stdout == "+390255500100\tfree\n"


@pytest.mark.parametrize(
    ("expired_days", "status", "expected_state"),
    [
        (91, SubscriptionStatus.EXPIRED, "quarantined"),
        (89, SubscriptionStatus.EXPIRED, "assigned"),
        (91, SubscriptionStatus.ACTIVE, "assigned"),
    ],
)
def test_release_takes_only_the_numbers_of_long_expired_accounts(
    create_lapsed_subscriber, run_numbers_command, expired_days, status, expected_state
):
    create_lapsed_subscriber(expired_days, status)

    run_numbers_command("release", "--yes")

    assert run_numbers_command("list").stdout.split("\t")[1] == expected_state


def test_release_resets_the_line(create_lapsed_subscriber, run_numbers_command):
    subscriber = create_lapsed_subscriber(91)

    run_numbers_command("release", "--yes")

    me = subscriber.get_me()
    assert (me["service_number"], me["forwarding_verified"]) == (None, False)


def test_declined_release_changes_nothing(create_lapsed_subscriber, run_numbers_command):
    subscriber = create_lapsed_subscriber(91)

    run_numbers_command("release", standard_input="n")

    assert subscriber.get_me()["service_number"] == subscriber.service_number
