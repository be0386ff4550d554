from tests.api_calls import fetch_pages
from tests.factories import ReportFactory


def create_reports(*company_names):
    for company_name in company_names:
        ReportFactory(company_name=company_name)


def test_list_is_empty_without_reports(monitor_client):
    assert monitor_client.get("/companies").json == {"items": [], "nextCursor": None}


def test_companies_are_paged_alphabetically(monitor_client):
    create_reports("Zenith", "acme", "Öko Teile")

    pages = fetch_pages(monitor_client, "/companies", limit=2)

    assert pages == [[{"name": "acme"}, {"name": "Öko Teile"}], [{"name": "Zenith"}]]


def test_names_that_differ_only_in_case_are_one_company(monitor_client):
    create_reports("Acme", "Acme", "ACME")

    assert len(monitor_client.get("/companies").json["items"]) == 1


def test_search_matches_a_substring_of_the_name(monitor_client):
    create_reports("Acme", "Nordic Seals")

    assert monitor_client.get("/companies?q=SEAL").json["items"] == [{"name": "Nordic Seals"}]


def test_search_matches_a_thai_name_with_a_tone_mark(monitor_client):
    create_reports("ชิ้นส่วนสยาม")

    assert monitor_client.get("/companies", query_string={"q": "ส่วน"}).json["items"] == [{"name": "ชิ้นส่วนสยาม"}]
