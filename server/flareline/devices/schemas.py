from typing import Annotated

from pydantic import Field

from flareline.api.schemas import Schema, Trimmed
from flareline.devices.models import DevicePlatform

MAX_TOKEN_LENGTH = 1024


class RegisterDeviceRequest(Schema):
    token: Annotated[str, Field(min_length=1, max_length=MAX_TOKEN_LENGTH, pattern=r"^[!-~]+$"), Trimmed]
    platform: DevicePlatform
