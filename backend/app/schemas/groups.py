from datetime import datetime
from uuid import UUID

from pydantic import Field, field_validator

from app.models.group import MAX_GROUP_NAME_LENGTH
from app.schemas.common import PhoneNumberInput, RequestSchema, ResponseSchema, StorableText
from app.schemas.greetings import GreetingRule


class Group(ResponseSchema):
    id: UUID
    name: str
    member_count: int
    greeting_id: UUID | None
    """The group's greeting, which is deleted with the group."""
    created_at: datetime


class GroupPage(ResponseSchema):
    items: list[Group]
    next_cursor: str | None


class GroupName(RequestSchema):
    name: StorableText = Field(min_length=1, max_length=MAX_GROUP_NAME_LENGTH)

    @field_validator("name", mode="before")
    @classmethod
    def collapse_whitespace(cls, name: object) -> object:
        return " ".join(name.split()) if isinstance(name, str) else name


class GroupMember(ResponseSchema):
    id: UUID
    group_id: UUID
    number_e164: str
    label: str | None
    greetings: list[GreetingRule]
    """The caller and group greetings that match this number. The first one plays."""


class GroupMemberPage(ResponseSchema):
    items: list[GroupMember]
    next_cursor: str | None


class NewGroupMember(RequestSchema):
    number_e164: PhoneNumberInput
    label: StorableText | None = Field(default=None, max_length=200)


class NewGroupMembers(RequestSchema):
    members: list[NewGroupMember] = Field(min_length=1, max_length=10_000)


class AddedGroupMembers(ResponseSchema):
    added_count: int
    duplicate_count: int
    """Numbers that were skipped because the group or the request already had them."""
