"""The SIP socket: exchanges datagrams with the trunk and handles requests outside a dialog."""

import asyncio
from collections.abc import Callable
from typing import cast

from sippy.SipRequest import SipRequest
from sippy.SipResponse import SipResponse
from sippy.SipTransactionManager import SipTransaction

from gateway.metrics import UNTRUSTED_DATAGRAMS, RefusalReason
from gateway.network import Address, TrunkNetworks
from gateway.settings import GatewaySettings
from gateway.sip import responses
from gateway.sip.dialog import Dialog
from gateway.sip.sdp import UnsupportedMediaError
from gateway.sip.sippy_workarounds import TransactionManager, log_sip_error

# The limit of sippy's own UDP server. Its parser takes quadratic time on some header values.
MAX_MESSAGE_BYTES = 8192


class SipEndpoint(asyncio.DatagramProtocol):
    _transport: asyncio.DatagramTransport

    def __init__(
        self,
        settings: GatewaySettings,
        trunk: TrunkNetworks,
        on_call: Callable[[Dialog], None],
        is_available: Callable[[], bool],
    ) -> None:
        self._settings = settings
        self._trunk = trunk
        self._on_call = on_call
        self._is_available = is_available
        self._manager = TransactionManager(
            settings.advertised_address, self._send_datagram, self._handle_request
        )

    def connection_made(self, transport: asyncio.BaseTransport) -> None:
        self._transport = cast(asyncio.DatagramTransport, transport)

    def datagram_received(self, data: bytes, addr: Address) -> None:
        # Anyone can forge caller identity headers, so only the trunk gets a response.
        if addr not in self._trunk:
            UNTRUSTED_DATAGRAMS.labels("sip").inc()
            return
        try:
            self._manager.receive_datagram(data[:MAX_MESSAGE_BYTES], addr)
        # sippy parses headers lazily and raises arbitrary exceptions on malformed ones.
        except Exception:
            log_sip_error()

    async def send_request(self, request: SipRequest) -> SipResponse:
        """Return the final response to `request`; sippy generates a 408 after 32 s without one."""
        final_response: asyncio.Future[SipResponse] = asyncio.Future()

        def handle_response(response: SipResponse) -> None:
            if response.scode >= 200 and not final_response.done():
                final_response.set_result(response)

        self._manager.newTransaction(request, handle_response)
        return await final_response

    def _send_datagram(self, datagram: bytes, destination: Address) -> None:
        if destination in self._trunk:
            self._transport.sendto(datagram, destination)

    def _handle_request(self, request: SipRequest, transaction: SipTransaction) -> object:
        """Return sippy's transaction callbacks for a new call, and None for any other request."""
        method = request.getMethod()
        if request.getHFBody("to").getTag() or method in ("BYE", "UPDATE", "INFO"):
            status = responses.CALL_DOES_NOT_EXIST
        elif method == "OPTIONS":
            status = responses.OK if self._is_available() else responses.SERVICE_UNAVAILABLE
        elif method != "INVITE":
            status = responses.METHOD_NOT_ALLOWED
        else:
            try:
                dialog = Dialog(self._manager, request, self._settings)
                callbacks = dialog.user_agent.receive_invite(request, transaction)
            except UnsupportedMediaError:
                status = responses.report_refusal(RefusalReason.UNSUPPORTED_MEDIA)
            except Exception:
                log_sip_error()
                status = responses.report_refusal(RefusalReason.MALFORMED_REQUEST)
            else:
                self._on_call(dialog)
                return callbacks
        response = request.genResponse(*status)
        response.appendHeader(responses.ALLOW_HEADER)
        self._manager.sendResponse(response, transaction)
        return None
