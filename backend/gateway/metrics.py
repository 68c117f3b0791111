"""Prometheus metrics of one gateway process."""

from enum import StrEnum, auto

from prometheus_client import Counter, Gauge


class RefusalReason(StrEnum):
    API_UNAVAILABLE = auto()
    CALL_LIMIT = auto()
    DRAINING = auto()
    MALFORMED_REQUEST = auto()
    RESOURCE_UNAVAILABLE = auto()
    UNSUPPORTED_MEDIA = auto()


TRUNK_REGISTERED = Gauge(
    "rispondo_gateway_trunk_registered",
    "1 if the latest registration succeeded, else 0. Absent when no registrar is configured.",
    ["registrar"],
)
ACTIVE_CALLS = Gauge("rispondo_gateway_active_calls", "Calls in progress.")
REFUSED_CALLS = Counter(
    "rispondo_gateway_refused_calls", "Calls that the gateway was unable to take.", ["reason"]
)
RECORDINGS = Counter("rispondo_gateway_recordings", "Finished recordings.", ["stop_reason"])
UNTRUSTED_DATAGRAMS = Counter(
    "rispondo_gateway_untrusted_datagrams",
    "Datagrams dropped because their source is not in TRUNK_ADDRESSES.",
    ["protocol"],
)
SPOOL_BACKLOG = Gauge(
    "rispondo_gateway_spool_backlog", "Ended calls that wait for another delivery attempt."
)
SPOOL_REFUSED_RECORDINGS = Gauge(
    "rispondo_gateway_spool_refused_recordings",
    "Recordings that the API refused permanently and that the spool keeps.",
)

# increase() misses the first refusal unless its series already exists at 0.
for reason in RefusalReason:
    REFUSED_CALLS.labels(reason)
