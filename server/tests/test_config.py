import pytest

from tests.applications import create_app_from_environment


@pytest.mark.parametrize(("value", "expected"), [("+44 20 7946 0999", "+44 20 7946 0999"), ("", None)])
def test_config_has_the_duty_phone_number(environment, value, expected):
    app = create_app_from_environment(environment | {"DUTY_PHONE_NUMBER": value})

    assert app.test_client().get("/config").json == {"dutyPhoneNumber": expected}
