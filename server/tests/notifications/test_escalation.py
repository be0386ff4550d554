from datetime import timedelta

import pytest

from flareline.notifications.escalation import escalate_overdue_reports
from flareline.notifications.models import LastEscalation
from flareline.report_records.models import Report
from tests.api_calls import post_acknowledgement
from tests.concurrency import run_concurrently
from tests.database import subtract_time
from tests.factories import OverdueReportFactory, ReportFactory


@pytest.fixture(autouse=True)
def register_monitor_device(register_device, monitor):
    register_device(monitor)


@pytest.fixture
def run_escalation(app):
    def run_escalation():
        with app.app_context():
            escalate_overdue_reports()

    return run_escalation


@pytest.fixture
def simulate_minutes(run_escalation, deliver_outbox, relay):
    def simulate_minutes(minute_count):
        """Run the worker's jobs after each minute, and return the minutes at which a push was sent."""
        push_minutes = []
        for minute in range(1, minute_count + 1):
            previous_count = len(relay.messages)
            advance_clock(timedelta(minutes=1))
            run_escalation()
            deliver_outbox()
            push_minutes += [minute] * (len(relay.messages) - previous_count)
        return push_minutes

    return simulate_minutes


def advance_clock(duration):
    subtract_time(Report.created_at, duration)
    subtract_time(LastEscalation.queued_at, duration)


def test_intervals_double_up_to_an_hour(simulate_minutes):
    ReportFactory()

    assert simulate_minutes(140) == [5, 10, 20, 40, 80, 140]


def test_overdue_reports_share_one_push_and_email_per_person(simulate_minutes, monitor, admin, relay, mail_server):
    OverdueReportFactory.create_batch(3)

    simulate_minutes(1)

    assert [message["title"] for message in relay.messages] == ["3 reports are still unacknowledged"]
    assert sorted(mail_server.get_recipients()) == sorted([monitor.email, admin.email])


def test_escalation_is_urgent(simulate_minutes, relay):
    OverdueReportFactory()

    simulate_minutes(1)

    assert [message["interruption_level"] for message in relay.messages] == ["time-sensitive"]


def test_escalation_has_no_report_id(simulate_minutes, relay):
    OverdueReportFactory()

    simulate_minutes(1)

    assert [message["data"]["body"]["reportId"] for message in relay.messages] == [None]


def test_invalid_token_causes_no_second_email(simulate_minutes, monitor, relay, mail_server):
    relay.errors_by_token["phone"] = "BadDeviceToken"
    OverdueReportFactory()

    simulate_minutes(1)

    assert mail_server.get_recipients() == [monitor.email]


def test_newly_overdue_report_restarts_the_schedule(simulate_minutes):
    ReportFactory()
    simulate_minutes(40)

    ReportFactory()

    assert simulate_minutes(10) == [5, 10]


def test_60_reports_in_ten_minutes_cause_six_reminders(simulate_minutes, supplier, relay):
    for _ in range(10):
        ReportFactory.create_batch(6, supplier=supplier)
        simulate_minutes(1)
    simulate_minutes(5)

    assert len(relay.messages) == 6


def test_job_replayed_after_acknowledgement_sends_nothing(simulate_minutes, monitor_client):
    report = OverdueReportFactory()
    simulate_minutes(1)

    post_acknowledgement(monitor_client, report)

    assert simulate_minutes(10) == []


def test_queued_reminder_is_dropped_after_acknowledgement(
    run_escalation, deliver_outbox, monitor_client, supplier, relay, mail_server
):
    overdue_report = OverdueReportFactory(supplier=supplier)
    ReportFactory()
    run_escalation()
    post_acknowledgement(monitor_client, overdue_report)

    deliver_outbox()

    assert (relay.messages, mail_server.get_recipients()) == ([], [supplier.email])


def test_concurrent_jobs_queue_one_reminder(run_escalation, deliver_outbox, relay):
    OverdueReportFactory()

    run_concurrently([run_escalation] * 4, last_table="notifications")
    deliver_outbox()

    assert len(relay.messages) == 1


def test_reminder_replaces_an_undelivered_one(run_escalation, simulate_minutes):
    OverdueReportFactory()
    run_escalation()
    advance_clock(timedelta(hours=1))

    assert simulate_minutes(1) == [1]
