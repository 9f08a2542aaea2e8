import re
from itertools import count


class RecordingMailer:
    def __init__(self):
        self.emails = []

    async def send_email(self, email):
        self.emails.append(email)

    def get_last_code(self):
        return re.search(r"\b\d{6}\b", self.emails[-1].body).group()


def create_sequential_code_generator():
    """Unlike random codes, these never repeat or equal a test's incorrect code."""
    numbers = count(407_201)
    return lambda: str(next(numbers))
