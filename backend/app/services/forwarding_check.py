"""The test that proves that the subscriber's calls are forwarded to the service number."""

import math
from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta

from app.core.caller_identity import CallerIdentity
from app.core.enums import ForwardingCheckState
from app.core.errors import ConflictError, ErrorCode
from app.models import Profile, db
from app.services.access import require_active_subscription
from app.services.context import get_current_time, get_settings
from app.services.transactions import lock_profile

CHECK_DURATION = timedelta(minutes=2)


@dataclass(frozen=True)
class ForwardingCheck:
    state: ForwardingCheckState
    remaining_s: int


def start_check(profile: Profile) -> ForwardingCheck:
    lock_profile(profile.id)
    require_active_subscription(profile)
    if profile.phone_e164 is None or profile.service_number is None:
        raise ConflictError(ErrorCode.LINE_NOT_READY, "phone_e164 and service_number must be set")
    profile.forwarding_check_deadline = get_current_time() + CHECK_DURATION
    profile.forwarding_check_passed = False
    db.session.commit()
    return get_check(profile)


def get_check(profile: Profile) -> ForwardingCheck:
    remaining_s = _get_remaining_seconds(profile)
    if profile.forwarding_check_passed:
        return ForwardingCheck(ForwardingCheckState.PASSED, remaining_s)
    if remaining_s > 0:
        return ForwardingCheck(ForwardingCheckState.PENDING, remaining_s)
    return ForwardingCheck(ForwardingCheckState.FAILED, remaining_s)


def record_forwarded_call(
    profile: Profile, caller: CallerIdentity, diverting_numbers: Collection[str]
) -> None:
    """Note the call's time, and pass a running check if the subscriber's number forwarded it."""
    profile.last_forwarded_call_at = get_current_time()
    if get_settings().trunk_sends_diversion:
        is_from_own_line = profile.phone_e164 in diverting_numbers
    else:
        is_from_own_line = profile.phone_e164 == caller.number
    if is_from_own_line and _get_remaining_seconds(profile) > 0:
        profile.forwarding_check_passed = True
        profile.forwarding_verified = True


def reset_verification(profile: Profile) -> None:
    profile.forwarding_verified = False
    profile.forwarding_check_deadline = None
    profile.forwarding_check_passed = False


def is_test_call(profile: Profile, caller: CallerIdentity) -> bool:
    """True for the subscriber's own call during a check that has passed."""
    return (
        profile.forwarding_check_passed
        and _get_remaining_seconds(profile) > 0
        and caller.number == profile.phone_e164
    )


def _get_remaining_seconds(profile: Profile) -> int:
    if profile.forwarding_check_deadline is None:
        return 0
    remaining_time = profile.forwarding_check_deadline - get_current_time()
    return max(0, math.ceil(remaining_time.total_seconds()))
