"""Reads the parties of a call from its INVITE. Numbers stay raw; the API interprets them."""

import hashlib
import re
from collections.abc import Iterable
from dataclasses import dataclass
from urllib.parse import unquote

from sippy.SipRequest import SipRequest

from gateway.settings import CalledNumberSource

# The API refuses a request beyond these limits, and a long header must not cost a message.
MAX_CALL_ID_LENGTH = 255
MAX_NUMBER_LENGTH = 128
MAX_DIVERTING_NUMBERS = 20

# These values restrict the presentation of the caller's number (RFC 3323, RFC 3325).
RESTRICTING_PRIVACY_VALUES = frozenset({"id", "user", "header"})

# Optional headers are searched, not parsed, so that a malformed entry hides no valid one.
DISPLAY_NAME_PATTERN = re.compile(r'(^|,)\s*"(?:[^"\\]|\\.)*"')
URI_USER_PATTERN = re.compile(
    r"\bsips?:([^@;:<>,\s]+)(?:[;:][^@<>,\s]*)?@|\btel:([^;?<>,\s]+)", re.IGNORECASE
)
CALLED_PARTY_PATTERN = re.compile(r";\s*party\s*=\s*called", re.IGNORECASE)
PARTY_PRIVACY_PATTERN = re.compile(r';\s*privacy\s*=\s*"?(full|uri)', re.IGNORECASE)


@dataclass(frozen=True)
class CallIdentity:
    """The body of `POST /telephony/calls`."""

    provider_call_id: str
    called_number: str
    caller_id: str | None
    asserted_identity: str | None
    privacy: bool
    diverting_numbers: list[str]


def read_identity(invite: SipRequest, called_number_source: CalledNumberSource) -> CallIdentity:
    called_uri = (
        invite.getHFBody("to").getUrl() if called_number_source == "to" else invite.getRURI()
    )
    return CallIdentity(
        provider_call_id=read_call_id(invite),
        called_number=sanitize_number(called_uri.username or ""),
        caller_id=sanitize_number(invite.getHFBody("from").getUrl().username or "") or None,
        asserted_identity=read_asserted_identity(invite),
        privacy=is_privacy_requested(invite),
        diverting_numbers=read_diverting_numbers(invite),
    )


def read_call_id(invite: SipRequest) -> str:
    call_id = str(invite.getHFBody("call-id"))
    if not call_id:
        raise ValueError("Call-ID is empty")
    if len(call_id) <= MAX_CALL_ID_LENGTH and call_id.isprintable():
        return call_id
    return hashlib.sha256(call_id.encode()).hexdigest()


def read_asserted_identity(invite: SipRequest) -> str | None:
    """Return the caller as the network asserts it, preferring a number to a SIP user name."""
    users = find_users(list_entries(invite, "p-asserted-identity") + list_calling_parties(invite))
    numbers = [user for user in users if not any(character.isalpha() for character in user)]
    return next(iter(numbers or users), None)


def is_privacy_requested(invite: SipRequest) -> bool:
    privacy_values = re.findall(r"\w+", " ".join(list_entries(invite, "privacy")).lower())
    return not RESTRICTING_PRIVACY_VALUES.isdisjoint(privacy_values) or any(
        PARTY_PRIVACY_PATTERN.search(party) for party in list_calling_parties(invite)
    )


def read_diverting_numbers(invite: SipRequest) -> list[str]:
    """Return each number once, newest first. History-Info lists the oldest entry first."""
    entries = list_entries(invite, "diversion") + list_entries(invite, "history-info")[::-1]
    return list(dict.fromkeys(find_users(entries)))[:MAX_DIVERTING_NUMBERS]


def list_calling_parties(invite: SipRequest) -> list[str]:
    parties = list_entries(invite, "remote-party-id")
    return [party for party in parties if not CALLED_PARTY_PATTERN.search(party)]


def list_entries(invite: SipRequest, header_name: str) -> list[str]:
    """Return the comma-separated entries of a repeatable header, without their display names."""
    return [
        entry
        for header in invite.getHFs(header_name)
        for entry in DISPLAY_NAME_PATTERN.sub(r"\1", str(header.body)).split(",")
    ]


def find_users(entries: Iterable[str]) -> list[str]:
    matches = (URI_USER_PATTERN.search(entry) for entry in entries)
    users = (sanitize_number(unquote(match[1] or match[2])) for match in matches if match)
    return [user for user in users if user]


def sanitize_number(user: str) -> str:
    return "".join(filter(str.isprintable, user))[:MAX_NUMBER_LENGTH]
