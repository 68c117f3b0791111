"""HTTP clients that act as a subscriber's app and as the SIP gateway."""

from uuid import uuid4

from flask.testing import FlaskClient

from app.core.audio_codec import encode_wav
from tests.support.audio import create_tone

CALLER_NUMBER = "+393335550123"


class BearerClient(FlaskClient):
    def __init__(self, app, token):
        super().__init__(app, app.response_class)
        self.token = token
        self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"


class SubscriberClient(BearerClient):
    def __init__(self, app, access_token, profile):
        super().__init__(app, access_token)
        self.user_id = profile.id
        self.email = profile.email
        self.phone_e164 = profile.phone_e164
        self.service_number = profile.service_number

    def get_me(self):
        return self.get("/me").json

    def list_messages(self, **query):
        return self.get("/messages", query_string=query).json["items"]

    def list_calls(self, **query):
        return self.get("/calls", query_string=query).json["items"]

    def list_outcomes(self):
        return [call["outcome"] for call in self.list_calls()]

    def register_push_token(self, token="push-token", platform="android"):
        body = {"token": token, "device": "Pixel 9", "platform": platform}
        return self.put("/push-tokens", json=body)


class TelephonyClient(BearerClient):
    def start_call(self, subscriber, **fields):
        """Announce a call to `subscriber` and return the decision."""
        body = {
            "provider_call_id": str(uuid4()),
            "called_number": subscriber.service_number,
            "caller_id": CALLER_NUMBER,
            **fields,
        }
        response = self.post("/telephony/calls", json=body)
        assert response.status_code == 200, response.json
        return response.json

    def upload_recording(self, call_id, audio=None):
        return self.upload_content(call_id, encode_wav(audio or create_tone(3)))

    def upload_content(self, call_id, content):
        path = f"/telephony/calls/{call_id}/recording"
        return self.put(path, data=content, content_type="audio/wav")

    def end_call(self, call_id, has_recording=False):
        return self.post(f"/telephony/calls/{call_id}/end", json={"has_recording": has_recording})

    def place_call(self, subscriber, audio=None, **fields):
        """Run a whole call, leaving `audio` if the line records, and return the decision."""
        decision = self.start_call(subscriber, **fields)
        is_recorded = decision["action"] == "record"
        if is_recorded:
            assert self.upload_recording(decision["call_id"], audio).status_code == 204
        if decision["call_id"]:
            assert self.end_call(decision["call_id"], is_recorded).status_code == 204
        return decision


def get_error(response):
    """Return the status and the error code of `response`."""
    return response.status_code, (response.json or {}).get("error", {}).get("code")
