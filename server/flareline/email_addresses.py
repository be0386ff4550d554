from functools import partial
from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field

from flareline.api.schemas import Trimmed

# Only the syntax is checked. test_environment also admits the reserved top-level domain "test".
parse_email = partial(validate_email, check_deliverability=False, test_environment=True)


def normalize_email(email: str) -> str:
    return parse_email(email).normalized.lower()


def validate_ascii_local_part(email: str) -> str:
    # Flask-Mail cannot send to any other address.
    if not parse_email(email).local_part.isascii():
        raise ValueError("expected only ASCII characters before the @")
    return email


def encode_email_domain(email: str) -> str:
    """Apply IDNA 2008. Flask-Mail would apply IDNA 2003, which turns a domain with a sharp s into another domain."""
    address = parse_email(email)
    return f"{address.local_part}@{address.ascii_domain}"


Email = Annotated[str, Field(max_length=254), Trimmed, AfterValidator(normalize_email)]
NewEmail = Annotated[Email, AfterValidator(validate_ascii_local_part)]
