from uuid import uuid4

import pytest

from tests.api_calls import build_report, fetch_report, file_report, post_reply, post_update, upload_file
from tests.concurrency import run_concurrently
from tests.responses import get_error, get_invalid_fields, get_sorted_statuses

IMPACT = {
    "hasInjuries": False,
    "productionStatus": "reduced",
    "expectedRecoveryDate": "2025-03-14",
    "affectedParts": "BH-220",
    "stockCoverDays": 0,
}


def get_known_impact(body):
    return {name: body[name] for name in IMPACT if body[name] is not None}


@pytest.mark.parametrize("answers", [{}, {"hasInjuries": False, "productionStatus": "stopped"}])
def test_report_and_filing_entry_have_only_the_given_answers(supplier_client, answers):
    body = file_report(supplier_client, **answers)

    assert get_known_impact(body) == get_known_impact(body["updates"][0]) == answers


def test_reply_is_appended_to_the_timeline(supplier_client, report):
    reply = post_reply(supplier_client, report, note="The fire is out").json

    assert (reply["kind"], reply["action"], reply["note"]) == ("reply", None, "The fire is out")
    assert fetch_report(supplier_client, report)["updates"] == [reply]


def test_reply_neither_changes_status_nor_acknowledges(supplier_client, report):
    post_reply(supplier_client, report, note="The fire is out", toStatus="closed")

    body = fetch_report(supplier_client, report)

    assert (body["status"], body["acknowledgedAt"]) == ("open", None)


@pytest.mark.parametrize(("name", "value"), IMPACT.items())
def test_one_impact_field_is_a_valid_reply(supplier_client, report, name, value):
    assert get_known_impact(post_reply(supplier_client, report, **{name: value}).json) == {name: value}


@pytest.mark.parametrize("empty_value", [None, " "])
def test_empty_field_keeps_the_current_value(supplier_client, report, empty_value):
    post_reply(supplier_client, report, **IMPACT)

    post_reply(supplier_client, report, **dict.fromkeys(IMPACT, empty_value) | {"stockCoverDays": 4})

    assert get_known_impact(fetch_report(supplier_client, report)) == IMPACT | {"stockCoverDays": 4}


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("note", " "),
        ("affectedParts", "x" * 501),
        ("stockCoverDays", -1),
        ("stockCoverDays", 1000),
        ("stockCoverDays", True),
        ("expectedRecoveryDate", "2025-02-30"),
        ("expectedRecoveryDate", "0001-01-01"),
        ("expectedRecoveryDate", 86400),
    ],
)
def test_invalid_reply_is_refused(supplier_client, report, name, value):
    assert get_invalid_fields(post_reply(supplier_client, report, **{name: value})) == [name]


@pytest.mark.parametrize(
    ("fields", "expected_result"),
    [({}, (201, None)), ({"note": "Photos"}, (409, "report_closed")), ({"hasInjuries": False}, (409, "report_closed"))],
)
def test_closed_report_accepts_only_files(supplier_client, monitor_client, report, fields, expected_result):
    post_update(monitor_client, report, toStatus="closed")

    response = post_reply(supplier_client, report, attachmentPaths=[upload_file(supplier_client)], **fields)

    assert get_error(response) == expected_result


def test_reply_can_be_repeated_after_closure(supplier_client, monitor_client, report):
    body = IMPACT | {"id": uuid4(), "attachmentPaths": [upload_file(supplier_client)]}
    lost_response = post_reply(supplier_client, report, **body)
    post_update(monitor_client, report, toStatus="closed")

    response = post_reply(supplier_client, report, **body)

    assert (response.status_code, response.json) == (200, lost_response.json)


def test_concurrent_repeats_store_one_reply(supplier_client, report):
    reply_id = uuid4()

    responses = run_concurrently(
        [lambda: post_reply(supplier_client, report, id=reply_id, **IMPACT)] * 4, last_table="notifications"
    )

    assert get_sorted_statuses(responses) == [200, 200, 200, 201]


def test_reply_id_with_other_impact_is_a_mismatch(supplier_client, report):
    reply = post_reply(supplier_client, report, stockCoverDays=1).json

    assert get_error(post_reply(supplier_client, report, id=reply["id"], stockCoverDays=2)) == (409, "content_mismatch")


@pytest.mark.parametrize(("has_injuries", "expected_status"), [(False, 200), (True, 409)])
def test_repeated_report_is_compared_with_the_impact_as_filed(supplier_client, has_injuries, expected_status):
    report_id = file_report(supplier_client, hasInjuries=False)["id"]
    supplier_client.post(f"/reports/{report_id}/replies", json={"hasInjuries": True})

    response = supplier_client.post("/reports", json=build_report(id=report_id, hasInjuries=has_injuries))

    assert response.status_code == expected_status
