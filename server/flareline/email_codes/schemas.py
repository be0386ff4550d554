from typing import Annotated

from pydantic import AfterValidator, Field

from flareline.api.schemas import Schema, Untrimmed
from flareline.email_addresses import Email
from flareline.users.schemas import NewPassword


def normalize_code(code: str) -> str:
    """Convert the digits of any script to ASCII, and drop every other character."""
    return "".join(str(int(character)) for character in code if character.isdecimal())


class EmailCodeRequest(Schema):
    email: Email


class ConfirmEmailRequest(EmailCodeRequest):
    code: Annotated[str, Field(max_length=100, repr=False), Untrimmed, AfterValidator(normalize_code)]


class ConfirmPasswordResetRequest(ConfirmEmailRequest):
    new_password: NewPassword
