import pytest
from pydantic import ValidationError

from gateway.network import TrunkNetworks
from tests.gateway.builders import create_settings


@pytest.mark.parametrize(
    ("address", "is_trusted"),
    [
        (("192.0.2.7", 5060), True),
        (("198.51.100.200", 16000), True),
        (("192.0.2.8", 5060), False),
        (("192.0.2.7", 70000), False),
        (("trunk.example", 5060), False),
    ],
)
def test_trunk_addresses_list_addresses_and_networks(address, is_trusted):
    settings = create_settings(trunk_addresses=" 192.0.2.7, 198.51.100.0/24,")

    assert (address in TrunkNetworks(settings.trunk_addresses)) is is_trusted


def test_rtp_ports_are_even():
    settings = create_settings(rtp_port_min=10001, rtp_port_max=10006, max_calls=3)

    assert list(settings.rtp_ports) == [10002, 10004, 10006]


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"trunk_addresses": " , "}, "trunk_addresses"),
        ({"trunk_addresses": "trunk.example"}, "trunk_addresses"),
        ({"sip_host": "0.0.0.0"}, "ADVERTISED_HOST"),
        ({"rtp_port_max": 10100}, "MAX_CALLS=300"),
        ({"registrar_host": "trunk.example", "registration_username": "a"}, "PASSWORD"),
    ],
)
def test_unusable_setting_is_named(overrides, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        create_settings(**overrides)
