from datetime import timedelta
from pathlib import Path
from typing import Annotated

from flask import Flask, current_app
from pydantic import Field, HttpUrl, RedisDsn, SecretStr, ValidationError, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

from flareline.phone_numbers import PhoneNumber


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg2)?://", repr=False)
    redis_url: RedisDsn = Field(repr=False)
    # RFC 7518 requires an HS256 key of at least 256 bits.
    secret_key: SecretStr = Field(min_length=32)
    # Declared before the fields whose validators read it.
    s3_bucket: str = ""
    s3_endpoint_url: HttpUrl | None = None
    aws_access_key_id: str = ""
    aws_secret_access_key: SecretStr = SecretStr("")
    aws_default_region: str = "us-east-1"
    upload_directory: Path | None = None
    cors_origins: Annotated[list[str], NoDecode] = []
    # Prefixes keys and pub/sub channels. A Redis database number does not isolate pub/sub.
    redis_namespace: str = "flareline"
    push_relay_url: HttpUrl | None = Field(default=None, repr=False)
    push_ios_topic: str = "app.flareline.mobile"
    mail_server: str = "localhost"
    mail_port: int = Field(default=25, ge=1, le=65535)
    mail_use_tls: bool = False
    mail_use_ssl: bool = False
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_default_sender: str = "flareline@localhost"
    duty_phone_number: PhoneNumber = None
    escalation_delay_seconds: int = Field(default=300, ge=1, le=24 * 60 * 60)
    # A client can forge X-Forwarded-For, so only the values that this many proxies appended are trusted.
    trusted_proxy_count: int = Field(default=0, ge=0)

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, value: str) -> str:
        try:
            make_url(value)
        except ArgumentError:
            raise ValueError("expected postgresql://user:password@host:port/database") from None
        return value

    @field_validator("s3_endpoint_url", "aws_access_key_id", "aws_secret_access_key")
    @classmethod
    def validate_s3_setting(cls, value: object, info: ValidationInfo) -> object:
        if info.data["s3_bucket"] and not value:
            raise ValueError("required when S3_BUCKET is set")
        return value

    @field_validator("upload_directory")
    @classmethod
    def validate_upload_directory(cls, value: Path | None, info: ValidationInfo) -> Path | None:
        if bool(value) == bool(info.data["s3_bucket"]):
            raise ValueError("set exactly one of UPLOAD_DIRECTORY and S3_BUCKET")
        return value

    @field_validator("mail_use_ssl")
    @classmethod
    def validate_mail_encryption(cls, value: bool, info: ValidationInfo) -> bool:
        if value and info.data.get("mail_use_tls"):
            raise ValueError("set at most one of MAIL_USE_TLS and MAIL_USE_SSL")
        return value

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: object) -> object:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @property
    def escalation_delay(self) -> timedelta:
        return timedelta(seconds=self.escalation_delay_seconds)

    @property
    def sqlalchemy_url(self) -> URL:
        # SQLAlchemy maps a plain postgresql:// address to psycopg 3.
        return make_url(self.database_url).set(drivername="postgresql+psycopg2")


def load_settings() -> Settings:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [f"Environment variable {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(lines)) from None


def register_settings(app: Flask, settings: Settings) -> None:
    app.extensions["settings"] = settings


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
