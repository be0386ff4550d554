from typing import Annotated

from pydantic import Field

from flareline.api.schemas import ResponseSchema, Schema, Untrimmed
from flareline.users.schemas import MAX_PASSWORD_LENGTH, Email, UserResponse


class LoginRequest(Schema):
    email: Email
    password: Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH, repr=False), Untrimmed]


class TokenPairResponse(ResponseSchema):
    access_token: str
    refresh_token: str


class LoginResponse(TokenPairResponse):
    user: UserResponse
