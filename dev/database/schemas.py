"""Reads and validates the files in data/."""

import tomllib
from datetime import timedelta
from pathlib import Path
from typing import Literal

from pydantic import TypeAdapter

from flareline.api.schemas import Schema
from flareline.report_records.models import ProductionStatus, ReportStatus, ReportType
from flareline.users.models import Role, UserStatus

DATA_DIRECTORY = Path(__file__).parent / "data"

Table = list[list[str | int]]


class SampleSchema(Schema, extra="forbid"):
    pass


class SampleUser(SampleSchema):
    email: str
    full_name: str
    company_name: str
    supplier_code: str | None = None
    phone_number: str | None = None
    is_email_confirmed: bool = True
    role: Role = Role.SUPPLIER
    status: UserStatus = UserStatus.ACTIVE
    reject_reason: str | None = None
    age: timedelta = timedelta(days=180)


class SampleAccounts(SampleSchema):
    password: str
    test_logins: dict[Role, SampleUser]
    other_users: list[SampleUser]


class SampleEntry(SampleSchema):
    author: str
    delay: timedelta


class SampleAcknowledgement(SampleEntry):
    kind: Literal["acknowledgement", "takeover"]


class SampleReply(SampleEntry):
    kind: Literal["reply"]
    note: str | None = None
    files: tuple[str, ...] = ()
    has_injuries: bool | None = None
    production_status: ProductionStatus | None = None
    recovery_delay: timedelta | None = None
    affected_parts: str | None = None
    stock_cover_days: int | None = None


class SampleUpdate(SampleEntry):
    to_status: ReportStatus | None = None
    action: str | None = None
    note: str | None = None
    files: tuple[str, ...] = ()


class SampleReport(SampleSchema):
    supplier: str
    age: timedelta
    type: ReportType
    location: str
    description: str
    has_injuries: bool | None = None
    production_status: ProductionStatus | None = None
    files: tuple[str, ...] = ()
    updates: tuple[SampleUpdate | SampleReply | SampleAcknowledgement, ...] = ()


def read_accounts() -> SampleAccounts:
    return SampleAccounts.model_validate_json((DATA_DIRECTORY / "accounts.json").read_bytes())


def read_reports() -> list[SampleReport]:
    return TypeAdapter(list[SampleReport]).validate_python(_read_toml("reports.toml")["reports"])


def read_documents() -> dict[str, Table]:
    return TypeAdapter(dict[str, Table]).validate_python(_read_toml("documents.toml"))


def _read_toml(file_name: str) -> dict[str, object]:
    return tomllib.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))
