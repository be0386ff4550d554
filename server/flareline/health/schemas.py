from typing import Literal

from flareline.api.schemas import ResponseSchema


class HealthResponse(ResponseSchema):
    status: Literal["ok"]
