from functools import partial

from tests.api_calls import fetch_report, post_acknowledgement, post_update
from tests.concurrency import run_concurrently
from tests.responses import get_error


def test_acknowledging_assigns_the_caller(monitor_client, monitor, report):
    body = post_acknowledgement(monitor_client, report).json

    assert (body["assigneeId"], body["assigneeName"]) == (str(monitor.id), monitor.full_name)


def test_acknowledging_keeps_the_status(monitor_client, report):
    assert post_acknowledgement(monitor_client, report).json["status"] == "open"


def test_acknowledgement_is_a_timeline_entry(monitor_client, report):
    body = post_acknowledgement(monitor_client, report).json

    [entry] = body["updates"]
    assert (entry["kind"], entry["action"]) == ("acknowledgement", None)
    assert entry["createdAt"] == body["acknowledgedAt"] == body["assignedAt"]


def test_repeat_by_the_assignee_changes_nothing(monitor_client, report):
    lost_response = post_acknowledgement(monitor_client, report)

    response = post_acknowledgement(monitor_client, report)

    assert (response.status_code, response.json) == (200, lost_response.json)


def test_one_of_two_concurrent_acknowledgements_succeeds(monitor_client, admin_client, report):
    requests = [partial(post_acknowledgement, client, report) for client in (monitor_client, admin_client)]

    assert sorted(map(get_error, run_concurrently(requests, last_table="notifications"))) == [
        (200, None),
        (409, "assignee_changed"),
    ]


def test_takeover_keeps_the_time_of_the_first_acknowledgement(monitor_client, admin_client, monitor, admin, report):
    post_acknowledgement(monitor_client, report)

    body = post_acknowledgement(admin_client, report, monitor.id).json

    acknowledgement, takeover = body["updates"]
    assert (takeover["kind"], body["assigneeId"]) == ("takeover", str(admin.id))
    assert (body["acknowledgedAt"], body["assignedAt"]) == (acknowledgement["createdAt"], takeover["createdAt"])


def test_closed_report_cannot_be_taken_over(monitor_client, admin_client, monitor, report):
    post_update(monitor_client, report, toStatus="closed")

    assert get_error(post_acknowledgement(admin_client, report, monitor.id)) == (409, "report_closed")


def test_only_the_first_staff_update_assigns_its_author(monitor_client, admin_client, monitor, report):
    first_update = post_update(monitor_client, report, note="Called the site").json
    post_update(admin_client, report, note="Informed planning")

    body = fetch_report(monitor_client, report)

    assert (body["assigneeId"], body["acknowledgedAt"]) == (str(monitor.id), first_update["createdAt"])


def test_first_staff_update_adds_one_entry(monitor_client, report):
    post_update(monitor_client, report, note="Called the site")

    assert [entry["kind"] for entry in fetch_report(monitor_client, report)["updates"]] == ["staff_update"]
