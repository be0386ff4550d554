from flask import Blueprint

from flareline.api.client_address import get_client_address
from flareline.api.operations import define_operation
from flareline.auth import login, service
from flareline.auth.guards import get_current_user, require_role
from flareline.auth.rate_limits import limit_logins
from flareline.auth.schemas import LoginRequest, LoginResponse, TokenPairResponse
from flareline.auth.tokens import create_token_pair, read_bearer_token
from flareline.users.models import Role
from flareline.users.schemas import UserResponse

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/login")
@define_operation("login", {200: LoginResponse}, errors=(401, 403, 429), is_public=True)
@limit_logins
def create_session(json: LoginRequest) -> LoginResponse:
    """Start a session."""
    session = login.create_session(email=json.email, password=json.password, client_address=get_client_address())
    tokens = create_token_pair(session)
    return LoginResponse(
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
        user=UserResponse.model_validate(session.user),
    )


@blueprint.post("/auth/refresh")
@define_operation("refreshSession", {200: TokenPairResponse})
def refresh_session() -> TokenPairResponse:
    """Extend the session of the refresh token sent as the bearer token.

    Earlier refresh tokens stay valid, because this response can be lost.
    """
    session = service.authenticate_session(claims=read_bearer_token(is_refresh_token=True))
    service.extend_session(session_id=session.id)
    return TokenPairResponse.model_validate(create_token_pair(session))


@blueprint.post("/auth/logout")
@define_operation("logout", {204: None})
def revoke_session() -> tuple[str, int]:
    """Revoke the session of the refresh token sent as the bearer token."""
    session = service.authenticate_session(claims=read_bearer_token(is_refresh_token=True))
    service.revoke_session(session_id=session.id)
    return "", 204


@blueprint.get("/me")
@require_role(*Role)
@define_operation("getMe", {200: UserResponse})
def get_me() -> UserResponse:
    """Get the caller's account."""
    return UserResponse.model_validate(get_current_user())
