from datetime import datetime, timedelta

import pytest

from flareline.database import get_current_time
from tests.api_calls import post_login
from tests.factories import UserFactory


def test_sign_in_records_activity(admin_client, supplier):
    assert admin_client.get(f"/users/{supplier.id}").json["lastActiveAt"] is None
    started_at = get_current_time()

    post_login(admin_client, supplier.email)

    assert datetime.fromisoformat(admin_client.get(f"/users/{supplier.id}").json["lastActiveAt"]) >= started_at


@pytest.mark.parametrize(("idle_minutes", "is_written"), [(4, False), (5, True)])
def test_requests_record_activity_every_5_minutes(sign_in, admin_client, idle_minutes, is_written):
    user = UserFactory(last_active_at=get_current_time() - timedelta(minutes=idle_minutes))

    sign_in(user).get("/reports")

    last_active_at = datetime.fromisoformat(admin_client.get(f"/users/{user.id}").json["lastActiveAt"])
    assert (last_active_at > user.last_active_at) == is_written
