from pydantic import Field

from app.schemas.common import PageQuery, PhoneNumberInput


class CollectionQuery(PageQuery):
    """The default page holds all of an account's greetings, groups or blocked prefixes."""

    limit: int = Field(default=200, ge=1, le=1000)


class NumberFilterQuery(CollectionQuery):
    number: PhoneNumberInput = ""
