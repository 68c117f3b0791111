"""SDP offer and answer (RFC 3264) for one G.711 audio stream."""

import re
import secrets
from dataclasses import dataclass

from sippy.MsgBody import MsgBody
from sippy.SdpMediaDescription import SdpMediaDescription

from gateway.media.aiortp_workarounds import CODECS
from gateway.media.stream import RemoteMedia
from gateway.sip.sippy_workarounds import SDP_CONTENT_TYPE, LenientSdpBody, read_body_parts

DTMF_ENCODING = "telephone-event/8000"
DTMF_RTPMAP_PATTERN = re.compile(rf"a=rtpmap:([0-9]{{2,3}}) {DTMF_ENCODING}", re.IGNORECASE)
OFFERED_DTMF_PAYLOAD_TYPE = 101
HOLD_HOST = "0.0.0.0"
ANSWER_DIRECTIONS = {
    "sendrecv": "sendrecv",
    "sendonly": "recvonly",
    "recvonly": "sendonly",
    "inactive": "inactive",
}


class UnsupportedMediaError(Exception):
    """The body describes no unencrypted PCMA or PCMU stream over IPv4."""


@dataclass(frozen=True)
class RemoteDescription:
    media: RemoteMedia
    direction: str
    sections: list[SdpMediaDescription]
    audio_section: SdpMediaDescription


def parse_description(body: MsgBody | None) -> RemoteDescription:
    sdp = parse_sdp(body)
    section = next(filter(is_supported_section, sdp.sections), None)
    if section is None:
        raise UnsupportedMediaError("no media section offers PCMA or PCMU over RTP/AVP and IPv4")
    attribute_names = [attribute.name for attribute in section.a_headers + sdp.a_headers]
    direction = next((name for name in attribute_names if name in ANSWER_DIRECTIONS), "sendrecv")
    host = section.c_header.addr
    media = RemoteMedia(
        address=(host, section.m_header.port),
        payload_type=next(value for value in section.m_header.formats if value in CODECS),
        dtmf_payload_type=find_dtmf_payload_type(section),
        accepts_audio=direction in ("sendrecv", "recvonly") and host != HOLD_HOST,
    )
    return RemoteDescription(media, direction, sdp.sections, section)


def parse_sdp(body: MsgBody | None) -> LenientSdpBody:
    """Return the SDP of a body, which on a SIP-I trunk is one part of a multipart body."""
    if body is None:
        raise UnsupportedMediaError("message has no body")
    try:
        return LenientSdpBody(read_body_parts(body)[SDP_CONTENT_TYPE])
    # sippy's parsers raise whichever built-in exception the malformed text leads to.
    except Exception as error:
        raise UnsupportedMediaError("body contains no valid SDP") from error


def is_supported_section(section: SdpMediaDescription) -> bool:
    media, connection = section.m_header, section.c_header
    return (
        connection is not None
        and (media.stype, media.transport, connection.atype) == ("audio", "RTP/AVP", "IP4")
        and media.port != 0
        and any(payload_type in CODECS for payload_type in media.formats)
    )


def find_dtmf_payload_type(section: SdpMediaDescription) -> int | None:
    match = DTMF_RTPMAP_PATTERN.search(str(section))
    return int(match[1]) if match else None


class LocalSession:
    """Writes the gateway's successive descriptions of one call."""

    def __init__(self, host: str, rtp_port: int) -> None:
        self._host = host
        self._rtp_port = rtp_port
        self._session_id = secrets.randbits(31)
        self._version = 1
        self._media_lines = self._describe_audio(
            list(CODECS), OFFERED_DTMF_PAYLOAD_TYPE, "sendrecv"
        )

    def create_offer(self) -> MsgBody:
        """Offer the current media in both directions, which also ends a hold."""
        return self._create_body(
            [
                "a=sendrecv" if line.removeprefix("a=") in ANSWER_DIRECTIONS else line
                for line in self._media_lines
            ]
        )

    def create_answer(self, offer: RemoteDescription) -> MsgBody:
        """Accept the audio section of `offer` and refuse each other section with port 0."""
        lines = []
        for section in offer.sections:
            if section is offer.audio_section:
                lines += self._describe_audio(
                    [offer.media.payload_type],
                    offer.media.dtmf_payload_type,
                    ANSWER_DIRECTIONS[offer.direction],
                )
            else:
                refused_media = section.m_header.getCopy()
                refused_media.port = 0
                lines.append(f"m={refused_media}")
        return self._create_body(lines)

    def _describe_audio(
        self, payload_types: list[int], dtmf_payload_type: int | None, direction: str
    ) -> list[str]:
        formats = [str(payload_type) for payload_type in payload_types]
        attributes = [f"a=rtpmap:{value} {CODECS[value].name}/8000" for value in payload_types]
        if dtmf_payload_type is not None:
            formats.append(str(dtmf_payload_type))
            attributes.append(f"a=rtpmap:{dtmf_payload_type} {DTMF_ENCODING}")
            attributes.append(f"a=fmtp:{dtmf_payload_type} 0-15")
        media_line = f"m=audio {self._rtp_port} RTP/AVP {' '.join(formats)}"
        return [media_line, *attributes, "a=ptime:20", f"a={direction}"]

    def _create_body(self, media_lines: list[str]) -> MsgBody:
        # A peer renegotiates its media whenever the version changes, so a refresh keeps it.
        if media_lines != self._media_lines:
            self._media_lines = media_lines
            self._version += 1
        lines = [
            "v=0",
            f"o=- {self._session_id} {self._version} IN IP4 {self._host}",
            "s=-",
            f"c=IN IP4 {self._host}",
            "t=0 0",
            *media_lines,
        ]
        return MsgBody("".join(f"{line}\r\n" for line in lines))
