import os
from unittest.mock import patch

import pytest

from flareline.settings import load_settings
from tests.applications import build_s3_environment

S3_ENVIRONMENT = build_s3_environment("http://127.0.0.1:8333")


@pytest.fixture(autouse=True)
def set_environment(environment, monkeypatch):
    for name, value in environment.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", ["DATABASE_URL", "REDIS_URL", "SECRET_KEY"])
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "sqlite:///flareline.db"),
        ("DATABASE_URL", "postgresql://localhost:port/flareline"),
        ("REDIS_URL", "localhost"),
        ("SECRET_KEY", "short"),
        ("DUTY_PHONE_NUMBER", "ask reception"),
        ("TRUSTED_PROXY_COUNT", "-1"),
    ],
)
def test_invalid_variable_is_named(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name):
        load_settings()


@pytest.mark.parametrize("name", ["S3_ENDPOINT_URL", "AWS_ACCESS_KEY_ID", "AWS_SECRET_ACCESS_KEY"])
def test_missing_s3_variable_is_named(name):
    with patch.dict(os.environ, S3_ENVIRONMENT | {name: ""}), pytest.raises(SystemExit, match=f"{name}: .*required"):
        load_settings()


@pytest.mark.parametrize("overrides", [{"UPLOAD_DIRECTORY": ""}, S3_ENVIRONMENT], ids=["neither", "both"])
def test_exactly_one_storage_is_required(overrides):
    with patch.dict(os.environ, overrides), pytest.raises(SystemExit, match="one of UPLOAD_DIRECTORY and S3_BUCKET"):
        load_settings()


def test_both_kinds_of_mail_encryption_are_refused_together():
    overrides = {"MAIL_USE_TLS": "true", "MAIL_USE_SSL": "true"}

    with patch.dict(os.environ, overrides), pytest.raises(SystemExit, match="one of MAIL_USE_TLS and MAIL_USE_SSL"):
        load_settings()


def test_plain_postgresql_address_selects_psycopg2(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql:///flareline")

    assert load_settings().sqlalchemy_url.get_driver_name() == "psycopg2"


def test_cors_origins_are_comma_separated(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "https://a.example.com, https://b.example.com")

    assert load_settings().cors_origins == ["https://a.example.com", "https://b.example.com"]
