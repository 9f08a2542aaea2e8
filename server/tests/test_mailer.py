import asyncio
import ssl
from contextlib import AsyncExitStack
from email import message_from_bytes, policy
from functools import partial

import pytest
import trustme
from aiosmtpd.smtp import SMTP, AuthResult

from lunchbell.mailer import Email, EmailFailedError, SmtpMailer
from tests.factories import build_settings

EMAIL = Email(recipient="maya@westview.example", subject="Café code", body="Your code is 407201\n")


class RecordingHandler:
    def __init__(self):
        self.envelopes = []
        self.logins = []
        self.reply = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):
        self.envelopes.append(envelope)
        return self.reply

    def record_login(self, _server, _session, _envelope, _mechanism, credentials):
        self.logins.append((credentials.login, credentials.password))
        return AuthResult(success=True)


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def tls_context(certificate_authority):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture
def trust_certificate(certificate_authority, monkeypatch):
    with certificate_authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield


@pytest.fixture
async def start_server():
    async with AsyncExitStack() as exit_stack:

        async def start_server(create_protocol, **options):
            loop = asyncio.get_running_loop()
            server = await loop.create_server(create_protocol, "127.0.0.1", 0, **options)
            exit_stack.callback(server.close)
            return server

        yield start_server


@pytest.fixture
def create_smtp_protocol(handler):
    return partial(SMTP, handler, hostname="localhost", authenticator=handler.record_login)


@pytest.fixture
def create_mailer(clock):
    def create_mailer(server, timeout_seconds=60, **overrides):
        host, port = server.sockets[0].getsockname()
        settings = build_settings(
            database_url="postgresql:///unused", smtp_host=host, smtp_port=port, **overrides
        )
        return SmtpMailer(settings, clock, timeout_seconds)

    return create_mailer


@pytest.fixture
async def plain_server(start_server, create_smtp_protocol):
    return await start_server(create_smtp_protocol)


@pytest.fixture
async def starttls_server(start_server, create_smtp_protocol, tls_context):
    return await start_server(partial(create_smtp_protocol, tls_context=tls_context))


async def test_email_arrives_unchanged(plain_server, create_mailer, handler):
    await create_mailer(plain_server, smtp_security="none").send_email(EMAIL)

    [envelope] = handler.envelopes
    message = message_from_bytes(envelope.content, policy=policy.default)
    assert envelope.mail_from == "cafeteria@westview.example"
    assert envelope.rcpt_tos == [EMAIL.recipient]
    assert message["Subject"] == EMAIL.subject
    assert message.get_content().splitlines() == EMAIL.body.splitlines()


@pytest.mark.usefixtures("trust_certificate")
async def test_logs_in_after_starttls(starttls_server, create_mailer, handler):
    mailer = create_mailer(starttls_server, smtp_username="cafeteria", smtp_password="password")

    await mailer.send_email(EMAIL)

    assert handler.logins == [(b"cafeteria", b"password")]


@pytest.mark.usefixtures("trust_certificate")
async def test_sends_over_implicit_tls(
    start_server, create_smtp_protocol, tls_context, create_mailer, handler
):
    server = await start_server(create_smtp_protocol, ssl=tls_context)

    await create_mailer(server, smtp_security="tls").send_email(EMAIL)

    assert len(handler.envelopes) == 1


async def test_default_security_rejects_server_without_starttls(plain_server, create_mailer):
    with pytest.raises(EmailFailedError):
        await create_mailer(plain_server).send_email(EMAIL)


async def test_untrusted_certificate_is_rejected(starttls_server, create_mailer):
    with pytest.raises(EmailFailedError):
        await create_mailer(starttls_server).send_email(EMAIL)


async def test_fails_when_server_is_down(plain_server, create_mailer):
    mailer = create_mailer(plain_server, smtp_security="none")
    plain_server.close()

    with pytest.raises(EmailFailedError):
        await mailer.send_email(EMAIL)


async def test_times_out_when_server_never_answers(start_server, create_mailer):
    mailer = create_mailer(await start_server(asyncio.Protocol), timeout_seconds=0.1)

    with pytest.raises(EmailFailedError) as failure:
        await mailer.send_email(EMAIL)

    assert isinstance(failure.value.__cause__, TimeoutError)


async def test_rejection_is_logged_without_recipient(plain_server, create_mailer, handler, caplog):
    handler.reply = f"550 {EMAIL.recipient} is unknown"

    with pytest.raises(EmailFailedError):
        await create_mailer(plain_server, smtp_security="none").send_email(EMAIL)

    assert "SMTPDataError code=550" in caplog.text
    assert EMAIL.recipient not in caplog.text
