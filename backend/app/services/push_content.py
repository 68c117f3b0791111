"""The Italian text of each push notification."""

from app.core.enums import CallOutcome
from app.core.phone_numbers import format_phone_number
from app.integrations.push import PushKind, PushNotification
from app.models import Call, Message, Subscription
from app.services.callers import describe_callers
from app.services.messages import count_unread_messages

WITHHELD_CALLER_TITLE = "Numero privato"
REVEALED_NUMBER_NOTE = "Ho svelato il suo numero privato."
MISSED_CALL_BODIES = {
    CallOutcome.HUNG_UP: "Chiamata persa: non ha lasciato un messaggio.",
    CallOutcome.ALERT_ONLY: "Chiamata persa: hai esaurito i messaggi di oggi.",
}


def compose_call_notification(call: Call) -> PushNotification | None:
    """Return None when the call's message has been deleted since the push was queued."""
    if call.outcome in MISSED_CALL_BODIES:
        kind, body = PushKind.MISSED_CALL, MISSED_CALL_BODIES[call.outcome]
    elif call.message is not None:
        kind, body = PushKind.MESSAGE, _compose_message_body(call.message)
    else:
        return None
    [caller] = describe_callers(call.user_id, [call])
    number = caller.caller_number or caller.revealed_number
    return PushNotification(
        kind=kind,
        notification_id=str(call.id),
        # The title holds only the caller, because Android replaces it with the contact's name.
        title=caller.caller_label
        or (format_phone_number(number) if number else WITHHELD_CALLER_TITLE),
        body=f"{body} {REVEALED_NUMBER_NOTE}" if caller.revealed_number else body,
        unread_count=count_unread_messages(call.user_id),
        message_id=str(call.message.id) if call.message else None,
        caller_number=number,
    )


def compose_expiry_notification(subscription: Subscription) -> PushNotification | None:
    """Return None when `subscription` has been renewed since the push was queued."""
    if subscription.is_active:
        return None
    return PushNotification(
        kind=PushKind.SUBSCRIPTION_EXPIRED,
        notification_id=PushKind.SUBSCRIPTION_EXPIRED,
        title="Il tuo abbonamento è scaduto",
        body="Non posso più rispondere per te. Rinnova l’abbonamento o disattiva l’inoltro.",
        unread_count=count_unread_messages(subscription.user_id),
    )


def _compose_message_body(message: Message) -> str:
    minutes, seconds = divmod(message.duration_s, 60)
    return f"Ti ha lasciato un messaggio ({minutes}:{seconds:02d})."
