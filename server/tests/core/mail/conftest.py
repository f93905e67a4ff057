import pytest

from keyrack.core.mail.outbox import queue_mail
from keyrack.core.mail.rendering import MailContent


@pytest.fixture
def queue_message(run_job):
    def commit_message(subject="Subject", body="Body", recipient="ana@example.com"):
        async def insert_row(context):
            async with context.session_factory.begin() as session:
                queue_mail(context, session, recipient, MailContent(subject, body))

        run_job(insert_row)

    return commit_message
