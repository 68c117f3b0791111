import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from app.api.rate_limits import limiter
from app.core.audio_codec import encode_m4a, encode_wav
from app.openapi import build_openapi_document
from tests.support.audio import create_tone

SCHEMA = schemathesis.openapi.from_dict(build_openapi_document())
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
OPERATIONS_WITH_INPUT = [operation for operation in OPERATIONS if operation.query or operation.body]


use_seeded_examples = hypothesis_settings(
    max_examples=40,
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


@schemathesis.serializer("audio/mp4", "audio/ogg", "audio/wav", "audio/webm")
def serialize_audio(context, value):
    return value.data if hasattr(value, "data") else ascii(value).encode()


@pytest.fixture(autouse=True)
def disable_rate_limits(app, monkeypatch):
    """Otherwise most requests would end at the rate limit."""
    monkeypatch.setattr(limiter, "enabled", False)


@pytest.mark.parametrize("operation", OPERATIONS_WITH_INPUT, ids=lambda operation: operation.label)
def test_no_generated_request_causes_a_server_error(
    app, subscriber, telephony, resource_ids, operation
):
    client = telephony if operation.path.startswith("/telephony") else subscriber
    path_parameters = {item.name: resource_ids[item.name] for item in operation.path_parameters}
    valid_cases = operation.as_strategy(GenerationMode.POSITIVE, path_parameters=path_parameters)
    invalid_cases = operation.as_strategy(GenerationMode.NEGATIVE, path_parameters=path_parameters)

    @use_seeded_examples
    @given(valid_cases | invalid_cases)
    def check_case(case):
        response = case.call(app=app, headers={"Authorization": f"Bearer {client.token}"})

        assert response.status_code < 500

    check_case()


@pytest.mark.parametrize("encode_audio", [encode_wav, encode_m4a])
def test_no_corrupted_audio_header_causes_a_server_error(subscriber, telephony, encode_audio):
    valid_content = encode_audio(create_tone(3))

    @use_seeded_examples
    @given(offset=st.integers(0, 44) | st.integers(0, 700), patch=st.binary(min_size=1, max_size=4))
    def check_corruption(offset, patch):
        content = valid_content[:offset] + patch + valid_content[offset + len(patch) :]
        call_id = telephony.start_call(subscriber)["call_id"]

        assert telephony.upload_content(call_id, content).status_code in (204, 422)

    check_corruption()
