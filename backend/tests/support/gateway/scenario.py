"""Steps of SIPp scenarios, as XML fragments. SIPp replaces the keywords in square brackets.

`[field0]` is the called number.
"""

from collections.abc import Iterable

from tests.support.gateway.audio import PCMA
from tests.support.gateway.rtp import DTMF_PAYLOAD_TYPE
from tests.support.ports import LOOPBACK_HOST

CALLER_NUMBER = "+393335550123"
SERVICE_NUMBER = "+390655500199"
AUDIO_FILE_NAME = "audio.g711"
# The standard 500 ms expires on a loaded machine, and SIPp can abort on the duplicate response.
RETRANSMISSION_TIMER = 'retrans="10000"'


def create_sdp(
    port: int | str = "[media_port]",
    payload_types: Iterable[int] = (PCMA,),
    direction: str = "sendrecv",
    host: str = LOOPBACK_HOST,
    dtmf_payload_type: int = DTMF_PAYLOAD_TYPE,
) -> str:
    formats = " ".join(map(str, [*payload_types, dtmf_payload_type]))
    lines = [
        "v=0",
        f"o=- 1 1 IN IP4 {host}",
        "s=-",
        f"c=IN IP4 {host}",
        "t=0 0",
        f"m=audio {port} RTP/AVP {formats}",
        f"a=rtpmap:{dtmf_payload_type} telephone-event/8000",
        f"a={direction}",
    ]
    return "\n".join(lines)


def send_request(
    method: str,
    sequence_number: int = 1,
    body: str = "",
    headers: dict[str, str] | None = None,
) -> str:
    """Send a request of the call. `headers` add to the default ones or replace them."""
    is_in_dialog = sequence_number > 1 or method == "ACK"
    branch = f"z9hG4bK-[pid]-[call_number]-{sequence_number}"
    all_headers = {
        "Via": f"SIP/2.0/UDP [local_ip]:[local_port];branch={branch}",
        "From": "<sip:[caller]@[local_ip]>;tag=[call_number]",
        "To": "<sip:[field0]@[remote_ip]>" + ("[peer_tag_param]" if is_in_dialog else ""),
        "Call-ID": "[call_id]",
        "CSeq": f"{sequence_number} {method}",
        "Contact": "<sip:trunk@[local_ip]:[local_port];transport=UDP>",
        "Max-Forwards": "70",
        **({"Content-Type": "application/sdp"} if body else {}),
        **(headers or {}),
    }
    lines = [
        f"{method} sip:[field0]@[remote_ip]:[remote_port] SIP/2.0",
        *(f"{name}: {value}" for name, value in all_headers.items()),
    ]
    return send_message(lines, body, attributes="" if method == "ACK" else RETRANSMISSION_TIMER)


def send_response(status: str, *header_lines: str) -> str:
    """Respond to the last received request."""
    copied_lines = [f"[last_{name}:]" for name in ("Via", "From", "To", "Call-ID", "CSeq")]
    return send_message([f"SIP/2.0 {status}", *copied_lines, *header_lines])


def send_message(lines: list[str], body: str = "", attributes: str = "") -> str:
    text = "\n".join([*lines, "Content-Length: [len]", "", body])
    return f"<send {attributes}><![CDATA[\n{text}\n]]></send>"


def receive_response(status_code: int) -> str:
    return f'<recv response="{status_code}"/>'


def receive_final_response(status_code: int) -> str:
    return '<recv response="100" optional="true"/>' + receive_response(status_code)


def receive_request(method: str, actions: str = "") -> str:
    return f'<recv request="{method}"><action>{actions}</action></recv>'


def exchange_invite(
    offer: str = create_sdp(),
    status_code: int = 200,
    sequence_number: int = 1,
    headers: dict[str, str] | None = None,
    answer: str = "",
) -> str:
    """Send an INVITE, require `status_code` and acknowledge it."""
    return (
        send_request("INVITE", sequence_number, offer, headers)
        + receive_final_response(status_code)
        + send_request("ACK", sequence_number, answer)
    )


def send_bye(sequence_number: int = 2) -> str:
    return send_request("BYE", sequence_number) + receive_response(200)


def receive_bye() -> str:
    return receive_request("BYE") + send_response("200 OK")


def wait_for_resume() -> str:
    """Block the scenario until the test calls `Sipp.resume_scenario`."""
    return receive_request("MESSAGE")


def stream_audio(duration_s: float, payload_type: int = PCMA) -> str:
    """Start to stream the audio given to `Sipp`, and run the next step after `duration_s`."""
    action = f'<exec rtp_stream="{AUDIO_FILE_NAME},1,{payload_type}"/>'
    return f'<nop><action>{action}</action></nop><pause milliseconds="{round(duration_s * 1000)}"/>'
