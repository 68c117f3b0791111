"""A trunk that exchanges datagrams with a SIP endpoint in memory, without a socket."""

from gateway.sip.endpoint import SipEndpoint
from tests.gateway.builders import TRUNK_ADDRESS, TRUNK_NETWORKS, create_settings


class MemoryTrunk:
    """Acts as the endpoint's transport. Text is Latin-1, so that a test can send any byte."""

    def __init__(self):
        self.dialogs = []
        self.received_messages = []
        settings = create_settings()
        self._endpoint = SipEndpoint(settings, TRUNK_NETWORKS, self.dialogs.append, lambda: True)
        self._endpoint.connection_made(self)

    def send_message(self, text):
        self._endpoint.datagram_received(text.encode("latin-1"), TRUNK_ADDRESS)

    def sendto(self, datagram, _destination):
        self.received_messages.append(datagram.decode("latin-1"))
