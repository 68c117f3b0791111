from app.api.authentication import create_subscriber_blueprint, get_current_profile
from app.api.spec import define_endpoint
from app.schemas.auth import AccessToken, PasswordUpdate
from app.schemas.me import ForwardingCheck, LineUpdate, Me, PreferencesUpdate
from app.services import auth, forwarding_check, profiles

blueprint = create_subscriber_blueprint("me")


def serialize_current_profile() -> Me:
    profile = get_current_profile()
    return Me.from_sources(
        profiles.get_account_overview(profile),
        profile,
        has_password=profile.password_hash is not None,
        preferences=profile,
    )


@blueprint.get("/me")
@define_endpoint(Me)
def get_me() -> Me:
    """Return the profile with its subscription, today's usage and its preferences."""
    return serialize_current_profile()


@blueprint.put("/me/line")
@define_endpoint(Me)
def update_line(json: LineUpdate) -> Me:
    """Set the mobile number and its network. A change resets forwarding_verified."""
    profiles.update_line(get_current_profile(), json.phone_e164, json.network)
    return serialize_current_profile()


@blueprint.patch("/me/preferences")
@define_endpoint(Me)
def update_preferences(json: PreferencesUpdate) -> Me:
    """Change the given notification and screening preferences."""
    profiles.update_preferences(get_current_profile(), json.model_dump(exclude_none=True))
    return serialize_current_profile()


@blueprint.put("/me/password")
@define_endpoint(AccessToken)
def set_password(json: PasswordUpdate) -> AccessToken:
    """Set the password with a fresh code. Every earlier session is revoked."""
    access_token = auth.set_password(get_current_profile(), json.code, json.password)
    return AccessToken(access_token=access_token)


@blueprint.delete("/me/forwarding")
@define_endpoint(Me)
def record_forwarding_deactivation() -> Me:
    """Reset forwarding_verified after the deactivation code was dialled or a check failed."""
    profiles.record_forwarding_deactivation(get_current_profile())
    return serialize_current_profile()


@blueprint.post("/me/forwarding-check")
@define_endpoint(ForwardingCheck)
def start_forwarding_check() -> ForwardingCheck:
    """Start the two minutes in which a forwarded call verifies the line."""
    return ForwardingCheck.model_validate(forwarding_check.start_check(get_current_profile()))


@blueprint.get("/me/forwarding-check")
@define_endpoint(ForwardingCheck)
def get_forwarding_check() -> ForwardingCheck:
    """Return the state of the latest forwarding check."""
    return ForwardingCheck.model_validate(forwarding_check.get_check(get_current_profile()))
