from flask import Blueprint

from flareline.api.client_address import get_client_address
from flareline.api.operations import define_operation
from flareline.auth.rate_limits import limit_code_calls, limit_code_emails, limit_code_emails_per_address
from flareline.email_codes import service
from flareline.email_codes.models import CodePurpose
from flareline.email_codes.schemas import ConfirmEmailRequest, ConfirmPasswordResetRequest, EmailCodeRequest

blueprint = Blueprint("email_codes", __name__)


@blueprint.post("/auth/password-reset")
@define_operation("requestPasswordReset", {204: None}, errors=(429,), is_public=True)
@limit_code_calls
@limit_code_emails_per_address
def request_password_reset(json: EmailCodeRequest) -> tuple[str, int]:
    """Email a reset code. The response is the same whether or not the account exists."""
    _request_code(json.email, CodePurpose.PASSWORD_RESET)
    return "", 204


@blueprint.post("/auth/password-reset/confirm")
@define_operation("confirmPasswordReset", {204: None}, errors=(429,), is_public=True)
@limit_code_calls
def confirm_password_reset(json: ConfirmPasswordResetRequest) -> tuple[str, int]:
    """Set a new password with a reset code, and revoke every session."""
    service.reset_password(
        email=json.email, code=json.code, new_password=json.new_password, client_address=get_client_address()
    )
    return "", 204


@blueprint.post("/auth/email-confirmation")
@define_operation("requestEmailConfirmation", {204: None}, errors=(429,), is_public=True)
@limit_code_calls
@limit_code_emails_per_address
def request_email_confirmation(json: EmailCodeRequest) -> tuple[str, int]:
    """Email a confirmation code. The response is the same whether or not the account exists."""
    _request_code(json.email, CodePurpose.EMAIL_CONFIRMATION)
    return "", 204


@blueprint.post("/auth/email-confirmation/confirm")
@define_operation("confirmEmail", {204: None}, errors=(429,), is_public=True)
@limit_code_calls
def confirm_email(json: ConfirmEmailRequest) -> tuple[str, int]:
    """Confirm an account's email address with a confirmation code."""
    service.confirm_email(email=json.email, code=json.code, client_address=get_client_address())
    return "", 204


def _request_code(email: str, purpose: CodePurpose) -> None:
    with limit_code_emails:
        service.request_code(email=email, purpose=purpose, client_address=get_client_address())
