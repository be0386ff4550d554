import unicodedata
from datetime import timedelta
from random import Random

import pytest
from flask_migrate import downgrade, upgrade

from flareline.database import get_current_time
from tests.api_calls import fetch_pages
from tests.factories import ReportFactory
from tests.responses import get_item_ids

# Syntax of LIKE and tsquery, letters whose case folding is special, combining marks, and 1 to 4 bytes in UTF-8.
ALPHABET = "aAsSß ıİ\n%_\\'\":*&|!()<->\u0301σςΣต\u0e49\u0e48火災🔥"
SEED_COUNT = 5


@pytest.fixture(params=[0, 3, 1000], ids=["index", "short_scan", "scan"])
def limit_scan(request, monkeypatch):
    """Run a test on every path of search_reports."""
    monkeypatch.setattr("flareline.reports.search.SCAN_ROW_COUNT", request.param)
    monkeypatch.setattr("flareline.reports.search.SCAN_PERIOD", timedelta(hours=request.param))


@pytest.fixture
def search_report_ids(monitor_client, limit_scan):
    """Return the ids on every page."""

    def search_report_ids(term, **query):
        return [item["id"] for page in fetch_pages(monitor_client, "/reports", q=term, **query) for item in page]

    return search_report_ids


def fold_case(text):
    return unicodedata.normalize("NFC", text).upper().replace("İ", "I")


def contains_term(report, term):
    return fold_case(term.strip()) in fold_case(f"{report.reference}\n{report.location}\n{report.description}")


@pytest.mark.parametrize(
    ("text", "term"),
    [
        ("Пожар в цехе", "пОЖАР"),
        ("工場で火災が発生", "火災"),
        ("Hauptstraße", "STRASSE"),
        ("ΣΕΙΣΜΟΣ", "σεισ"),
        ("İzmir", "izmir"),
        ("cha\u0301y", "ch\u00e1y"),
    ],
)
def test_search_is_case_insensitive_in_any_script(search_report_ids, text, term):
    ReportFactory()
    report = ReportFactory(description=f"Site report: {text}")

    assert search_report_ids(term) == [str(report.id)]


@pytest.mark.parametrize("term", ["%", "_", "\\", "'", ".*"])
def test_search_term_is_literal(search_report_ids, term):
    ReportFactory()
    report = ReportFactory(description=f"Site report: {term}")

    assert search_report_ids(term) == [str(report.id)]


@pytest.mark.parametrize("term_template", ["INC-{}", "inc-{}", "{}"])
def test_search_finds_the_reference(search_report_ids, term_template):
    ReportFactory()
    report = ReportFactory()

    assert search_report_ids(term_template.format(report.number)) == [str(report.id)]


@pytest.mark.parametrize(("term", "match_count"), [("ต้น", 1), ("ต่น", 0), ("ตน", 0), ("ตcน", 0)])
def test_search_distinguishes_thai_tone_marks(search_report_ids, term, match_count):
    ReportFactory(description="Site report: ต้นเพลิง")

    assert len(search_report_ids(term)) == match_count


def test_search_omits_a_report_that_has_only_the_parts_of_the_term(search_report_ids):
    ReportFactory(description="Site report: abcde bcdef")

    assert search_report_ids("abcdef") == []


@pytest.mark.usefixtures("limit_scan")
def test_supplier_finds_only_own_reports(supplier_client, report):
    ReportFactory(description=report.description)

    response = supplier_client.get("/reports", query_string={"q": report.description})

    assert get_item_ids(response) == [str(report.id)]


@pytest.mark.parametrize("seed", range(SEED_COUNT))
def test_search_equals_a_substring_match_on_random_text(search_report_ids, supplier, seed):
    random = Random(seed)
    # With few characters and few times, terms match several reports and creation times are equal.
    characters = ALPHABET[seed::SEED_COUNT]
    times = [get_current_time() - timedelta(hours=2 * index) for index in range(6)]
    descriptions = ["".join(random.choices(characters, k=20)) for _ in range(12)]
    reports = [
        ReportFactory(supplier=supplier, description=text, created_at=random.choice(times)) for text in descriptions
    ]
    reports.sort(key=lambda report: (report.created_at, report.id))
    terms = [text[random.randrange(20) :][: random.randint(1, 8)] for text in descriptions]

    for term in terms:
        expected_ids = [str(report.id) for report in reports if contains_term(report, term)]
        assert search_report_ids(term, order="oldest", limit=3) == expected_ids, f"{term=}"
        assert search_report_ids(term, order="newest", limit=3) == expected_ids[::-1], f"{term=}"


def test_report_stored_under_the_trigram_index_is_unchanged_and_found(app, monitor_client):
    with app.app_context():
        downgrade(revision="c51f08e2d7a4")
    report = ReportFactory(description="Site report: ต้นเพลิง")
    expected_page = monitor_client.get("/reports").json

    with app.app_context():
        upgrade()

    assert monitor_client.get("/reports", query_string={"q": report.description}).json == expected_page
