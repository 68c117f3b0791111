import asyncio

import pytest

from gateway.api_client import MAX_CACHED_PROMPTS, ApiError
from gateway.sip.identity import CallIdentity
from tests.support.gateway.telephony_server import PROMPT

pytestmark = pytest.mark.anyio


async def test_concurrent_calls_download_a_prompt_once(api_client, telephony_server):
    prompts = await asyncio.gather(*(api_client.get_prompt("greeting") for _ in range(3)))

    assert prompts == [PROMPT] * 3
    assert telephony_server.prompt_keys == ["greeting"]


async def test_full_cache_evicts_the_least_recently_used_prompt(api_client, telephony_server):
    keys = [f"greeting-{index}" for index in range(MAX_CACHED_PROMPTS + 1)]
    telephony_server.prompts = dict.fromkeys(keys, telephony_server.prompts["greeting"])

    for key in [*keys, keys[-1], keys[0]]:
        await api_client.get_prompt(key)

    assert telephony_server.prompt_keys == [*keys, keys[0]]


async def test_failed_download_is_not_cached(api_client, telephony_server):
    telephony_server.outage_status_code = 503
    with pytest.raises(ApiError, match="status 503"):
        await api_client.get_prompt("greeting")

    telephony_server.outage_status_code = None

    assert await api_client.get_prompt("greeting") == PROMPT


@pytest.mark.parametrize("change", [{"action": "transfer"}, {"prompt_key": None}])
async def test_unusable_decision_is_an_api_error(api_client, telephony_server, change):
    telephony_server.decision |= change
    identity = CallIdentity("call-1", "+390655500199", None, None, False, [])

    with pytest.raises(ApiError, match="not a decision"):
        await api_client.request_decision(identity)
