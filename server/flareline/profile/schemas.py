from flareline.api.schemas import Omittable, Schema
from flareline.phone_numbers import PhoneNumber
from flareline.users.schemas import CurrentPassword, FullName, NewPassword


class UpdateProfileRequest(Schema):
    """An omitted field keeps its value. A null or empty phoneNumber clears it."""

    full_name: Omittable[FullName] = None
    phone_number: PhoneNumber = None


class ChangePasswordRequest(Schema):
    current_password: CurrentPassword
    new_password: NewPassword


class DeleteAccountRequest(Schema):
    password: CurrentPassword
