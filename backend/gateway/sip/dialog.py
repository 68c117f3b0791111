"""The signalling of one inbound call, as an asyncio interface to sippy's user agent."""

import asyncio
import re
from collections.abc import Callable
from typing import Any

import structlog
from sippy.CCEvents import (
    CCEventConnect,
    CCEventDisconnect,
    CCEventFail,
    CCEventGeneric,
    CCEventInfo,
    CCEventPreConnect,
)
from sippy.MsgBody import MsgBody
from sippy.SipRequest import SipRequest

from gateway.media.stream import MediaStream
from gateway.metrics import RefusalReason
from gateway.settings import GatewaySettings
from gateway.sip import responses
from gateway.sip.identity import read_identity
from gateway.sip.sdp import (
    LocalSession,
    RemoteDescription,
    UnsupportedMediaError,
    parse_description,
)
from gateway.sip.sippy_workarounds import TransactionManager, UserAgent

# application/dtmf-relay carries "Signal=#", application/dtmf the digit alone. 11 is the code of #.
INFO_DIGIT_PATTERN = re.compile(r"^(?:signal\s*=\s*)?([0-9]{1,2}|[*#])\s*$", re.I | re.MULTILINE)
DIGITS_BY_EVENT_CODE = {"10": "*", "11": "#"}

logger = structlog.get_logger()


class DialogEndedError(Exception):
    """The caller hung up or cancelled the call."""


class Dialog:
    # Set by answer_call, before which sippy delivers no ACK, re-INVITE or UPDATE.
    _stream: MediaStream
    _local_session: LocalSession

    def __init__(
        self, manager: TransactionManager, invite: SipRequest, settings: GatewaySettings
    ) -> None:
        """Raise UnsupportedMediaError if `invite` has an offer that the gateway cannot accept."""
        self.identity = read_identity(invite, settings.called_number_source)
        self.user_agent = UserAgent(manager, self._handle_event, self._handle_session_update)
        self.on_digit: Callable[[str], None] | None = None
        self._offer = parse_description(invite.getBody()) if invite.getBody() else None
        self._advertised_host = settings.advertised_address[0]
        self._expects_answer_in_ack = False
        self._acknowledged: asyncio.Future[None] = asyncio.Future()
        self._ended: asyncio.Future[None] = asyncio.Future()

    async def answer_call(self, stream: MediaStream) -> None:
        """Send 200 OK and wait for the ACK. From then on `stream` follows each renegotiation."""
        self._stream = stream
        self._local_session = LocalSession(self._advertised_host, stream.port)
        event = CCEventPreConnect((*responses.OK, self._negotiate_media(self._offer)))
        event.extra_headers = [responses.ALLOW_HEADER]
        self.user_agent.recvEvent(event)
        await self.wait_for(self._acknowledged)

    def decline_call(self) -> None:
        """Reject the call for good: the trunk tries no other gateway."""
        self.user_agent.recvEvent(CCEventFail(responses.DECLINE))

    def refuse_call(self, reason: RefusalReason) -> None:
        self.user_agent.recvEvent(CCEventFail(responses.report_refusal(reason)))

    def hang_up(self) -> None:
        """End the call, unless it has already ended."""
        self.user_agent.disconnect()

    async def wait_for(self, future: asyncio.Future[Any]) -> None:
        """Wait until `future` is done, or raise DialogEndedError if the call ends first."""
        await asyncio.wait([future, self._ended], return_when=asyncio.FIRST_COMPLETED)
        if self._ended.done():
            raise DialogEndedError

    def _negotiate_media(self, offer: RemoteDescription | None) -> MsgBody:
        """Return the body of a 200 OK: the answer to `offer`, or else the gateway's own offer."""
        self._expects_answer_in_ack = offer is None
        if offer is None:
            return self._local_session.create_offer()
        self._stream.set_remote(offer.media)
        return self._local_session.create_answer(offer)

    def _handle_session_update(self, request: SipRequest) -> None:
        try:
            offer = parse_description(request.getBody()) if request.getBody() else None
        except UnsupportedMediaError:
            # The call continues with its current media (RFC 3261, section 14.2).
            self.user_agent.sendUasResponse(*responses.NOT_ACCEPTABLE_HERE)
            return
        is_invite = request.getMethod() == "INVITE"
        # An UPDATE without an offer only refreshes the session timer.
        body = self._negotiate_media(offer) if offer or is_invite else None
        contacts = [self.user_agent.lContact]
        self.user_agent.sendUasResponse(*responses.OK, body, contacts, ack_wait=is_invite)

    def _handle_event(self, event: CCEventGeneric) -> None:
        if isinstance(event, CCEventConnect):
            _, _, body = event.getData()
            self._handle_ack(body)
        elif isinstance(event, CCEventInfo):
            self._handle_info(event.getData())
        elif isinstance(event, CCEventDisconnect) and not self._ended.done():
            self._ended.set_result(None)

    def _handle_ack(self, body: MsgBody | None) -> None:
        if self._expects_answer_in_ack:
            self._expects_answer_in_ack = False
            try:
                self._stream.set_remote(parse_description(body).media)
            except UnsupportedMediaError as error:
                logger.warning("answer_unsupported", error=str(error))
                self.hang_up()
        if not self._acknowledged.done():
            self._acknowledged.set_result(None)

    def _handle_info(self, body: MsgBody | None) -> None:
        if self.on_digit and body and (match := INFO_DIGIT_PATTERN.search(str(body))):
            self.on_digit(DIGITS_BY_EVENT_CODE.get(match[1], match[1]))
