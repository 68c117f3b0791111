from pydantic import Field

from app.core.enums import DevicePlatform
from app.schemas.common import RequestSchema, StorableText
from app.schemas.opaque_token import OpaqueToken


class PushTokenRegistration(RequestSchema):
    token: OpaqueToken
    """The FCM registration token."""
    device: StorableText = Field(max_length=200)
    platform: DevicePlatform
