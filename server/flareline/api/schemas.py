"""Base classes and field types shared by every feature's schemas."""

import re
from datetime import UTC, date, datetime
from typing import Annotated, Any, TypeVar
from zoneinfo import available_timezones

from pydantic import AfterValidator, AwareDatetime, BaseModel, BeforeValidator, ConfigDict, Field, Strict
from pydantic.alias_generators import to_camel

from flareline.errors import ErrorCode

# The characters that JavaScript's trim() removes. The default set of str.strip() differs.
JAVASCRIPT_WHITESPACE = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)
UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")
MIN_YEAR = 1970
MAX_YEAR = 2999
TIME_ZONE_NAMES = available_timezones()


def validate_characters(value: object) -> object:
    if isinstance(value, str) and UNSTORABLE_CHARACTER.search(value):
        raise ValueError("text must not contain NUL or an unpaired surrogate")
    return value


def trim_text(value: object) -> object:
    validate_characters(value)
    return value.strip(JAVASCRIPT_WHITESPACE) if isinstance(value, str) else value


def trim_optional_text(value: object) -> object:
    trimmed_value = trim_text(value)
    return None if trimmed_value == "" else trimmed_value


def parse_iso_time(value: object) -> object:
    # pydantic's own parser also accepts a number as a Unix time.
    return datetime.fromisoformat(value) if isinstance(value, str) else value


def parse_iso_date(value: object) -> object:
    return date.fromisoformat(value) if isinstance(value, str) else value


def validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year={value.year} is outside {MIN_YEAR}..{MAX_YEAR}")
    return value


def convert_to_utc(value: datetime) -> datetime:
    validate_year(value)
    return value.astimezone(UTC)


def validate_time_zone_name(value: str) -> str:
    if value not in TIME_ZONE_NAMES:
        raise ValueError("expected an IANA time zone name, such as Asia/Bangkok")
    return value


def reject_null(value: object) -> object:
    if value is None:
        raise ValueError("the field may be omitted but must not be null")
    return value


def remove_null_variant(schema: dict[str, Any]) -> None:
    value_schema, _null_schema = schema.pop("anyOf")
    del schema["default"]
    schema.update(value_schema)


# Put these after Field(...) in an annotation, so that length limits apply to the trimmed text.
Untrimmed = BeforeValidator(validate_characters)
Trimmed = BeforeValidator(trim_text)
TrimmedOrNone = BeforeValidator(trim_optional_text)

Timestamp = Annotated[AwareDatetime, Strict(), BeforeValidator(parse_iso_time), AfterValidator(convert_to_utc)]
CalendarDate = Annotated[date, Strict(), BeforeValidator(parse_iso_date), AfterValidator(validate_year)]
TimeZoneName = Annotated[str, AfterValidator(validate_time_zone_name)]

ValueT = TypeVar("ValueT")
# A field that may be absent from the JSON object (None in Python) but is never null.
Omittable = Annotated[ValueT | None, BeforeValidator(reject_null), Field(json_schema_extra=remove_null_variant)]


class Schema(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True)


class ResponseSchema(Schema):
    model_config = ConfigDict(from_attributes=True, validate_by_alias=False)


class ErrorResponse(ResponseSchema):
    code: ErrorCode
    message: str
    field_errors: Omittable[dict[str, str]] = None
