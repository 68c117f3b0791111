from app.schemas.common import RequestSchema


class AccountDeletionQuery(RequestSchema):
    forwarding_deactivated: bool = False
    """The user's confirmation, required once the account has subscribed."""
