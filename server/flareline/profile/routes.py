from flask import Blueprint

from flareline.api.operations import define_operation
from flareline.auth.guards import get_current_session, get_current_user, require_role
from flareline.profile import service
from flareline.profile.schemas import ChangePasswordRequest, DeleteAccountRequest, UpdateProfileRequest
from flareline.users.models import Role
from flareline.users.schemas import UserResponse

blueprint = Blueprint("profile", __name__)


@blueprint.patch("/me")
@require_role(*Role)
@define_operation("updateProfile", {200: UserResponse})
def update_profile(json: UpdateProfileRequest) -> UserResponse:
    """Change the caller's name or phone number."""
    return UserResponse.model_validate(service.update_profile(user=get_current_user(), changes=json))


@blueprint.post("/me/password")
@require_role(*Role)
@define_operation("changePassword", {204: None}, errors=(429,))
def change_password(json: ChangePasswordRequest) -> tuple[str, int]:
    """Change the caller's password, and revoke their other sessions."""
    service.change_password(
        session=get_current_session(), current_password=json.current_password, new_password=json.new_password
    )
    return "", 204


@blueprint.post("/me/deletion")
@require_role(*Role)
@define_operation("deleteAccount", {204: None}, errors=(409, 429))
def delete_account(json: DeleteAccountRequest) -> tuple[str, int]:
    """Remove the caller's contact details and access. Their reports and updates stay."""
    service.delete_account(user=get_current_user(), password=json.password)
    return "", 204
