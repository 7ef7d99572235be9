"""An aiosmtpd handler that prints each mail, decoded, as one line of JSON."""

import json
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session


class MailPrinter:
    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body(preferencelist=("plain", "html"))
        mail = {
            "to": envelope.rcpt_tos[0],
            "subject": message["Subject"],
            "text": body.get_content() if body else "",
        }
        print(json.dumps(mail), flush=True)
        return "250 OK"
