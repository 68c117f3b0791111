import datetime as dt
from uuid import UUID

from pydantic import StrictBool

from app.core.enums import ForwardingCheckState, Network, Plan, Store, SubscriptionStatus
from app.schemas.common import PhoneNumberInput, RequestSchema, ResponseSchema


class Subscription(ResponseSchema):
    plan: Plan
    status: SubscriptionStatus
    period_end: dt.datetime | None
    store: Store | None
    auto_renews: bool


class Usage(ResponseSchema):
    date: dt.date
    """Today in Europe/Rome."""
    resets_at: dt.datetime
    full_messages: int
    message_limit: int | None
    """Null unless the plan is Basic."""
    answered_call_count: int


class Preferences(ResponseSchema):
    notify_messages: bool
    notify_missed_calls: bool
    reject_withheld: bool
    reject_known_spam: bool


class Me(ResponseSchema):
    id: UUID
    email: str
    has_password: bool
    locale: str
    created_at: dt.datetime
    phone_e164: str | None
    network: Network | None
    service_number: str | None
    forwarding_verified: bool
    last_forwarded_call_at: dt.datetime | None
    delayed_network: Network | None
    """The network whose forwarded calls can arrive late."""
    unread_message_count: int
    subscription: Subscription
    usage: Usage
    preferences: Preferences


class LineUpdate(RequestSchema):
    phone_e164: PhoneNumberInput
    network: Network


class PreferencesUpdate(RequestSchema, extra="forbid"):
    notify_messages: StrictBool | None = None
    notify_missed_calls: StrictBool | None = None
    reject_withheld: StrictBool | None = None
    reject_known_spam: StrictBool | None = None


class ForwardingCheck(ResponseSchema):
    state: ForwardingCheckState
    remaining_s: int
