"""Builds applications and their test clients."""

from uuid import uuid4

from flareline import create_app
from flareline.settings import Settings


def build_settings(environment):
    return Settings(**{name.lower(): value for name, value in environment.items()})


def build_s3_environment(endpoint_url):
    return {
        "S3_BUCKET": f"flareline-test-{uuid4().hex}",
        "S3_ENDPOINT_URL": endpoint_url,
        "AWS_ACCESS_KEY_ID": "flareline-test",
        "AWS_SECRET_ACCESS_KEY": "flareline-test",
    }


def create_app_from_environment(environment):
    return create_app(build_settings(environment))


def create_client(app, token):
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client


def create_client_at(app, address):
    client = app.test_client()
    client.environ_base["REMOTE_ADDR"] = address
    return client
