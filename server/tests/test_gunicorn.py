"""Concurrency within one real worker process, which Flask's test client cannot show."""

from contextlib import ExitStack, closing
from http.client import HTTPConnection
from urllib.parse import urlsplit

import pytest
from sqlalchemy import text

from flareline.database import POOL_SIZE
from tests.api_calls import UPLOAD_BODY, UPLOAD_CONTENT_TYPE
from tests.concurrency import TIMEOUT_SECONDS, wait_for_blocked_queries
from tests.database import factory_session
from tests.processes import run_gunicorn


@pytest.fixture(scope="module")
def server_address(app, environment):
    with run_gunicorn(environment) as server_url:
        yield urlsplit(server_url).netloc


@pytest.fixture
def start_request(server_address):
    with ExitStack() as connections:

        def start_request(method, path, **options):
            connection = connections.enter_context(closing(HTTPConnection(server_address, timeout=TIMEOUT_SECONDS)))
            connection.request(method, path, **options)
            return connection

        # Returns when the worker has started.
        start_request("GET", "/health").getresponse().read()
        yield start_request


def build_headers(access_token, content_type, *, content_length):
    return {"Authorization": f"Bearer {access_token}", "Content-Type": content_type, "Content-Length": content_length}


def start_upload(start_request, access_token):
    headers = build_headers(access_token, UPLOAD_CONTENT_TYPE, content_length=len(UPLOAD_BODY))
    return start_request("POST", "/files", headers=headers, body=UPLOAD_BODY[:10])


def finish_upload(connection):
    connection.send(UPLOAD_BODY[10:])
    return connection.getresponse()


def test_unfinished_uploads_hold_no_database_connection(start_request, issue_tokens, supplier):
    access_token = issue_tokens(supplier).access_token
    uploads = [start_upload(start_request, access_token) for _ in range(POOL_SIZE * 2)]

    assert {finish_upload(upload).status for upload in reversed(uploads)} == {201}


@pytest.mark.parametrize(
    ("path", "content_type"),
    [("/files", UPLOAD_CONTENT_TYPE), ("/reports", "application/json")],
    ids=["file", "json"],
)
def test_oversized_body_is_refused_before_it_is_sent(start_request, issue_tokens, supplier, path, content_type):
    headers = build_headers(issue_tokens(supplier).access_token, content_type, content_length=1024**3)

    assert start_request("POST", path, headers=headers).getresponse().status == 413


def test_blocked_query_does_not_block_other_requests(start_request, issue_tokens, supplier):
    headers = {"Authorization": f"Bearer {issue_tokens(supplier).access_token}"}
    factory_session.execute(text("LOCK TABLE reports"))
    start_request("GET", "/reports", headers=headers)
    wait_for_blocked_queries(1)

    assert start_request("GET", "/me", headers=headers).getresponse().status == 200
