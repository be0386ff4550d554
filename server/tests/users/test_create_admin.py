import pytest

from tests.api_calls import post_login
from tests.factories import PASSWORD, UserFactory

EMAIL = "admin@example.com"
COMMAND = ["create-admin", "--email", EMAIL, "--full-name", "Ada Admin", "--company-name", "Motor Works"]


@pytest.mark.parametrize(("options", "typed_input"), [(["--password", PASSWORD], None), ([], f"{PASSWORD}\n" * 2)])
def test_created_admin_can_sign_in(app, anonymous_client, options, typed_input):
    app.test_cli_runner().invoke(args=COMMAND + options, input=typed_input)

    response = post_login(anonymous_client, EMAIL)

    assert response.json["user"]["role"] == "admin"


def test_registered_email_is_refused(app):
    UserFactory(email=EMAIL)

    result = app.test_cli_runner().invoke(args=[*COMMAND, "--password", PASSWORD])

    assert (result.exit_code, result.output) == (1, f"Error: email={EMAIL} is already registered\n")


def test_short_password_is_refused(app):
    result = app.test_cli_runner().invoke(args=[*COMMAND, "--password", "short"])

    assert result.exit_code == 2
    assert "password: String should have at least 8 characters" in result.output
