from typing import Annotated, Literal

from pydantic import Field

from flareline.api.pagination import PageQuery, PageResponse
from flareline.api.schemas import Omittable, ResponseSchema, Schema, TrimmedOrNone
from flareline.users.models import Role, UserStatus
from flareline.users.schemas import CompanyName, SupplierCode, UserResponse


class ApproveUserRequest(Schema):
    role: Role


class RejectUserRequest(Schema):
    reason: Annotated[str | None, Field(max_length=500), TrimmedOrNone] = None


class UpdateUserRequest(Schema):
    """An omitted field keeps its value. A null or empty supplierCode clears it."""

    role: Omittable[Role] = None
    status: Omittable[Literal[UserStatus.ACTIVE, UserStatus.DISABLED]] = None
    company_name: Omittable[CompanyName] = None
    supplier_code: SupplierCode = None


class UserListQuery(PageQuery):
    status: UserStatus | None = None
    role: Role | None = None


class UserPage(PageResponse[UserResponse]):
    pass


class UserCountsResponse(ResponseSchema):
    pending: int
