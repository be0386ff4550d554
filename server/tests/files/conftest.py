import os

import boto3
import pytest
from moto.server import ThreadedMotoServer

from flareline.files.s3_storage import S3Storage
from flareline.files.storage import DiskStorage
from tests.applications import build_s3_environment, build_settings


@pytest.fixture(scope="package")
def simulator_url():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    host, port = server.get_host_and_port()
    yield f"http://{host}:{port}"
    server.stop()


@pytest.fixture(scope="package")
def s3_environment(environment, simulator_url):
    """An empty bucket on the simulator, or on the server that TEST_S3_ENDPOINT_URL names."""
    variables = build_s3_environment(os.environ.get("TEST_S3_ENDPOINT_URL", simulator_url))
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
        boto3.client(
            "s3",
            endpoint_url=variables["S3_ENDPOINT_URL"],
            region_name="us-east-1",
            aws_access_key_id=variables["AWS_ACCESS_KEY_ID"],
            aws_secret_access_key=variables["AWS_SECRET_ACCESS_KEY"],
        ).create_bucket(Bucket=variables["S3_BUCKET"])
        yield environment | variables | {"UPLOAD_DIRECTORY": None}


@pytest.fixture(scope="package")
def s3_storage(s3_environment):
    return S3Storage(build_settings(s3_environment))


@pytest.fixture
def disk_storage(tmp_path):
    return DiskStorage(tmp_path)


@pytest.fixture(params=["disk_storage", "s3_storage"])
def storage(request, app, monkeypatch):
    """Run the test once with each implementation as the application's storage."""
    storage = request.getfixturevalue(request.param)
    monkeypatch.setitem(app.extensions, "file_storage", storage)
    return storage
