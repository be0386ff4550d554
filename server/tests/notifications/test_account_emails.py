import pytest

from flareline.email_codes.codes import CODE_LIFETIME
from flareline.notifications.models import Notification
from tests.database import count_rows, subtract_time
from tests.factories import PASSWORD, UserFactory


@pytest.fixture
def applicant():
    return UserFactory(status="pending", full_name="Advert", company_name="Advert", supplier_code="Advert")


@pytest.fixture
def request_reset(anonymous_client, supplier):
    anonymous_client.post("/auth/password-reset", json={"email": supplier.email})


def test_approval_is_emailed(admin_client, applicant, deliver_outbox, mail_server):
    admin_client.post(f"/users/{applicant.id}/approve", json={"role": "supplier"})

    deliver_outbox()

    [message] = mail_server.messages
    assert (message["To"], message["Subject"]) == (applicant.email, "Flareline: Your registration was approved")


def test_rejection_is_emailed_with_its_reason(admin_client, applicant, deliver_outbox, mail_server):
    admin_client.post(f"/users/{applicant.id}/reject", json={"reason": "取引先ではありません"})

    deliver_outbox()

    assert mail_server.get_recipients() == [applicant.email]
    assert "Reason: 取引先ではありません" in mail_server.messages[0].get_content()


def test_no_email_has_text_from_the_registrant(admin_client, applicant, deliver_outbox, mail_server):
    for path in ("/auth/password-reset", "/auth/email-confirmation"):
        admin_client.post(path, json={"email": applicant.email})
    for decision in ("reject", "approve"):
        admin_client.post(f"/users/{applicant.id}/{decision}", json={"role": "supplier"})

    deliver_outbox()

    assert len(mail_server.messages) == 4
    assert "Advert" not in "".join(message["Subject"] + message.get_content() for message in mail_server.messages)


@pytest.mark.usefixtures("request_reset")
def test_sent_code_leaves_the_outbox(supplier, deliver_outbox, mail_server):
    deliver_outbox()

    assert (mail_server.get_recipients(), count_rows(Notification)) == ([supplier.email], 0)


@pytest.mark.usefixtures("request_reset")
def test_expired_code_is_deleted_unsent(deliver_outbox, mail_server):
    subtract_time(Notification.expires_at, CODE_LIFETIME)

    deliver_outbox()

    assert (mail_server.messages, count_rows(Notification)) == ([], 0)


@pytest.mark.usefixtures("request_reset")
def test_deleted_account_gets_no_queued_email(supplier_client, deliver_outbox, mail_server):
    supplier_client.post("/me/deletion", json={"password": PASSWORD})

    deliver_outbox()

    assert (mail_server.messages, count_rows(Notification)) == ([], 0)


def test_email_goes_to_the_exact_international_domain(anonymous_client, deliver_outbox, mail_server):
    user = UserFactory(email="mai@straße.example.com")
    anonymous_client.post("/auth/password-reset", json={"email": user.email})

    deliver_outbox()

    assert mail_server.get_recipients() == ["mai@xn--strae-oqa.example.com"]
