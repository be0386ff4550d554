import re

import pytest
import requests

from tests.concurrency import TIMEOUT_SECONDS
from tests.processes import run_gunicorn


def fetch_request_id(client, **options):
    return client.get("/unknown", **options).headers["X-Request-Id"]


def test_each_request_has_its_own_id(anonymous_client):
    assert fetch_request_id(anonymous_client) != fetch_request_id(anonymous_client)


def test_id_from_the_reverse_proxy_is_kept(anonymous_client):
    assert fetch_request_id(anonymous_client, headers={"X-Request-Id": "proxy-42"}) == "proxy-42"


@pytest.mark.parametrize("received_id", ["", "x" * 65, "1 status=200"])
def test_malformed_id_is_replaced(anonymous_client, received_id):
    assert re.fullmatch("[0-9a-f]{32}", fetch_request_id(anonymous_client, headers={"X-Request-Id": received_id}))


def test_access_log_and_error_log_have_the_id_of_the_response(environment, settings, capfd):
    database_url = settings.sqlalchemy_url.set(database="missing").render_as_string(hide_password=False)
    overrides = {"DATABASE_URL": database_url, "GUNICORN_CMD_ARGS": "--access-logfile=-"}
    with run_gunicorn(environment | overrides) as server_url:
        request_id = requests.get(f"{server_url}/health", timeout=TIMEOUT_SECONDS).headers["X-Request-Id"]

    access_log, error_log = capfd.readouterr()

    assert f'request_id={request_id} "GET /health" status=503' in access_log
    assert f"request_id={request_id} flareline: The database is unavailable" in error_log
