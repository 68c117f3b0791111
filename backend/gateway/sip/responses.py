"""The SIP responses that the gateway sends."""

import structlog
from sippy.SipHeader import SipHeader

from gateway.metrics import REFUSED_CALLS, RefusalReason

Status = tuple[int, str]

OK = (200, "OK")
BAD_REQUEST = (400, "Bad Request")
METHOD_NOT_ALLOWED = (405, "Method Not Allowed")
CALL_DOES_NOT_EXIST = (481, "Call/Transaction Does Not Exist")
NOT_ACCEPTABLE_HERE = (488, "Not Acceptable Here")
# A trunk that receives this status tries its next gateway.
SERVICE_UNAVAILABLE = (503, "Service Unavailable")
DECLINE = (603, "Decline")

REFUSAL_STATUSES = {
    RefusalReason.API_UNAVAILABLE: SERVICE_UNAVAILABLE,
    RefusalReason.CALL_LIMIT: SERVICE_UNAVAILABLE,
    RefusalReason.DRAINING: SERVICE_UNAVAILABLE,
    RefusalReason.MALFORMED_REQUEST: BAD_REQUEST,
    RefusalReason.RESOURCE_UNAVAILABLE: SERVICE_UNAVAILABLE,
    RefusalReason.UNSUPPORTED_MEDIA: NOT_ACCEPTABLE_HERE,
}

ALLOW_HEADER = SipHeader("Allow: INVITE, ACK, CANCEL, BYE, UPDATE, INFO, OPTIONS")

logger = structlog.get_logger()


def report_refusal(reason: RefusalReason) -> Status:
    """Count and log a call that the gateway is unable to take, and return its status."""
    REFUSED_CALLS.labels(reason).inc()
    logger.warning("call_refused", reason=reason.value)
    return REFUSAL_STATUSES[reason]
