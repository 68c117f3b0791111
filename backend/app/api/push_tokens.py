from flask import Response

from app.api.authentication import create_subscriber_blueprint, get_current_session
from app.api.responses import create_empty_response
from app.api.spec import define_endpoint
from app.schemas.push_tokens import PushTokenRegistration
from app.services import notifications

blueprint = create_subscriber_blueprint("push_tokens")


@blueprint.put("/push-tokens")
@define_endpoint()
def register_push_token(json: PushTokenRegistration) -> Response:
    """Set the token of this device. It moves to the account that registered it last."""
    notifications.register_push_token(get_current_session(), json.token, json.device, json.platform)
    return create_empty_response()
