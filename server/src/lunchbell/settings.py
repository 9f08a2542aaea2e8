"""Configuration, read from environment variables of the same names in upper case."""

from typing import Annotated, Literal
from zoneinfo import ZoneInfo

import limits
from pydantic import AfterValidator, Field, PositiveFloat, PositiveInt, SecretStr, StringConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict


def validate_rate_limit(rate_limit: str) -> str:
    limits.parse(rate_limit)
    return rate_limit


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]
    database_pool_size: PositiveInt = 10
    database_timeout_seconds: PositiveFloat = 8


class Settings(DatabaseSettings):
    # Abandoning an unresponsive connection takes 3 seconds more, and the app waits for 10.
    database_statement_timeout_seconds: PositiveFloat = 5

    secret_key: Annotated[SecretStr, Field(min_length=32)]

    school_name: str
    school_email_domain: Annotated[
        str, StringConstraints(to_lower=True, pattern=r"^[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+$")
    ]
    school_time_zone: ZoneInfo

    smtp_host: str
    smtp_port: Annotated[int, Field(ge=1, le=65535)]
    smtp_from: Annotated[str, Field(pattern=r"^[^\r\n]+@[^\r\n]+$")]
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"

    guest_order_rate_limit: Annotated[str, AfterValidator(validate_rate_limit)] = "3000/hour"
