import pytest
from sippy.MsgBody import MsgBody

from gateway.media.stream import RemoteMedia
from gateway.sip.sdp import LocalSession, UnsupportedMediaError, parse_description
from tests.support.gateway.audio import PCMA, PCMU
from tests.support.gateway.scenario import create_sdp

OFFER = create_sdp(port=4000)
CONNECTION_LINE = "c=IN IP4 127.0.0.1\n"


@pytest.fixture
def local_session():
    return LocalSession("192.0.2.1", rtp_port=10000)


def answer_offer(local_session, offer):
    return str(local_session.create_answer(parse_description(MsgBody(offer)))).splitlines()


def test_first_g711_codec_of_the_offer_is_chosen():
    offer = create_sdp(port=4000, payload_types=[18, PCMU, PCMA], dtmf_payload_type=96)

    assert parse_description(MsgBody(offer)).media == RemoteMedia(
        address=("127.0.0.1", 4000), payload_type=PCMU, dtmf_payload_type=96, accepts_audio=True
    )


@pytest.mark.parametrize(
    "offer",
    [
        create_sdp(port=0),
        OFFER.replace("RTP/AVP", "RTP/SAVP"),
        OFFER.replace("IP4 127.0.0.1", "IP6 ::1"),
        OFFER.replace("m=audio 4000 RTP/AVP 8 101", "m=image 4000 udptl t38"),
        OFFER.replace(CONNECTION_LINE, ""),
        "not SDP",
    ],
    ids=["disabled", "SRTP", "IPv6", "fax", "no address", "malformed"],
)
def test_unsupported_offer_is_refused(offer):
    with pytest.raises(UnsupportedMediaError):
        parse_description(MsgBody(offer))


@pytest.mark.parametrize(
    "options", [{"direction": "sendonly"}, {"direction": "inactive"}, {"host": "0.0.0.0"}]
)
def test_call_on_hold_accepts_no_audio(options):
    assert not parse_description(MsgBody(create_sdp(port=4000, **options))).media.accepts_audio


def test_answer_mirrors_the_direction(local_session):
    assert "a=recvonly" in answer_offer(local_session, create_sdp(port=4000, direction="sendonly"))


def test_offer_after_a_hold_resumes_both_directions(local_session):
    answer_offer(local_session, create_sdp(port=4000, direction="inactive"))

    assert "a=sendrecv" in str(local_session.create_offer())


def test_answer_omits_dtmf_that_was_not_offered(local_session):
    offer = OFFER.replace("telephone-event", "other")

    assert "m=audio 10000 RTP/AVP 8" in answer_offer(local_session, offer)


def test_answer_refuses_other_sections_in_order(local_session):
    answer = answer_offer(
        local_session, OFFER.replace("m=audio", "m=video 5000 RTP/AVP 97\nm=audio")
    )

    media_lines = [line for line in answer if line.startswith("m=")]
    assert media_lines == ["m=video 0 RTP/AVP 97", "m=audio 10000 RTP/AVP 8 101"]


def test_disabled_section_needs_no_connection_line(local_session):
    offer = f"{OFFER.replace(CONNECTION_LINE, '')}\n{CONNECTION_LINE}m=video 0 RTP/AVP 97"

    media_lines = [line for line in answer_offer(local_session, offer) if line.startswith("m=")]

    assert media_lines == ["m=audio 10000 RTP/AVP 8 101", "m=video 0 RTP/AVP 97"]


def test_version_increases_only_when_the_answer_changes(local_session):
    offers = [OFFER, OFFER, create_sdp(port=4000, payload_types=[PCMU])]

    origins = [answer_offer(local_session, offer)[1] for offer in offers]

    first, repeated, changed = (int(origin.split()[2]) for origin in origins)
    assert (repeated, changed) == (first, first + 1)
