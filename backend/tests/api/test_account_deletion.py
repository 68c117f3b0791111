from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select

from app.core.enums import SubscriptionStatus
from app.models import Base, db
from app.services.audio_purge import purge_deleted_audio
from tests.support.clients import CALLER_NUMBER, get_error
from tests.support.purchases import NEW_ACCOUNT, ScriptedPurchase

CONFIRMED_DELETION_PATH = "/me?forwarding_deactivated=true"


@pytest.fixture
def populate_account(telephony, integrations):
    """Give an account a row in every table, a message's audio and a greeting's audio."""

    def populate(subscriber):
        user_id = subscriber.user_id
        purchase = ScriptedPurchase(
            integrations, f"new-{user_id}", replaced_transaction_id=f"old-{user_id}"
        )
        purchase.submit_as(subscriber)
        subscriber.register_push_token(f"token-{user_id}")
        telephony.place_call(subscriber)
        subscriber.post("/auth/code", json={"email": subscriber.email})
        subscriber.post("/blocks", json={"number_e164": "+390255500911", "reason": "spam"})
        subscriber.post("/blocked-prefixes", json={"prefix": "+390843"})
        group_id = subscriber.post("/groups", json={"name": "Famiglia"}).json["id"]
        members = [{"number_e164": CALLER_NUMBER}]
        subscriber.post(f"/groups/{group_id}/members", json={"members": members})
        greeting_id = subscriber.post("/greetings", json={"kind": "default"}).json["id"]
        subscriber.put(
            f"/greetings/{greeting_id}/text", json={"tts_text": "Ciao", "language": "it"}
        )

    return populate


def count_rows(app):
    with app.app_context():
        return {
            name: db.session.scalar(select(func.count()).select_from(table))
            for name, table in Base.metadata.tables.items()
            if name != "service_numbers"
        }


def list_audio_keys(integrations):
    return {audio.audio_key for audio in integrations.audio_storage.list_audio()}


def run_delete_command(app, *arguments, standard_input=None):
    return app.test_cli_runner().invoke(
        args=["accounts", "delete", *arguments], input=standard_input
    )


def test_deletion_removes_exactly_the_rows_of_the_account(app, create_subscriber, populate_account):
    populate_account(create_subscriber())
    expected_counts = count_rows(app)
    subscriber = create_subscriber()
    populate_account(subscriber)

    subscriber.delete(CONFIRMED_DELETION_PATH)

    assert all(expected_counts.values()), "populate_account must fill every table"
    assert count_rows(app) == expected_counts


def test_deletion_removes_exactly_the_audio_of_the_account(
    subscriber, create_subscriber, populate_account, integrations
):
    populate_account(create_subscriber())
    expected_keys = list_audio_keys(integrations)
    populate_account(subscriber)

    subscriber.delete(CONFIRMED_DELETION_PATH)

    assert len(expected_keys) == 2
    assert list_audio_keys(integrations) == expected_keys


def test_audio_that_outlives_a_storage_outage_is_purged(
    subscriber, telephony, integrations, tmp_path, clock, call_service
):
    telephony.place_call(subscriber)
    audio_directory = tmp_path / "audio"
    unmounted_directory = audio_directory.rename(tmp_path / "unmounted")
    audio_directory.touch()
    assert subscriber.delete(CONFIRMED_DELETION_PATH).status_code == 204
    audio_directory.unlink()
    unmounted_directory.rename(audio_directory)
    clock.current_time = datetime.now(UTC) + timedelta(hours=2)

    call_service(purge_deleted_audio)

    assert list_audio_keys(integrations) == set()


def test_deletion_revokes_the_session(subscriber):
    subscriber.delete(CONFIRMED_DELETION_PATH)

    assert get_error(subscriber.get("/me")) == (401, "unauthorized")


@pytest.mark.parametrize("forwarding_verified", [True, False])
def test_account_with_a_line_must_confirm_that_forwarding_is_off(
    create_subscriber, forwarding_verified
):
    subscriber = create_subscriber(forwarding_verified=forwarding_verified)

    assert get_error(subscriber.delete("/me")) == (409, "forwarding_not_deactivated")
    assert subscriber.get("/me").status_code == 200


def test_account_whose_number_was_released_must_confirm_that_forwarding_is_off(create_subscriber):
    subscriber = create_subscriber(
        status=SubscriptionStatus.EXPIRED, service_number=None, forwarding_verified=False
    )

    assert get_error(subscriber.delete("/me")) == (409, "forwarding_not_deactivated")


def test_account_without_a_line_needs_no_confirmation(create_subscriber):
    assert create_subscriber(**NEW_ACCOUNT).delete("/me").status_code == 204


def test_expired_account_can_be_deleted(create_subscriber):
    subscriber = create_subscriber(status=SubscriptionStatus.EXPIRED)

    assert subscriber.delete(CONFIRMED_DELETION_PATH).status_code == 204


def test_command_deletes_an_account_by_email_in_any_case(app, subscriber):
    run_delete_command(app, f" {subscriber.email.upper()} ", "--yes")

    assert subscriber.get("/me").status_code == 401


def test_declined_command_keeps_the_account(app, subscriber):
    run_delete_command(app, subscriber.email, standard_input="n")

    assert subscriber.get("/me").status_code == 200


@pytest.mark.parametrize(
    ("email", "expected_message"),
    [
        ("nobody@example.com", "No account has email=nobody@example.com"),
        ("nobody", "Invalid value"),
    ],
)
def test_command_explains_an_unusable_email(app, email, expected_message):
    assert expected_message in run_delete_command(app, email, "--yes").stderr
