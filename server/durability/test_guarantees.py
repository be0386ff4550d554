from io import BytesIO
from itertools import product

from PIL import Image
from sqlalchemy import select

from durability.workload import REPORT_COUNT
from flareline.report_records.models import Report, ReportUpdate
from tests.concurrency import wait_until
from tests.database import count_rows, factory_session


def decode_image_size(content):
    return Image.open(BytesIO(content)).convert("RGB").size


def test_every_confirmed_report_is_stored(confirmed_reports):
    stored_references = {str(report.id): report.reference for report in factory_session.scalars(select(Report))}

    assert [report.id for report in confirmed_reports if stored_references.get(report.id) != report.reference] == []


def test_no_report_is_duplicated():
    assert (count_rows(Report), count_rows(ReportUpdate)) == (REPORT_COUNT, REPORT_COUNT)


def test_every_file_is_intact_and_on_its_report(confirmed_reports, admin_client):
    for report in confirmed_reports:
        document, photo = admin_client.fetch_json(f"/reports/{report.id}")["attachments"]

        assert admin_client.download_file(document["path"]) == report.document
        assert decode_image_size(admin_client.download_file(photo["path"])) == report.photo_size
        assert decode_image_size(admin_client.download_file(photo["path"], size="thumbnail")) == report.photo_size


def test_every_device_gets_a_push_for_every_report(confirmed_reports, device_tokens, relay):
    assert set(relay.pushes) == set(product(device_tokens, [report.id for report in confirmed_reports]))


def test_user_without_a_device_gets_an_email_for_every_report(confirmed_reports, admin_without_device, mail_server):
    subjects = {str(email["Subject"]) for email in mail_server.messages if email["To"] == admin_without_device.email}

    assert subjects == {f"Flareline: New emergency {report.reference}" for report in confirmed_reports}


def test_clients_see_the_faults_only_as_503_or_connection_errors(outcome_counts):
    assert set(outcome_counts) == {200, 201, 503, "connection_error"}


def test_no_process_exits_by_itself(cluster):
    assert all(service.is_running() for service in cluster.servers + cluster.workers)


def test_status_returns_to_ok(admin_client):
    wait_until(lambda: not admin_client.fetch_json("/status")["problems"])

    assert admin_client.fetch_json("/status")["status"] == "ok"
