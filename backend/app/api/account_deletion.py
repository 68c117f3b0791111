from flask import Response

from app.api.authentication import create_subscriber_blueprint, get_current_profile
from app.api.responses import create_empty_response
from app.api.spec import define_endpoint
from app.schemas.account_deletion import AccountDeletionQuery
from app.services import account_deletion

blueprint = create_subscriber_blueprint("account_deletion")


@blueprint.delete("/me")
@define_endpoint()
def delete_account(query: AccountDeletionQuery) -> Response:
    """Delete the account with its rows and audio. Store billing is not cancelled."""
    account_deletion.delete_account(
        get_current_profile().id, forwarding_deactivated=query.forwarding_deactivated
    )
    return create_empty_response()
