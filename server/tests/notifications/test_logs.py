"""The output of a real server and a real worker, both at their most verbose."""

import requests
from sqlalchemy import select

from flareline.notifications.models import Notification
from tests.api_calls import build_registration
from tests.concurrency import TIMEOUT_SECONDS, wait_until
from tests.database import factory_session
from tests.factories import NEW_PASSWORD, PASSWORD
from tests.processes import run_gunicorn, run_worker
from tests.responses import extract_code

WRONG_PASSWORD = "mistyped horse battery"
DEVICE_TOKEN = "device-token-of-the-phone"


def use_every_secret(server_url, email, mail_server):
    """Call each route that takes a password, token or code, and return those values."""

    def send_request(path, expected_status, bearer_token="", method="POST", **body):
        headers = {"Authorization": f"Bearer {bearer_token}"}
        response = requests.request(method, server_url + path, json=body, headers=headers, timeout=TIMEOUT_SECONDS)
        assert response.status_code == expected_status
        return response

    mail_server.refused_addresses.add(email)
    send_request("/auth/password-reset", 204, email=email)
    wait_until(lambda: factory_session.scalar(select(Notification.failure_count)))
    mail_server.refused_addresses.clear()
    wait_until(lambda: mail_server.messages)
    code = extract_code(mail_server.messages[0].get_content())

    send_request("/auth/register", 201, **build_registration())
    send_request("/auth/email-confirmation/confirm", 422, email=email, code=code)
    send_request("/auth/password-reset/confirm", 422, code=code, newPassword=NEW_PASSWORD)
    send_request("/auth/password-reset/confirm", 204, email=email, code=code, newPassword=NEW_PASSWORD)
    send_request("/auth/login", 401, email=email, password=WRONG_PASSWORD)
    tokens = send_request("/auth/login", 200, email=email, password=NEW_PASSWORD).json()
    access_token, refresh_token = tokens["accessToken"], tokens["refreshToken"]
    send_request("/auth/refresh", 200, refresh_token)
    send_request("/me/device", 204, access_token, "PUT", token=DEVICE_TOKEN, platform="ios")
    send_request("/me/password", 204, access_token, currentPassword=NEW_PASSWORD, newPassword=PASSWORD)
    send_request("/me/deletion", 422, access_token, password=WRONG_PASSWORD)
    send_request("/me/deletion", 204, access_token, password=PASSWORD)
    send_request("/auth/logout", 401, refresh_token)
    return [PASSWORD, NEW_PASSWORD, WRONG_PASSWORD, DEVICE_TOKEN, code, access_token, refresh_token]


def test_no_log_line_has_a_password_token_or_code(delivery_environment, supplier, mail_server, capfd):
    environment = delivery_environment | {"GUNICORN_CMD_ARGS": "--log-level=debug --access-logfile=-"}
    with run_gunicorn(environment) as server_url, run_worker(environment, "--beat", "--loglevel=debug"):
        secrets = use_every_secret(server_url, supplier.email, mail_server)

    output = "".join(capfd.readouterr())

    assert "POST /me/deletion" in output
    assert "channel=email failed" in output
    assert [secret for secret in secrets if secret in output] == []
