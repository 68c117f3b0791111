from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, BeforeValidator, Field

from app.core.phone_numbers import remove_separators
from app.schemas.common import RequestSchema, ResponseSchema
from app.services.sign_in_codes import CODE_LENGTH

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128


def normalize_email(text: str) -> str:
    address = validate_email(text.strip(), allow_smtputf8=False, check_deliverability=False)
    return f"{address.ascii_local_part}@{address.ascii_domain}".lower()


def normalize_code(value: object) -> object:
    return remove_separators(value) if isinstance(value, str) else value


EmailAddress = Annotated[
    str,
    Field(max_length=320, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
Code = Annotated[str, Field(pattern=f"^[0-9]{{{CODE_LENGTH}}}$"), BeforeValidator(normalize_code)]


class CodeRequest(RequestSchema):
    email: EmailAddress


class CodeSignIn(CodeRequest):
    code: Code


class PasswordSignIn(CodeRequest):
    password: str = Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)


class PasswordUpdate(RequestSchema):
    code: Code
    password: str = Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)


class AccessToken(ResponseSchema):
    access_token: str
