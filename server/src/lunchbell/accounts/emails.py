"""The wording of sign-in emails. It includes no text that the requester chose."""

from datetime import timedelta

from lunchbell.accounts.challenges import CODE_LIFETIME
from lunchbell.mailer import Email


def build_code_email(*, recipient: str, code: str, school_name: str) -> Email:
    lifetime_minutes = CODE_LIFETIME // timedelta(minutes=1)
    return Email(
        recipient=recipient,
        subject=f"{code} is your Lunchbell code",
        body=(
            f"Your code is {code}\n\n"
            f"Enter it in Lunchbell to log in to the {school_name} cafeteria. "
            f"It works once, for {lifetime_minutes} minutes. Don't share it with anyone.\n\n"
            "If you didn't ask for a code, you can ignore this email.\n"
        ),
    )


def build_no_account_email(*, recipient: str, school_name: str) -> Email:
    return Email(
        recipient=recipient,
        subject="Register to use Lunchbell",
        body=(
            f"You asked to log in to the {school_name} cafeteria, "
            "but this address doesn't have an account yet.\n\n"
            "To register, open Lunchbell, go to Account and tap Register.\n\n"
            "If this wasn't you, you can ignore this email.\n"
        ),
    )
