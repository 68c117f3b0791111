from flask import Response

from app.api.authentication import create_subscriber_blueprint, get_current_session
from app.api.responses import create_empty_response
from app.api.spec import define_endpoint
from app.schemas.auth import AccessToken
from app.services import sessions

blueprint = create_subscriber_blueprint("sessions")


@blueprint.post("/auth/refresh")
@define_endpoint(AccessToken)
def renew_session() -> AccessToken:
    """Extend the session to 90 days from now."""
    return AccessToken(access_token=sessions.renew_session(get_current_session().id))


@blueprint.delete("/auth/session")
@define_endpoint()
def revoke_session() -> Response:
    """Sign out, which also removes the device's push token."""
    sessions.revoke_session(get_current_session().id)
    return create_empty_response()
