"""Gateway settings, read from the environment and described in docs/sip-gateway.md."""

from ipaddress import IPv4Address, IPv4Network
from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import (
    Field,
    HttpUrl,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from gateway.network import MAX_PORT, Address

Port = Annotated[int, Field(ge=1, le=MAX_PORT)]
CalledNumberSource = Literal["request_uri", "to"]


class GatewaySettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    api_url: HttpUrl
    telephony_secret: SecretStr
    decision_timeout_s: PositiveFloat = 4

    sip_host: IPv4Address
    sip_port: Port = 5060
    advertised_host: IPv4Address | None = None
    advertised_sip_port: Port | None = None
    rtp_port_min: Port = 10000
    rtp_port_max: Port = 19999
    trunk_addresses: Annotated[list[IPv4Network], NoDecode, Field(min_length=1)]
    called_number_source: CalledNumberSource = "request_uri"
    max_calls: PositiveInt = 300

    spool_directory: Path
    spool_retry_interval_s: PositiveFloat = 5

    registrar_host: str | None = None
    registrar_port: Port = 5060
    registration_domain: str | None = None
    registration_username: str = ""
    registration_password: SecretStr = SecretStr("")
    registration_expiry_s: PositiveInt = 300

    gateway_metrics_host: IPv4Address = IPv4Address("127.0.0.1")
    gateway_metrics_port: Port | None = None

    @property
    def advertised_address(self) -> Address:
        """The SIP address at which the trunk reaches this process."""
        return str(self.advertised_host or self.sip_host), self.advertised_sip_port or self.sip_port

    @property
    def rtp_ports(self) -> range:
        """The even ports of the range; a peer sends RTCP to the odd ones (RFC 3550)."""
        return range(self.rtp_port_min + self.rtp_port_min % 2, self.rtp_port_max + 1, 2)

    @field_validator("trunk_addresses", mode="before")
    @classmethod
    def split_trunk_addresses(cls, value: str) -> list[str]:
        return value.replace(",", " ").split()

    @model_validator(mode="after")
    def check_related_settings(self) -> Self:
        if (self.advertised_host or self.sip_host).is_unspecified:
            raise ValueError("ADVERTISED_HOST must name one address when SIP_HOST is 0.0.0.0")
        if len(self.rtp_ports) < self.max_calls:
            raise ValueError(
                f"RTP_PORT_MIN to RTP_PORT_MAX holds {len(self.rtp_ports)} even ports, "
                f"fewer than MAX_CALLS={self.max_calls}"
            )
        if self.registrar_host and not (self.registration_username and self.registration_password):
            raise ValueError(
                "REGISTRAR_HOST requires REGISTRATION_USERNAME and REGISTRATION_PASSWORD"
            )
        return self
