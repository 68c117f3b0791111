"""A stand-in for the API's telephony endpoints, for tests that are about the gateway alone."""

import threading
import uuid

from werkzeug import Response

from gateway.media.pcm import decode_wav, encode_wav, generate_tone
from tests.support.local_server import LocalServer, create_json_response
from tests.support.polling import wait_until
from tests.support.ports import reserve_port

TELEPHONY_SECRET = "telephony-secret-of-the-gateway-tests"
PROMPT = generate_tone(frequency_hz=440, duration_s=0.4, level_dbfs=-20)


class TelephonyServer(LocalServer):
    """Answers each call with `decision`, once `decision_allowed` is set, and keeps each request."""

    def __init__(self):
        super().__init__()
        # After `stop_listening`, the kernel could give an ephemeral port to a parallel test.
        self._server.port = reserve_port()
        self.decision = {"action": "record", "prompt_key": "greeting", "max_duration_s": 120}
        self.decision_allowed = threading.Event()
        self.decision_allowed.set()
        self.prompts = {"greeting": encode_wav(PROMPT)}
        self.upload_status_code = 204
        self.end_status_code = 204
        self.calls = []
        self.prompt_keys = []
        self.recordings = []
        self.end_events = []
        self.add_route("POST", "/telephony/calls", self._decide_call)
        self.add_route("GET", "/telephony/prompts/(.+)", self._get_prompt)
        self.add_route("PUT", "/telephony/calls/(.+)/recording", self._store_recording)
        self.add_route("POST", "/telephony/calls/(.+)/end", self._end_call)

    def stop_listening(self):
        self.decision_allowed.set()
        super().stop_listening()

    def wait_for_end_event(self):
        return wait_until(lambda: self.end_events)[0]

    def wait_for_recording(self):
        """Return the PCM of the only recording, once its call has ended."""
        self.wait_for_end_event()
        (recording,) = self.recordings
        return recording

    def _decide_call(self, request):
        self.calls.append(request.json)
        self.decision_allowed.wait()
        return create_json_response({"call_id": str(uuid.uuid4()), **self.decision})

    def _get_prompt(self, _request, prompt_key):
        self.prompt_keys.append(prompt_key)
        if prompt_key not in self.prompts:
            return Response(status=404)
        return Response(self.prompts[prompt_key], content_type="audio/wav")

    def _store_recording(self, request, _call_id):
        status_code = self.upload_status_code
        if status_code == 204:
            self.recordings.append(decode_wav(request.data))
        return Response(status=status_code)

    def _end_call(self, request, _call_id):
        status_code = self.end_status_code
        if status_code == 204:
            self.end_events.append(request.json)
        return Response(status=status_code)
