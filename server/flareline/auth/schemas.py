from flareline.api.schemas import ResponseSchema, Schema
from flareline.email_addresses import Email
from flareline.users.schemas import CurrentPassword, UserResponse


class LoginRequest(Schema):
    email: Email
    password: CurrentPassword


class TokenPairResponse(ResponseSchema):
    access_token: str
    refresh_token: str


class LoginResponse(TokenPairResponse):
    user: UserResponse
