import re
from datetime import timedelta

import pytest

from flareline.database import get_current_time
from flareline.report_records.models import Report
from tests.api_calls import build_report
from tests.database import count_rows
from tests.responses import get_invalid_fields


@pytest.fixture
def post_report(supplier_client):
    return lambda **overrides: supplier_client.post("/reports", json=build_report(**overrides))


def test_report_is_stored_as_submitted_with_status_open(supplier_client):
    body = build_report()

    supplier_client.post("/reports", json=body)

    assert supplier_client.get(f"/reports/{body['id']}").json.items() >= (body | {"status": "open"}).items()


def test_id_is_optional(supplier_client):
    body = build_report()
    del body["id"]

    assert supplier_client.post("/reports", json=body).status_code == 201


def test_report_gets_a_reference(post_report):
    assert re.fullmatch(r"INC-\d{4}", post_report().json["reference"])


def test_timeline_starts_with_report_filed(post_report, supplier):
    [update] = post_report().json["updates"]

    assert (update["action"], update["toStatus"], update["authorName"]) == ("Report filed", "open", supplier.full_name)


def test_report_keeps_the_company_name_that_it_was_filed_under(post_report, admin_client, supplier):
    report_id = post_report().json["id"]

    admin_client.patch(f"/users/{supplier.id}", json={"companyName": "Nordic Seals"})

    assert admin_client.get(f"/reports/{report_id}").json["companyName"] == "Acme Castings"


def test_location_may_be_empty(post_report):
    assert post_report(location=" ").json["location"] == ""


@pytest.mark.parametrize("description", ["x" * 10, "🔥" * 2000], ids=["minimum", "maximum"])
def test_description_length_counts_code_points(post_report, description):
    assert post_report(description=description).json["description"] == description


def test_text_is_trimmed_as_in_javascript(post_report):
    assert post_report(location="\ufeff\u3000\x85Hall 2\x1f\u00a0\n").json["location"] == "\x85Hall 2\x1f"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("id", "1042"),
        ("type", "earthquake"),
        ("type", None),
        ("location", "x" * 201),
        ("description", "  Flames      "),
        ("description", "🔥" * 9),
        pytest.param("description", "x" * 2001, id="description-too-long"),
        ("description", "Smoke in the \x00 paint shop"),
        ("description", "Smoke in the \ud83d paint shop"),
        ("occurredAt", "2025-03-09T06:30:00"),
        ("occurredAt", "0001-01-01T00:00:00+14:00"),
        ("occurredAt", "yesterday"),
        ("occurredAt", 1741501800),
        ("attachmentPaths", ["same", "same"]),
        ("attachmentPaths", [str(index) for index in range(11)]),
    ],
)
def test_invalid_field_is_refused_without_a_write(post_report, field, value):
    assert get_invalid_fields(post_report(**{field: value})) == [field]
    assert count_rows(Report) == 0


@pytest.mark.parametrize("local_time", ["2025-03-09T14:00:00+07:00", "2025-03-09T03:00:00-04:00"])
def test_time_with_any_offset_is_stored_as_the_same_instant(post_report, local_time):
    assert post_report(occurredAt=local_time).json["occurredAt"] == "2025-03-09T07:00:00Z"


def test_time_up_to_5_minutes_in_the_future_is_accepted(post_report):
    occurred_at = get_current_time() + timedelta(minutes=5)

    assert post_report(occurredAt=occurred_at.isoformat()).status_code == 201


def test_time_over_5_minutes_in_the_future_is_refused(post_report):
    occurred_at = get_current_time() + timedelta(minutes=6)

    assert get_invalid_fields(post_report(occurredAt=occurred_at.isoformat())) == ["occurredAt"]
