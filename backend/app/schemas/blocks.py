from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.core.enums import BlockReason
from app.schemas.common import PhoneNumberInput, RequestSchema, ResponseSchema


class BlockEntry(ResponseSchema):
    id: UUID
    number_e164: str
    reason: BlockReason
    blocked_count: int
    created_at: datetime


class BlockEntryPage(ResponseSchema):
    items: list[BlockEntry]
    next_cursor: str | None


class NewBlockEntry(RequestSchema):
    number_e164: PhoneNumberInput
    reason: BlockReason


class BlockedPrefix(ResponseSchema):
    id: UUID
    prefix: str
    """The start of an E.164 number, such as +390844 or +44."""
    country_name: str | None
    """In Italian, for a foreign prefix."""
    blocked_count: int
    created_at: datetime


class BlockedPrefixPage(ResponseSchema):
    items: list[BlockedPrefix]
    next_cursor: str | None


class NewBlockedPrefix(RequestSchema):
    prefix: str = Field(max_length=64)
    """As dialled from Italy: 0844, +44 or 0044."""


class Country(ResponseSchema):
    region: str
    """ISO 3166-1 alpha-2."""
    name: str
    prefix: str
    """Countries can share one, as the United States and Canada share +1."""


class CountryList(ResponseSchema):
    countries: list[Country]
