"""A real SMTP server that keeps the mails that it receives."""

import asyncio
import email
import email.policy
import re

from aiosmtpd.controller import Controller

from tests.deployment.processes import wait_until


class Mailbox:
    def __init__(self, port):
        self.controller = Controller(self, hostname="127.0.0.1", port=port, ready_timeout=60)
        self.mails = []
        # The next mail to each of these addresses gets a temporary failure.
        self.deferred_recipients = set()
        # The next mail to each of these addresses gets no reply.
        self.stalled_recipients = set()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.deferred_recipients.intersection(envelope.rcpt_tos):
            self.deferred_recipients.difference_update(envelope.rcpt_tos)
            return "451 Try again later"
        if self.stalled_recipients.intersection(envelope.rcpt_tos):
            self.stalled_recipients.difference_update(envelope.rcpt_tos)
            await asyncio.Event().wait()
        self.mails.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"

    def list_mails(self, recipient):
        return [mail for mail in self.mails if mail["To"] == recipient]

    def wait_for_mail(self, recipient):
        """Remove and return the oldest mail to `recipient`."""
        mail = wait_until(lambda: self.list_mails(recipient))[0]
        self.mails.remove(mail)
        return mail

    def wait_for_reset_code(self, recipient):
        text = self.wait_for_mail(recipient).get_body(["plain"]).get_content()
        return re.search(r"^\d{8}$", text, re.MULTILINE)[0]
