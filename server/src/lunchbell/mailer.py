"""Outgoing email."""

import asyncio
import logging
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import make_msgid
from http import HTTPStatus
from typing import Protocol

import aiosmtplib

from lunchbell.clock import Clock
from lunchbell.error_bodies import EmailFailedBody
from lunchbell.errors import ApiError
from lunchbell.logs import describe_exception
from lunchbell.settings import Settings

logger = logging.getLogger(__name__)

# Covers the whole SMTP exchange, and is below the app's 10-second request timeout.
SMTP_TIMEOUT_SECONDS = 8.0


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    body: str


class EmailFailedError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE

    def __init__(self) -> None:
        super().__init__(EmailFailedBody(message="The SMTP server did not accept the email"))


class Mailer(Protocol):
    async def send_email(self, email: Email) -> None:
        """Deliver `email`, or raise `EmailFailedError`."""


class SmtpMailer:
    def __init__(
        self, settings: Settings, clock: Clock, timeout_seconds: float = SMTP_TIMEOUT_SECONDS
    ) -> None:
        self._settings = settings
        self._clock = clock
        self._timeout_seconds = timeout_seconds
        # Shared by all emails, because loading the trusted certificates is slow.
        self._tls_context = ssl.create_default_context()

    async def send_email(self, email: Email) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            async with asyncio.timeout(self._timeout_seconds):
                await aiosmtplib.send(
                    self._build_message(email),
                    recipients=[email.recipient],
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=password.get_secret_value() if password else None,
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                    tls_context=self._tls_context,
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.warning("Cannot send email through SMTP_HOST: %s", describe_exception(error))
            raise EmailFailedError from error

    def _build_message(self, email: Email) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.smtp_from
        message["To"] = email.recipient
        message["Subject"] = email.subject
        message["Date"] = self._clock.get_time()
        message["Message-ID"] = make_msgid(domain=self._settings.school_email_domain)
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(email.body, cte="quoted-printable")
        return message
