"""Builds and sends valid requests. Keyword arguments override their fields."""

from io import BytesIO
from uuid import uuid4

from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart

from tests.factories import PASSWORD
from tests.sample_files import PDF_CONTENT

BOUNDARY, UPLOAD_BODY = encode_multipart({"file": FileStorage(BytesIO(PDF_CONTENT), "document.pdf")})
UPLOAD_CONTENT_TYPE = f"multipart/form-data; boundary={BOUNDARY}"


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


def post_login(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def file_report(client, **overrides):
    return client.post("/reports", json=build_report(**overrides)).json


def post_file(client, content=PDF_CONTENT, name="document.pdf", **fields):
    return client.post("/files", data={"file": (BytesIO(content), name, "application/octet-stream"), **fields})


def upload_file(client, content=PDF_CONTENT):
    """Return the path of the stored file."""
    return post_file(client, content).json["path"]


def post_update(client, report, **body):
    return client.post(f"/reports/{report.id}/updates", json=body)


def post_reply(client, report, **body):
    return client.post(f"/reports/{report.id}/replies", json=body)


def post_acknowledgement(client, report, expected_assignee_id=None):
    return client.post(f"/reports/{report.id}/acknowledge", json={"expectedAssigneeId": expected_assignee_id})


def fetch_report(client, report):
    return client.get(f"/reports/{report.id}").json


def fetch_pages(client, path, **query):
    pages = [client.get(path, query_string=query).json]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(client.get(path, query_string=query | {"cursor": cursor}).json)
    return [page["items"] for page in pages]


def post_route(client, event="update_posted", **target):
    return client.post("/notification-routes", json={"event": event, **target})
