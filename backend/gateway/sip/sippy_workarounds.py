"""Every place where the gateway departs from the behaviour of sippy 2.5."""

# Overrides keep sippy's method names.
# ruff: noqa: N802

import asyncio
import email
import re
import sys
from collections.abc import Callable
from types import SimpleNamespace
from typing import Any
from urllib.parse import unquote

import sippy.Core.EventDispatcher
import sippy.SipAddress
import sippy.SipMsg
import sippy.SipRequest
import sippy.SipTransactionManager
import sippy.SipURL
import structlog
from sippy.CCEvents import CCEventGeneric
from sippy.Core.EventDispatcher import ED2
from sippy.ESipHeaderCSV import ESipHeaderCSV
from sippy.MsgBody import MsgBody
from sippy.Network_server import Network_server, Network_server_opts, Remote_address
from sippy.SdpBody import SdpBody
from sippy.SipAddress import SipAddress
from sippy.SipConf import SipConf
from sippy.SipContact import SipContact
from sippy.SipHeader import hf_types
from sippy.SipRequest import SipRequest
from sippy.SipTransactionManager import SipTransaction, SipTransactionManager
from sippy.SipURL import SipURL
from sippy.SipVia import SipVia
from sippy.Time.MonoTime import MonoTime
from sippy.UA import UA
from sippy.UaStateConnected import UaStateConnected

from gateway.network import Address

TIMER_RESOLUTION_S = 0.1
SDP_CONTENT_TYPE = "application/sdp"
# sippy decodes datagrams as UTF-8, so a Latin-1 display name or a binary ISUP body loses the call.
# Code page 437 maps each byte to one character and back. Latin-1 does too, but it turns the
# byte 0x85 into a character at which sippy splits lines.
WIRE_ENCODING = "cp437"
# sippy drops a request whose From or To header has a tel URI without angle brackets.
BARE_TEL_URI_PATTERN = re.compile(r"^(from|to|f|t): *(tel:[^;\s]+)", re.IGNORECASE | re.MULTILINE)
VIA_ENTRY_PATTERN = re.compile(r'(?:"(?:[^"\\]|\\.)*"?|[^,])+')

logger = structlog.get_logger()


def discard_output(*_args: object, **_kwargs: object) -> None:
    """Drop a diagnostic of sippy's, since they quote SIP messages with their phone numbers."""


def log_sip_error(*_args: object, **_kwargs: object) -> None:
    """Log the current exception by its type alone, since its text may quote a SIP message."""
    logger.warning("sip_message_unusable", error_type=type(sys.exception()).__name__)


def read_body_parts(body: MsgBody) -> dict[str, str]:
    """Return the parts of a plain or multipart body by content type.

    sippy's multipart parser raises on a space before `boundary`, a quoted boundary and a preamble.
    """
    if str(body.mtype) == SDP_CONTENT_TYPE:
        return {SDP_CONTENT_TYPE: str(body)}
    message = email.message_from_string(f"Content-Type: {body.mtype}\r\n\r\n{body}")
    parts = (part for part in message.walk() if not part.is_multipart())
    return {part.get_content_type(): str(part.get_payload()) for part in parts}


class SipOrTelUri(SipURL):  # type: ignore[misc]
    """Keeps a tel URI as it is, because a response must echo From and To (RFC 3261, 8.2.6.2).

    sippy rewrites it as a SIP URI, and raises on a parameter without a value, such as `npdi`.
    """

    def convertTelURL(self, subscriber: str, _is_relaxed: bool) -> None:
        self.username = unquote(subscriber.partition(";")[0])

    def localStr(self, local_address: object = None) -> str:
        return str(self.original_uri if self.scheme == "tel" else super().localStr(local_address))

    def getCopy(self) -> SipURL:
        return SipOrTelUri(self.original_uri) if self.scheme == "tel" else super().getCopy()


class QuotedParameterVia(SipVia):  # type: ignore[misc]
    """sippy also splits Via at a quoted comma, such as that of `oc-algo="loss,rate"` (RFC 7339)."""

    def __init__(self, body: str | None = None) -> None:
        if body and len(entries := VIA_ENTRY_PATTERN.findall(body)) > 1:
            raise ESipHeaderCSV(None, entries)
        super().__init__(body and body.replace(",", ""))
        self.body = body


class LenientSdpBody(SdpBody):  # type: ignore[misc]
    """sippy requires `c=` for every media section, but peers omit it from a disabled one."""

    sect_hdrs_req = ("m",)


def configure_sippy() -> None:
    SipConf.my_uaname = "Rispondo"
    SipConf.autoconvert_tel_url = True
    for module in (sippy.SipAddress, sippy.SipRequest):
        module.SipURL = SipOrTelUri
    hf_types.update(dict.fromkeys(SipVia.hf_names, QuotedParameterVia))
    # sippy has no setting for these outputs, which bypass logging and its redaction.
    for module in (sippy.SipMsg, sippy.SipRequest, sippy.SipTransactionManager, sippy.SipURL):
        module.print = discard_output
    for module in (sippy.Core.EventDispatcher, sippy.SipTransactionManager):
        module.dump_exception = log_sip_error


async def run_timers() -> None:
    """Run sippy's timers on the asyncio loop, so that the gateway needs no second thread."""
    while True:
        await asyncio.sleep(TIMER_RESOLUTION_S)
        # With a timeout that has already passed, the dispatcher makes one pass and returns.
        ED2.loop(timeout=-1)


class CallbackServer(Network_server):  # type: ignore[misc]
    """Replaces sippy's UDP server, which starts six threads and talks to any address."""

    transport = "udp"

    def __init__(self, config: dict[str, Any], options: Network_server_opts) -> None:
        super().__init__(options)
        self._send_datagram = config["send_datagram"]

    def send_to(self, data: str, address: Address) -> None:
        self._send_datagram(data.encode(WIRE_ENCODING, errors="replace"), address)

    def join(self) -> None:
        """Do nothing: this server has no threads."""


class TransactionManager(SipTransactionManager):  # type: ignore[misc]
    """sippy's transaction layer, on a socket that its owner reads and writes."""

    model_udp_server = (CallbackServer, Network_server_opts)

    def __init__(
        self,
        advertised_address: Address,
        send_datagram: Callable[[bytes, Address], None],
        on_request: Callable[[SipRequest, SipTransaction], object],
    ) -> None:
        configure_sippy()
        config = {
            "_sip_address": advertised_address[0],
            "_sip_port": advertised_address[1],
            "_sip_logger": SimpleNamespace(write=discard_output),
            "_sip_tm": self,
            "send_datagram": send_datagram,
        }
        super().__init__(config, on_request)

    def receive_datagram(self, datagram: bytes, source: Address) -> None:
        server = self.l4r.getServer(source)
        remote_address = Remote_address(source, server.transport)
        message = BARE_TEL_URI_PATTERN.sub(r"\1: <\2>", datagram.decode(WIRE_ENCODING))
        self.handleIncoming(message, remote_address, server, MonoTime())


class ConnectedState(UaStateConnected):  # type: ignore[misc]
    """Passes re-INVITE and UPDATE to the dialog, and answers every other request.

    sippy ignores UPDATE and unknown methods, hangs up on REFER, and raises on a re-INVITE
    without an offer once an ACK without a body has cleared its copy of the remote SDP.
    """

    def recvRequest(self, request: SipRequest) -> object:
        method = request.getMethod()
        if method in ("BYE", "INFO", "OPTIONS"):
            return super().recvRequest(request)
        if method in ("INVITE", "UPDATE"):
            # sendUasResponse copies its headers from this template.
            self.ua.uasResp = request.genResponse(100, "Trying")
            self.ua.on_session_update(request)
        else:
            request.sendResponse(501, "Not Implemented")
        return None


class UserAgent(UA):  # type: ignore[misc]
    UaStateConnected = ConnectedState

    def __init__(
        self,
        manager: TransactionManager,
        on_event: Callable[[CCEventGeneric], None],
        on_session_update: Callable[[SipRequest], None],
    ) -> None:
        super().__init__(manager.global_config, lambda event, _user_agent: on_event(event))
        self.on_session_update = on_session_update
        # sippy's default Contact has the display name "Anonymous", which some peers misparse.
        self.lContact = SipContact(address=SipAddress(url=SipURL()))

    def receive_invite(self, invite: SipRequest, transaction: SipTransaction) -> object:
        """Start the dialog and return the callbacks that the transaction manager expects."""
        callbacks = self.recvRequest(invite, transaction)
        # sippy sends BYE to the Contact URI and raises if that says `transport=UDP` in upper
        # case. The hop that sent the INVITE is also the one address known to be on the trunk.
        self.outbound_proxy = invite.getHFBody("via").getTAddr()
        return callbacks
