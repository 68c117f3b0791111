"""HTTP client of the API's telephony endpoints, all of which are idempotent."""

import io
from dataclasses import asdict
from typing import Annotated, Literal
from urllib.parse import quote
from uuid import UUID

import aiohttp
from async_lru import alru_cache
from pydantic import BaseModel, Field, TypeAdapter, ValidationError

from gateway.media.pcm import InvalidWavError, decode_wav
from gateway.settings import GatewaySettings
from gateway.sip.identity import CallIdentity

PERMANENT_ERROR_STATUSES = frozenset({404, 413, 415, 422})
# Shorter than the server's own keep-alive, so that no request races the connection's close.
KEEP_ALIVE_TIMEOUT_S = 1
# A 60 s prompt takes just under 1 MB.
MAX_CACHED_PROMPTS = 64


class ApiError(Exception):
    """The request failed and may succeed later."""


class PermanentApiError(ApiError):
    """The API refused the request and would refuse it again."""


class RejectDecision(BaseModel):
    action: Literal["reject"]
    call_id: UUID | None = None


class AnswerDecision(BaseModel):
    action: Literal["play", "record"]
    call_id: UUID | None = None
    prompt_key: str
    fallback_prompt_key: str | None = None
    max_duration_s: int


Decision = Annotated[RejectDecision | AnswerDecision, Field(discriminator="action")]
DECISION_ADAPTER: TypeAdapter[Decision] = TypeAdapter(Decision)


class ApiClient:
    """`upload_recording` and `end_call` leave the timeout to their caller."""

    def __init__(self, settings: GatewaySettings) -> None:
        self._session = aiohttp.ClientSession(
            base_url=f"{str(settings.api_url).rstrip('/')}/telephony/",
            headers={"Authorization": f"Bearer {settings.telephony_secret.get_secret_value()}"},
            connector=aiohttp.TCPConnector(keepalive_timeout=KEEP_ALIVE_TIMEOUT_S),
        )
        self._decision_timeout_s = settings.decision_timeout_s
        # A key's audio never changes, so entries need no expiry.
        self.get_prompt = alru_cache(maxsize=MAX_CACHED_PROMPTS)(self._download_prompt)

    async def aclose(self) -> None:
        await self._session.close()

    async def request_decision(self, identity: CallIdentity) -> Decision:
        payload = aiohttp.JsonPayload(asdict(identity))
        body = await self._send_request("POST", "calls", payload, self._decision_timeout_s)
        try:
            return DECISION_ADAPTER.validate_json(body)
        except ValidationError as error:
            raise ApiError("POST calls returned a body that is not a decision") from error

    async def upload_recording(self, call_id: str, wav: bytes) -> None:
        payload = aiohttp.BytesIOPayload(io.BytesIO(wav), content_type="audio/wav")
        await self._send_request("PUT", f"calls/{call_id}/recording", payload)

    async def end_call(self, call_id: str, *, has_recording: bool) -> None:
        payload = aiohttp.JsonPayload({"has_recording": has_recording})
        await self._send_request("POST", f"calls/{call_id}/end", payload)

    async def _download_prompt(self, prompt_key: str) -> bytes:
        path = f"prompts/{quote(prompt_key)}"
        wav = await self._send_request("GET", path, None, self._decision_timeout_s)
        try:
            return decode_wav(wav)
        except InvalidWavError as error:
            raise ApiError(f"GET {path} returned unusable audio: {error}") from error

    async def _send_request(
        self,
        method: str,
        path: str,
        payload: aiohttp.Payload | None,
        timeout_s: float | None = None,
    ) -> bytes:
        timeout = aiohttp.ClientTimeout(total=timeout_s)
        try:
            async with self._session.request(
                method, path, data=payload, timeout=timeout, allow_redirects=False
            ) as response:
                body = await response.read()
        except (aiohttp.ClientError, TimeoutError) as error:
            raise ApiError(f"{method} {path} failed with {type(error).__name__}") from error
        if response.status in PERMANENT_ERROR_STATUSES:
            raise PermanentApiError(f"{method} {path} returned status {response.status}")
        if response.status >= 300:
            raise ApiError(f"{method} {path} returned status {response.status}")
        return body
