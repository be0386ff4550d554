from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from flask_jwt_extended import create_access_token, create_refresh_token, decode_token, get_jwt, verify_jwt_in_request
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from flareline.auth.models import UserSession
from flareline.errors import ApiError, ErrorCode

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
SESSION_LIFETIME = timedelta(days=366)


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID


def create_token_pair(session: UserSession) -> TokenPair:
    identity = str(session.user_id)
    claims = {"sid": str(session.id)}
    return TokenPair(
        access_token=create_access_token(identity, additional_claims=claims),
        refresh_token=create_refresh_token(identity, additional_claims=claims),
    )


def read_bearer_token(*, is_refresh_token: bool) -> TokenClaims:
    """Verify the signature, expiry and type of the current request's token."""
    try:
        verify_jwt_in_request(refresh=is_refresh_token)
    except (JWTExtendedException, PyJWTError):
        raise ApiError(ErrorCode.UNAUTHORIZED, "The bearer token is missing, invalid or expired") from None
    return _parse_claims(get_jwt())


def decode_access_token(token: str) -> TokenClaims:
    """Verify the signature, expiry and type of a token that arrived outside an HTTP header."""
    try:
        claims = decode_token(token)
    except (JWTExtendedException, PyJWTError):
        raise ApiError(ErrorCode.UNAUTHORIZED, "token is invalid or expired") from None
    if claims["type"] != "access":
        raise ApiError(ErrorCode.UNAUTHORIZED, f"token has type={claims['type']}, expected access")
    return _parse_claims(claims)


def _parse_claims(claims: dict[str, Any]) -> TokenClaims:
    return TokenClaims(user_id=UUID(claims["sub"]), session_id=UUID(claims["sid"]))
