"""The test logins of accounts.json, and private copies of them for end-to-end tests."""

from datetime import timedelta
from enum import StrEnum, auto
from functools import cache
from pathlib import Path

from pydantic import BaseModel, TypeAdapter
from sqlalchemy import func, select

from app.core.enums import Network, Plan, Store, SubscriptionStatus
from app.models import Profile, ServiceNumber, db
from app.services import auth, profiles, service_numbers, subscriptions
from app.services.context import get_current_time
from dev.sample_data import load_sample_data

SAMPLE_PHONE_NUMBER = "+393335550100"
FIRST_SERVICE_NUMBER = 390255500142
FREE_NUMBER_COUNT = 20
EXPIRED_ACCOUNT_AGE = timedelta(days=10)


class AccountTemplate(StrEnum):
    PREMIUM = auto()
    BASIC = auto()
    EXPIRED = auto()
    NEW = auto()


class Login(BaseModel):
    email: str
    password: str


TEST_LOGINS = TypeAdapter(list[Login]).validate_json(
    Path(__file__).with_name("accounts.json").read_bytes()
)


def create_missing_test_logins() -> None:
    """The local part of each address names its template."""
    for login in TEST_LOGINS:
        if auth.find_profile_by_email(login.email) is None:
            template = AccountTemplate(login.email.partition("@")[0])
            create_account(login, template, with_sample_data=True)


def create_account(login: Login, template: AccountTemplate, *, with_sample_data: bool) -> None:
    _refill_number_pool()
    profile = auth.create_profile(login.email)
    profile.password_hash = _hash_password(login.password)
    db.session.commit()
    if template is AccountTemplate.NEW:
        return

    is_expired = template is AccountTemplate.EXPIRED
    last_active_at = get_current_time() - (EXPIRED_ACCOUNT_AGE if is_expired else timedelta(0))
    plan = Plan.BASIC_YEAR if template is AccountTemplate.BASIC else Plan.PREMIUM_YEAR
    _activate_line(profile, plan)
    profile.last_forwarded_call_at = last_active_at
    if with_sample_data:
        load_sample_data(profile, last_active_at)
    if is_expired:
        profile.subscription.status = SubscriptionStatus.EXPIRED
        profile.subscription.period_end = last_active_at
        profile.subscription.auto_renews = False
        # The fake store reports every purchase as active, so this one is never polled.
        profile.subscription.next_refresh_at = None
    db.session.commit()


def _activate_line(profile: Profile, plan: Plan) -> None:
    profiles.update_line(profile, SAMPLE_PHONE_NUMBER, Network.TIM)
    subscriptions.register_purchase(profile, Store.APPLE, f"dev:{plan}:{profile.id}")
    profile.forwarding_verified = True


def _refill_number_pool() -> None:
    pool_size = db.session.scalars(select(func.count()).select_from(ServiceNumber)).one()
    missing_count = FREE_NUMBER_COUNT - service_numbers.count_free_numbers()
    if missing_count > 0:
        next_number = FIRST_SERVICE_NUMBER + pool_size
        service_numbers.import_numbers(
            [f"+{next_number + index}" for index in range(missing_count)]
        )


@cache
def _hash_password(password: str) -> str:
    return auth.password_hasher.hash(password)
