"""Responses without a JSON body."""

from flask import Response, request


def create_empty_response() -> Response:
    return Response(status=204)


def create_audio_response(content: bytes, media_type: str) -> Response:
    """Serve `content`, or the part of it that a Range header selects."""
    response = Response(content, mimetype=media_type)
    response.make_conditional(request, accept_ranges=True, complete_length=len(content))
    return response
