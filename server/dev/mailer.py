from lunchbell.mailer import Email


class ConsoleMailer:
    async def send_email(self, email: Email) -> None:
        print(f"Email to {email.recipient}: {email.subject}", flush=True)
