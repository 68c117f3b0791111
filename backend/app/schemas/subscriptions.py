from pydantic import Field

from app.core.enums import Store
from app.schemas.common import RequestSchema, ResponseSchema
from app.schemas.opaque_token import OpaqueToken


class Availability(ResponseSchema):
    service_number_available: bool


class Purchase(RequestSchema):
    store: Store
    transaction_id: OpaqueToken
    """Apple's transaction id or Google's purchase token."""


class AppleNotification(RequestSchema):
    signed_payload: str = Field(alias="signedPayload")
