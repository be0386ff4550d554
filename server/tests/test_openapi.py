from flareline.openapi import OPENAPI_PATH, render_document


def test_committed_document_matches_the_routes():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_document(), "Run: python -m flareline.openapi"
