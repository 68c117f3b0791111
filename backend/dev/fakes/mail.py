from app.integrations.mail import Email
from dev.state import add_to_outbox


class OutboxMailer:
    """Shows each sign-in code in the log and in the dev panel instead of sending it."""

    def send_email(self, email: Email) -> None:
        code = email.subject.split()[0]
        print(f"Sign-in code for {email.recipient}: {code}", flush=True)
        add_to_outbox("emails", {"recipient": email.recipient, "code": code})
