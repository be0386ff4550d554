import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field

from flareline.api.schemas import TrimmedOrNone

PHONE_NUMBER_PATTERN = re.compile(r"\+?[0-9 ()./-]+")
MIN_DIGIT_COUNT = 5


def normalize_characters(value: object) -> object:
    # Japanese and Chinese keyboards type full-width digits and punctuation.
    return unicodedata.normalize("NFKC", value) if isinstance(value, str) else value


def validate_phone_number(value: str | None) -> str | None:
    if value and not (PHONE_NUMBER_PATTERN.fullmatch(value) and sum(map(str.isdigit, value)) >= MIN_DIGIT_COUNT):
        raise ValueError(f"expected {PHONE_NUMBER_PATTERN.pattern} with at least {MIN_DIGIT_COUNT} digits")
    return value


PhoneNumber = Annotated[
    str | None,
    Field(max_length=30),
    BeforeValidator(normalize_characters),
    TrimmedOrNone,
    AfterValidator(validate_phone_number),
]
