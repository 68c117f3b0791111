"""Settings and SIP messages for the gateway's unit tests."""

from ipaddress import IPv4Network

from gateway.network import TrunkNetworks
from gateway.settings import GatewaySettings
from tests.support.gateway.scenario import CALLER_NUMBER, SERVICE_NUMBER
from tests.support.gateway.telephony_server import TELEPHONY_SECRET

TRUNK_ADDRESS = ("127.0.0.1", 5070)
TRUNK_NETWORKS = TrunkNetworks([IPv4Network("127.0.0.1")])
DEFAULT_HEADERS = {
    "Via": "SIP/2.0/UDP 127.0.0.1:5070;branch=z9hG4bK-1",
    "From": f"<sip:{CALLER_NUMBER}@trunk>;tag=1",
    "To": f"<sip:{SERVICE_NUMBER}@gateway>",
    "Call-ID": "call-1@trunk",
    "Contact": "<sip:trunk@127.0.0.1:5070>",
}


def create_settings(**overrides):
    required_values = {
        "api_url": "http://api.invalid",
        "telephony_secret": TELEPHONY_SECRET,
        "sip_host": "127.0.0.1",
        "sip_port": 5060,
        "trunk_addresses": "127.0.0.1",
        "spool_directory": "unused",
    }
    return GatewaySettings(**required_values | overrides)


def build_request(method="INVITE", headers=None, body=""):
    """Return a SIP request. A header whose value is None is left out."""
    all_headers = {**DEFAULT_HEADERS, "CSeq": f"1 {method}", "Content-Length": len(body)}
    all_headers |= headers or {}
    header_lines = [f"{name}: {value}" for name, value in all_headers.items() if value is not None]
    return "\r\n".join([f"{method} sip:{SERVICE_NUMBER}@gateway SIP/2.0", *header_lines, "", body])
