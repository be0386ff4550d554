from collections.abc import Iterator
from contextlib import contextmanager
from errno import EIO
from typing import IO, cast

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from flareline.settings import Settings

CLIENT_CONFIG = Config(
    connect_timeout=3,
    read_timeout=15,
    retries={"mode": "standard", "total_max_attempts": 2},
    max_pool_connections=100,
    # Not every S3-compatible server supports bucket subdomains or trailing checksums.
    s3={"addressing_style": "path"},
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
)


class S3Storage:
    def __init__(self, settings: Settings) -> None:
        self._bucket = settings.s3_bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=str(settings.s3_endpoint_url),
            region_name=settings.aws_default_region,
            aws_access_key_id=settings.aws_access_key_id,
            aws_secret_access_key=settings.aws_secret_access_key.get_secret_value(),
            config=CLIENT_CONFIG,
        )

    def save_file(self, key: str, content: bytes) -> None:
        with _convert_errors():
            self._client.put_object(Bucket=self._bucket, Key=key, Body=content)

    def open_file(self, key: str) -> IO[bytes]:
        with _convert_errors():
            # StreamingBody has the read() and close() that callers use, but is not declared as IO[bytes].
            return cast(IO[bytes], self._client.get_object(Bucket=self._bucket, Key=key)["Body"])

    def delete_file(self, key: str) -> None:
        with _convert_errors():
            self._client.delete_object(Bucket=self._bucket, Key=key)


@contextmanager
def _convert_errors() -> Iterator[None]:
    """Raise OSError. Its message reaches API clients, so it omits the endpoint's address."""
    try:
        yield
    except ClientError as error:
        raise OSError(EIO, f"The object store returned code={error.response['Error'].get('Code')}") from error
    except BotoCoreError as error:
        raise OSError(EIO, f"The request to the object store raised {type(error).__name__}") from error
