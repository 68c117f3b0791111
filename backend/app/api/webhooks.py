from flask import Blueprint, Response

from app.api.responses import create_empty_response
from app.api.spec import define_endpoint
from app.schemas.subscriptions import AppleNotification
from app.services import subscriptions

blueprint = Blueprint("webhooks", __name__)


@blueprint.post("/webhooks/apple")
@define_endpoint()
def receive_apple_notification(json: AppleNotification) -> Response:
    """Receive an App Store Server Notification, version 2. Its signature is the credential."""
    subscriptions.handle_apple_notification(json.signed_payload)
    return create_empty_response()
