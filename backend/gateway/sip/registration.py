"""Keeps the gateway registered with a trunk that requires digest registration.

sippy's `SipRegistrationAgent` is not used: it refreshes only once the binding has expired, and
it answers a 407 challenge in the wrong header.
"""

import asyncio
import itertools
import socket

import structlog
from sippy.SipAddress import SipAddress
from sippy.SipCallId import SipCallId
from sippy.SipContact import SipContact
from sippy.SipExpires import SipExpires
from sippy.SipFrom import SipFrom
from sippy.SipHeader import SipHeader
from sippy.SipRequest import SipRequest
from sippy.SipResponse import SipResponse
from sippy.SipTo import SipTo
from sippy.SipURL import SipURL

from gateway.metrics import TRUNK_REGISTERED
from gateway.network import Address, TrunkNetworks
from gateway.settings import GatewaySettings
from gateway.sip.endpoint import SipEndpoint

CHALLENGE_HEADERS = {401: "www-authenticate", 407: "proxy-authenticate"}
INTERVAL_TOO_BRIEF = 423
# Two rounds, because of a 423, of a plain request and one for each kind of challenge.
MAX_REQUESTS_PER_ATTEMPT = 6
RETRY_INTERVAL_S = 30

logger = structlog.get_logger()


class RegistrationError(Exception):
    """The registrar granted no binding."""


class Registration:
    def __init__(
        self, settings: GatewaySettings, trunk: TrunkNetworks, endpoint: SipEndpoint
    ) -> None:
        self._settings = settings
        self._trunk = trunk
        self._endpoint = endpoint
        self._requested_expiry_s = settings.registration_expiry_s
        self._domain_uri = SipURL(host=settings.registration_domain or settings.registrar_host)
        # All requests for one binding share a Call-ID (RFC 3261, section 10.2).
        self._call_id = SipCallId()
        self._sequence_numbers = itertools.count(1)

    async def run_refreshes(self) -> None:
        is_registered = TRUNK_REGISTERED.labels(self._settings.registrar_host)
        while True:
            try:
                expiry_s = await self.register_contact()
            # A malformed response raises arbitrary exceptions in sippy, and must not end the calls.
            except Exception as error:
                is_registered.set(0)
                logger.error("registration_failed", error=repr(error))
                await asyncio.sleep(RETRY_INTERVAL_S)
            else:
                is_registered.set(1)
                logger.info("registration_succeeded", expiry_s=expiry_s)
                await asyncio.sleep(expiry_s / 2)

    async def register_contact(self) -> int:
        """Create or refresh the binding and return its lifetime in seconds."""
        registrar = await self._resolve_registrar()
        credentials: dict[int, SipHeader] = {}
        for _ in range(MAX_REQUESTS_PER_ATTEMPT):
            request = self._create_request(registrar)
            request.appendHeaders(credentials.values())
            response = await self._endpoint.send_request(request)
            if response.scode < 300:
                return self._read_granted_expiry(response)
            if response.scode in CHALLENGE_HEADERS and response.scode not in credentials:
                credentials[response.scode] = self._answer_challenge(response)
            elif response.scode == INTERVAL_TOO_BRIEF:
                self._requested_expiry_s = int(str(response.getHFBody("min-expires")))
                # A registrar may accept each nonce only once.
                credentials.clear()
            else:
                break
        raise RegistrationError(f"REGISTER returned status {response.scode}")

    async def _resolve_registrar(self) -> Address:
        host, port = self._settings.registrar_host, self._settings.registrar_port
        records = await asyncio.get_running_loop().getaddrinfo(host, port, family=socket.AF_INET)
        for *_, socket_address in records:
            if (address := (str(socket_address[0]), port)) in self._trunk:
                return address
        raise RegistrationError(f"REGISTRAR_HOST={host} has no address in TRUNK_ADDRESSES")

    def _create_request(self, registrar: Address) -> SipRequest:
        username = self._settings.registration_username
        address_of_record = SipURL(username=username, host=self._domain_uri.host)
        from_header = SipFrom(address=SipAddress(url=address_of_record))
        from_header.genTag()
        return SipRequest(
            method="REGISTER",
            ruri=self._domain_uri,
            fr0m=from_header,
            to=SipTo(address=SipAddress(url=address_of_record)),
            callid=self._call_id,
            cseq=next(self._sequence_numbers),
            contact=SipContact(address=SipAddress(url=SipURL(username=username))),
            expires=SipExpires(number=self._requested_expiry_s),
            target=(registrar, "udp"),
        )

    def _answer_challenge(self, response: SipResponse) -> SipHeader:
        username = self._settings.registration_username
        password = self._settings.registration_password.get_secret_value()
        for challenge in response.getHFBodys(CHALLENGE_HEADERS[response.scode]):
            is_supported, qop = challenge.supportedAlgorithm()
            if is_supported:
                uri = str(self._domain_uri)
                return SipHeader(
                    body=challenge.genAuthHF(username, password, "REGISTER", uri, qop=qop)
                )
        raise RegistrationError(f"status {response.scode} has no supported digest challenge")

    def _read_granted_expiry(self, response: SipResponse) -> int:
        """Read this gateway's binding; the response also lists those of other gateways."""
        values = [
            contact.getUri().getParam("expires")
            for contact in response.getHFBodys("contact")
            if contact.getUrl().getAddr() == self._settings.advertised_address
        ]
        values += [str(header) for header in response.getHFBodys("expires")]
        expiry_s = int(next(filter(None, values), self._requested_expiry_s))
        if expiry_s <= 0:
            raise RegistrationError(f"registrar granted expires={expiry_s}")
        return expiry_s
