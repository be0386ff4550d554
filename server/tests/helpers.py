import re
import time
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from threading import Barrier
from uuid import uuid4

from sqlalchemy import func, select

from flareline import create_app
from flareline.settings import Settings
from tests.factories import PASSWORD, factory_session
from tests.sample_files import PDF_CONTENT

TIMEOUT_SECONDS = 30


def build_settings(environment):
    return Settings(**{name.lower(): value for name, value in environment.items()})


def build_s3_environment(endpoint_url):
    return {
        "S3_BUCKET": f"flareline-test-{uuid4().hex}",
        "S3_ENDPOINT_URL": endpoint_url,
        "AWS_ACCESS_KEY_ID": "flareline-test",
        "AWS_SECRET_ACCESS_KEY": "flareline-test",
    }


def create_app_from_environment(environment):
    return create_app(build_settings(environment))


def create_client(app, token):
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client


def create_client_at(app, address):
    client = app.test_client()
    client.environ_base["REMOTE_ADDR"] = address
    return client


def post_login(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def extract_code(text):
    return re.search(r"\d{8}", text).group()


def build_registration(**overrides):
    return {"fullName": "Mai Tran", "email": "mai@example.com", "password": PASSWORD, "companyName": "Acme"} | overrides


def build_report(**overrides):
    return {
        "id": str(uuid4()),
        "type": "fire",
        "occurredAt": "2025-03-09T06:30:00Z",
        "location": "Hall 2",
        "description": "Smoke in the paint shop",
    } | overrides


def file_report(client, **overrides):
    return client.post("/reports", json=build_report(**overrides)).json


def post_file(client, content=PDF_CONTENT, name="document.pdf", **fields):
    return client.post("/files", data={"file": (BytesIO(content), name, "application/octet-stream"), **fields})


def upload_file(client, content=PDF_CONTENT):
    """Return the path of the stored file."""
    return post_file(client, content).json["path"]


def is_stored(storage, key):
    try:
        storage.open_file(key).close()
    except OSError:
        return False
    return True


def post_update(client, report, **body):
    return client.post(f"/reports/{report.id}/updates", json=body)


def post_reply(client, report, **body):
    return client.post(f"/reports/{report.id}/replies", json=body)


def post_acknowledgement(client, report, expected_assignee_id=None):
    return client.post(f"/reports/{report.id}/acknowledge", json={"expectedAssigneeId": expected_assignee_id})


def fetch_report(client, report):
    return client.get(f"/reports/{report.id}").json


def get_error(response):
    return response.status_code, response.json.get("code")


def get_invalid_fields(response):
    assert get_error(response) == (422, "validation_error")
    return list(response.json["fieldErrors"])


def get_item_ids(response):
    return [item["id"] for item in response.json["items"]]


def fetch_pages(client, path, **query):
    pages = [client.get(path, query_string=query).json]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(client.get(path, query_string=query | {"cursor": cursor}).json)
    return [page["items"] for page in pages]


def count_rows(model):
    return factory_session.scalar(select(func.count()).select_from(model))


def run_concurrently(functions):
    barrier = Barrier(len(functions))

    def run_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_after_barrier, functions))


def get_sorted_statuses(responses):
    return sorted(response.status_code for response in responses)


def wait_until(predicate, timeout_seconds=TIMEOUT_SECONDS):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        assert time.monotonic() < deadline, f"predicate is still false after {timeout_seconds} s"
        time.sleep(0.01)
