"""The subscriber's own profile, line and preferences."""

from collections.abc import Mapping
from dataclasses import dataclass

from app.core.enums import Network, Resource
from app.core.phone_numbers import parse_mobile_number
from app.models import Profile
from app.services.access import require_active_subscription
from app.services.context import get_settings
from app.services.forwarding_check import reset_verification
from app.services.messages import count_unread_messages
from app.services.transactions import commit_changes, lock_profile
from app.services.usage import Usage, get_usage


@dataclass(frozen=True)
class AccountOverview:
    usage: Usage
    unread_message_count: int
    delayed_network: Network | None


def get_account_overview(profile: Profile) -> AccountOverview:
    return AccountOverview(
        usage=get_usage(profile),
        unread_message_count=count_unread_messages(profile.id),
        delayed_network=get_settings().delayed_network,
    )


def update_line(profile: Profile, phone_number: str, network: Network) -> None:
    phone_e164 = parse_mobile_number(phone_number)
    lock_profile(profile.id)
    # The setup wizard asks for the number before the first purchase.
    if profile.service_number is not None:
        require_active_subscription(profile)
    # Forwarding belongs to the SIM, so it survives neither a new number nor a new carrier.
    if (phone_e164, network) != (profile.phone_e164, profile.network):
        profile.phone_e164 = phone_e164
        profile.network = network
        reset_verification(profile)
    commit_changes(profile.id, Resource.ME)


def record_forwarding_deactivation(profile: Profile) -> None:
    reset_verification(lock_profile(profile.id))
    commit_changes(profile.id, Resource.ME)


def update_preferences(profile: Profile, preferences: Mapping[str, bool]) -> None:
    require_active_subscription(lock_profile(profile.id))
    for name, is_enabled in preferences.items():
        setattr(profile, name, is_enabled)
    commit_changes(profile.id, Resource.ME)
