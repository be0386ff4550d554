from flareline.api.schemas import ResponseSchema


class ConfigResponse(ResponseSchema):
    duty_phone_number: str | None
