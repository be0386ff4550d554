from uuid import UUID

from flask import Blueprint

from flareline.api.operations import define_operation
from flareline.auth.guards import get_current_user, require_role
from flareline.auth.rate_limits import limit_registrations
from flareline.user_administration import registration, service
from flareline.user_administration.schemas import (
    ApproveUserRequest,
    RejectUserRequest,
    UpdateUserRequest,
    UserCountsResponse,
    UserListQuery,
    UserPage,
)
from flareline.users import service as user_service
from flareline.users.models import Role
from flareline.users.schemas import RegisterRequest, UserResponse

blueprint = Blueprint("user_administration", __name__)


@blueprint.post("/auth/register")
@define_operation("register", {201: UserResponse}, errors=(409, 429), is_public=True)
@limit_registrations
def register_user(json: RegisterRequest) -> tuple[UserResponse, int]:
    """Create an account that awaits approval."""
    return UserResponse.model_validate(registration.register_user(registration=json)), 201


@blueprint.get("/users")
@require_role(Role.ADMIN)
@define_operation("listUsers", {200: UserPage})
def list_users(query: UserListQuery) -> UserPage:
    """List accounts, newest first."""
    return UserPage.model_validate(service.list_users(query=query))


@blueprint.get("/users/counts")
@require_role(Role.ADMIN)
@define_operation("getUserCounts", {200: UserCountsResponse})
def get_user_counts() -> UserCountsResponse:
    """Count the registrations that await a decision."""
    return UserCountsResponse(pending=service.count_pending_users())


@blueprint.get("/users/<uuid:user_id>")
@require_role(Role.ADMIN)
@define_operation("getUser", {200: UserResponse}, errors=(404,))
def get_user(user_id: UUID) -> UserResponse:
    """Get an account."""
    return UserResponse.model_validate(user_service.get_user(user_id=user_id))


@blueprint.post("/users/<uuid:user_id>/approve")
@require_role(Role.ADMIN)
@define_operation("approveUser", {200: UserResponse}, errors=(404, 409))
def approve_user(user_id: UUID, json: ApproveUserRequest) -> UserResponse:
    """Activate a pending or rejected account with a role."""
    user = service.approve_user(user_id=user_id, role=json.role, actor=get_current_user())
    return UserResponse.model_validate(user)


@blueprint.post("/users/<uuid:user_id>/reject")
@require_role(Role.ADMIN)
@define_operation("rejectUser", {200: UserResponse}, errors=(404, 409))
def reject_user(user_id: UUID, json: RejectUserRequest) -> UserResponse:
    """Reject a pending account."""
    user = service.reject_user(user_id=user_id, reason=json.reason, actor=get_current_user())
    return UserResponse.model_validate(user)


@blueprint.patch("/users/<uuid:user_id>")
@require_role(Role.ADMIN)
@define_operation("updateUser", {200: UserResponse}, errors=(404, 409))
def update_user(user_id: UUID, json: UpdateUserRequest) -> UserResponse:
    """Change an account's role, status, company or supplier code."""
    return UserResponse.model_validate(service.update_user(user_id=user_id, changes=json, actor=get_current_user()))
