from uuid import uuid4

import pytest

from tests.api_calls import post_route
from tests.factories import UserFactory
from tests.responses import get_error, get_invalid_fields, get_item_ids


def test_route_is_listed_with_its_target_name(admin_client, monitor):
    post_route(admin_client, targetUserId=monitor.id)

    assert admin_client.get("/notification-routes").json["items"][0]["targetUserName"] == monitor.full_name


def test_search_matches_the_target_name(admin_client):
    route = post_route(admin_client, targetUserId=UserFactory(role="monitor", full_name="Mai Tran").id).json
    post_route(admin_client, targetRole="monitor")

    assert get_item_ids(admin_client.get("/notification-routes?q=tran")) == [route["id"]]


def test_deleted_route_is_not_listed(admin_client):
    route = post_route(admin_client, targetRole="monitor").json

    admin_client.delete(f"/notification-routes/{route['id']}")

    assert get_item_ids(admin_client.get("/notification-routes")) == []


def test_duplicate_route_is_refused(admin_client):
    post_route(admin_client, targetRole="monitor")

    assert get_error(post_route(admin_client, targetRole="monitor")) == (409, "route_exists")


@pytest.mark.parametrize("target", [{}, {"targetRole": "admin", "targetUserId": uuid4()}])
def test_route_needs_exactly_one_target(admin_client, target):
    assert get_invalid_fields(post_route(admin_client, **target)) == ["targetRole"]


@pytest.mark.parametrize(
    ("event", "target"),
    [
        ("registration", {"targetRole": "monitor"}),
        ("report_created", {"targetRole": "supplier"}),
        ("update_posted", {"targetUserId": uuid4()}),
    ],
)
def test_target_that_cannot_receive_the_event_is_refused(admin_client, event, target):
    assert get_error(post_route(admin_client, event, **target)) == (422, "invalid_route_target")
