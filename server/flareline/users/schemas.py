from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from flareline.api.schemas import ResponseSchema, Schema, Trimmed, TrimmedOrNone, Untrimmed
from flareline.email_addresses import NewEmail
from flareline.phone_numbers import PhoneNumber
from flareline.users.models import Role, UserStatus

MAX_PASSWORD_LENGTH = 128
MAX_COMPANY_NAME_LENGTH = 120

FullName = Annotated[str, Field(min_length=1, max_length=100), Trimmed]
NewPassword = Annotated[str, Field(min_length=8, max_length=MAX_PASSWORD_LENGTH, repr=False), Untrimmed]
CurrentPassword = Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH, repr=False), Untrimmed]
CompanyName = Annotated[str, Field(min_length=1, max_length=MAX_COMPANY_NAME_LENGTH), Trimmed]
SupplierCode = Annotated[str | None, Field(max_length=40), TrimmedOrNone]


class RegisterRequest(Schema):
    full_name: FullName
    email: NewEmail
    password: NewPassword
    company_name: CompanyName
    supplier_code: SupplierCode = None
    phone_number: PhoneNumber = None


class UserResponse(ResponseSchema):
    id: UUID
    email: str
    full_name: str
    company_name: str
    supplier_code: str | None
    role: Role | None
    status: UserStatus
    reject_reason: str | None
    created_at: datetime
    approved_by: UUID | None
    phone_number: str | None
    is_email_confirmed: bool
    last_active_at: datetime | None
