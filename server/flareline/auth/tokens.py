from dataclasses import dataclass
from datetime import timedelta
from typing import Literal
from uuid import UUID

from flask import request
from flask_jwt_extended import create_access_token, create_refresh_token, decode_token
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
    """Verify the token in the current request's Authorization header."""
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The Authorization header has no bearer token")
    return _verify_token(authorization.token, expected_type="refresh" if is_refresh_token else "access")


def decode_access_token(token: str) -> TokenClaims:
    """Verify a token that arrived outside an HTTP header."""
    return _verify_token(token, expected_type="access")


def _verify_token(token: str, *, expected_type: Literal["access", "refresh"]) -> TokenClaims:
    try:
        claims = decode_token(token)
    except (JWTExtendedException, PyJWTError):
        raise ApiError(ErrorCode.UNAUTHORIZED, "token is invalid or expired") from None
    if claims["type"] != expected_type:
        raise ApiError(ErrorCode.UNAUTHORIZED, f"token has type={claims['type']}, expected {expected_type}")
    return TokenClaims(user_id=UUID(claims["sub"]), session_id=UUID(claims["sid"]))
