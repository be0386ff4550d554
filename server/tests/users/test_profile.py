import pytest

from tests.api_calls import build_registration, fetch_report, post_login
from tests.factories import NEW_PASSWORD, PASSWORD, UserFactory
from tests.responses import get_error, get_invalid_fields


def change_password(client, current_password=PASSWORD):
    return client.post("/me/password", json={"currentPassword": current_password, "newPassword": NEW_PASSWORD})


def test_name_change_keeps_the_phone_number(sign_in):
    client = sign_in(UserFactory(phone_number="12345"))

    client.patch("/me", json={"fullName": "Mai Tran"})

    user = client.get("/me").json
    assert (user["fullName"], user["phoneNumber"]) == ("Mai Tran", "12345")


def test_administered_fields_are_ignored(supplier_client):
    expected_user = supplier_client.get("/me").json
    changes = {"role": "admin", "status": "disabled", "companyName": "Other", "isEmailConfirmed": True}

    assert supplier_client.patch("/me", json=changes).json == expected_user


@pytest.mark.parametrize(
    ("value", "expected"),
    [(" +44 (20) 7946-0000 ", "+44 (20) 7946-0000"), ("＋８１　３１２３", "+81 3123"), (" ", None), (None, None)],
)
def test_phone_number_is_normalized(sign_in, value, expected):
    client = sign_in(UserFactory(phone_number="12345"))

    assert client.patch("/me", json={"phoneNumber": value}).json["phoneNumber"] == expected


@pytest.mark.parametrize("value", ["1234", "call 12345", "12+345", "123\n45", "1" * 31, 12345])
def test_invalid_phone_number_is_refused(supplier_client, value):
    assert get_invalid_fields(supplier_client.patch("/me", json={"phoneNumber": value})) == ["phoneNumber"]


def test_registration_stores_a_phone_number(anonymous_client):
    response = anonymous_client.post("/auth/register", json=build_registration(phoneNumber="12345"))

    assert response.json["phoneNumber"] == "12345"


def test_report_has_the_suppliers_current_phone_number(supplier_client, monitor_client, report):
    supplier_client.patch("/me", json={"phoneNumber": "+447700900111"})

    assert fetch_report(monitor_client, report)["supplierPhoneNumber"] == "+447700900111"


def test_new_password_replaces_the_current_password(supplier_client, supplier):
    change_password(supplier_client)

    assert post_login(supplier_client, supplier.email, NEW_PASSWORD).status_code == 200
    assert post_login(supplier_client, supplier.email, PASSWORD).status_code == 401


def test_password_change_revokes_only_the_other_sessions(supplier_client, supplier, sign_in):
    other_client = sign_in(supplier)

    change_password(supplier_client)

    assert (supplier_client.get("/me").status_code, other_client.get("/me").status_code) == (200, 401)


def test_password_change_needs_the_current_password(supplier_client):
    assert get_error(change_password(supplier_client, "incorrect")) == (422, "wrong_password")
