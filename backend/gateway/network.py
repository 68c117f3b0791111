"""Socket addresses and the filter that keeps all SIP and RTP traffic on the trunk."""

from collections.abc import Iterable
from ipaddress import AddressValueError, IPv4Address, IPv4Network

Address = tuple[str, int]

MAX_PORT = 65535


class TrunkNetworks:
    def __init__(self, networks: Iterable[IPv4Network]) -> None:
        self._networks = tuple(networks)

    def __contains__(self, address: Address) -> bool:
        """Test an address, which may be unchecked text from a SIP header or from SDP."""
        host, port = address
        try:
            ip_address = IPv4Address(host)
        except AddressValueError:
            return False
        return 0 < port <= MAX_PORT and any(ip_address in network for network in self._networks)
