import pytest

from tests.factories import UserFactory
from tests.responses import get_item_ids


@pytest.mark.parametrize(
    ("fields", "query"),
    [
        ({"status": "pending"}, {"status": "pending"}),
        ({"role": "monitor"}, {"role": "monitor"}),
        ({"full_name": "Иван Петров"}, {"q": "петров"}),
        ({"email": "ingrid@nordic.example"}, {"q": "@NORDIC"}),
        ({"company_name": "Nordic Seals"}, {"q": "seals"}),
        ({"supplier_code": "S-100"}, {"q": "s-100"}),
    ],
)
def test_filter_selects_only_the_matching_account(admin_client, supplier, fields, query):
    user = UserFactory(**fields)

    assert get_item_ids(admin_client.get("/users", query_string=query)) == [str(user.id)]
