from uuid import UUID

from flask import Response

from app.api.authentication import create_subscriber_blueprint, get_current_profile
from app.api.responses import create_audio_response, create_empty_response
from app.api.spec import define_endpoint
from app.schemas.messages import (
    CallerNumbers,
    Message,
    MessageBulkUpdate,
    MessageDetail,
    MessagePage,
    MessageQuery,
    MessageSelection,
    MessageUpdate,
    MissingMessages,
)
from app.services import callers, message_search, messages

blueprint = create_subscriber_blueprint("messages")


@blueprint.get("/messages")
@define_endpoint(MessagePage)
def list_messages(query: MessageQuery) -> MessagePage:
    """List or search messages, newest first."""
    page = messages.list_messages(
        get_current_profile(),
        query.to_page_request(),
        unread=query.unread,
        query=query.query,
        numbers=query.number,
    )
    items = [
        Message.from_sources(entry.caller, entry.message, excerpt=entry.excerpt)
        for entry in page.items
    ]
    return MessagePage(items=items, next_cursor=page.next_cursor)


@blueprint.get("/messages/<uuid:message_id>")
@define_endpoint(MessageDetail)
def get_message(message_id: UUID) -> MessageDetail:
    """Return a message with its waveform and word times."""
    entry = messages.get_message(get_current_profile(), message_id)
    return MessageDetail.from_sources(entry.caller, entry.message, excerpt=None)


@blueprint.get("/messages/<uuid:message_id>/audio")
@define_endpoint("audio/mp4")
def get_message_audio(message_id: UUID) -> Response:
    """Return the recording as AAC in an .m4a file."""
    content = messages.load_message_audio(get_current_profile(), message_id)
    return create_audio_response(content, "audio/mp4")


@blueprint.patch("/messages/<uuid:message_id>")
@define_endpoint()
def update_message(message_id: UUID, json: MessageUpdate) -> Response:
    """Mark a message as read or unread."""
    messages.mark_message(get_current_profile(), message_id, read=json.read)
    return create_empty_response()


@blueprint.delete("/messages/<uuid:message_id>")
@define_endpoint()
def delete_message(message_id: UUID) -> Response:
    """Delete a message. Its audio is purged within 24 hours."""
    messages.delete_message(get_current_profile(), message_id)
    return create_empty_response()


@blueprint.post("/messages/bulk-update")
@define_endpoint()
def update_messages(json: MessageBulkUpdate) -> Response:
    """Mark messages as read or unread. Unknown ids are ignored."""
    messages.mark_messages(get_current_profile(), json.ids, read=json.read)
    return create_empty_response()


@blueprint.post("/messages/bulk-delete")
@define_endpoint()
def delete_messages(json: MessageSelection) -> Response:
    """Delete messages. Unknown ids are ignored."""
    messages.delete_messages(get_current_profile(), json.ids)
    return create_empty_response()


@blueprint.post("/messages/find-missing")
@define_endpoint(MissingMessages)
def find_missing_messages(json: MessageSelection) -> MissingMessages:
    """Return the ids that are deleted or unknown, so that a phone can remove its cached copies."""
    return MissingMessages(ids=messages.find_missing_ids(get_current_profile(), json.ids))


@blueprint.get("/callers")
@define_endpoint(CallerNumbers)
def list_caller_numbers() -> CallerNumbers:
    """List the numbers that left a message, for matching caller names on the phone."""
    user_id = get_current_profile().id
    numbers = message_search.list_caller_numbers(user_id)
    return CallerNumbers(numbers=numbers, labels=callers.load_labels(user_id, numbers))
