"""Server settings, read from environment variables of the same name in upper case."""

from functools import cache
from pathlib import Path
from typing import Annotated, Literal

from limits import parse
from pydantic import (
    AfterValidator,
    EmailStr,
    Field,
    HttpUrl,
    PositiveInt,
    RedisDsn,
    SecretStr,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10


def _validate_rate_limit(rate_limit: str) -> str:
    parse(rate_limit)
    return rate_limit


RateLimit = Annotated[str, AfterValidator(_validate_rate_limit)]


class Settings(BaseSettings):
    # The input holds secrets, so a validation error must not print it.
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    redis_url: str = Field(repr=False)
    secret_key: SecretStr
    media_directory: Path
    public_url: str

    redis_key_prefix: str = Field(default="pullsheet", pattern=r"^[\w-]+$")
    cors_origins: list[str] = []
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    session_lifetime_days: PositiveInt = 90

    smtp_host: str = "localhost"
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailStr = "pullsheet@example.com"

    max_request_bytes: PositiveInt = 1024 * 1024
    max_photo_bytes: PositiveInt = 25 * 1024 * 1024
    max_photo_pixels: PositiveInt = 50_000_000

    login_limit_per_email_and_address: RateLimit = "10/5 minutes"
    login_limit_per_email: RateLimit = "100/hour"
    login_limit_per_address: RateLimit = "600/hour"
    signup_limit_per_address: RateLimit = "300/hour"
    reset_limit_per_email: RateLimit = "5/hour"
    reset_limit_per_address: RateLimit = "300/hour"
    invite_limit_per_user: RateLimit = "60/10 minutes"
    invite_limit_per_address: RateLimit = "1000/hour"

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_KEY_LENGTH
            or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
        ):
            raise ValueError(
                f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("redis_url")
    @classmethod
    def normalize_redis_url(cls, redis_url: str) -> str:
        """Add the default port, without which the `limits` package rejects the URL."""
        return str(RedisDsn(redis_url))

    @field_validator("public_url")
    @classmethod
    def normalize_public_url(cls, public_url: str) -> str:
        return str(HttpUrl(public_url)).rstrip("/")


@cache
def get_settings() -> Settings:
    return Settings()
