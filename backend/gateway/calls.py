"""The course of a call: ask the API, then reject it, play a prompt, or play one and record."""

import asyncio
from contextlib import suppress

import structlog

from gateway.api_client import AnswerDecision, ApiClient, ApiError
from gateway.delivery import SpoolDelivery
from gateway.media.engine import MediaEngine
from gateway.media.pcm import BEEP, generate_silence
from gateway.media.recorder import Recorder
from gateway.media.stream import MediaStream
from gateway.metrics import RECORDINGS, RefusalReason
from gateway.sip.dialog import Dialog, DialogEndedError
from gateway.spool import Spool, SpoolEntry

# Networks clip the audio that directly follows the answer or precedes the BYE.
PROMPT_PADDING = generate_silence(duration_s=0.2)

logger = structlog.get_logger()


class CallHandler:
    def __init__(
        self,
        api: ApiClient,
        media_engine: MediaEngine,
        spool: Spool,
        delivery: SpoolDelivery,
        max_calls: int,
    ) -> None:
        self.active_call_count = 0
        self._api = api
        self._media_engine = media_engine
        self._spool = spool
        self._delivery = delivery
        self._max_calls = max_calls
        self._is_draining = False
        self._tasks: set[asyncio.Task[None]] = set()

    def is_available(self) -> bool:
        return not self._is_draining

    def start_call(self, dialog: Dialog) -> None:
        if self._is_draining:
            dialog.refuse_call(RefusalReason.DRAINING)
        elif self.active_call_count >= self._max_calls:
            dialog.refuse_call(RefusalReason.CALL_LIMIT)
        else:
            self.active_call_count += 1
            task = asyncio.create_task(self._run_call(dialog))
            self._tasks.add(task)
            task.add_done_callback(self._tasks.discard)

    async def drain_calls(self) -> None:
        """Refuse new calls; wait for the others to end and for their first delivery attempt."""
        self._is_draining = True
        logger.info("gateway_draining", active_call_count=self.active_call_count)
        if self._tasks:
            await asyncio.wait(self._tasks)

    async def _run_call(self, dialog: Dialog) -> None:
        entry = None
        try:
            # Disk space and the port come first, so that the API stores no call that lacks them.
            self._spool.check_free_space(self.active_call_count)
            with self._media_engine.open_stream() as stream, suppress(DialogEndedError):
                decision = await self._api.request_decision(dialog.identity)
                if decision.call_id:
                    structlog.contextvars.bind_contextvars(call_id=str(decision.call_id))
                    entry = self._spool.create_entry(decision.call_id)
                if decision.action == "reject":
                    dialog.decline_call()
                    logger.info("call_declined")
                else:
                    await self._answer_call(dialog, stream, decision, entry)
        except ApiError as error:
            logger.error("api_unavailable", error=str(error))
            dialog.refuse_call(RefusalReason.API_UNAVAILABLE)
        except OSError as error:
            logger.error("resource_unavailable", error=str(error))
            dialog.refuse_call(RefusalReason.RESOURCE_UNAVAILABLE)
        finally:
            self.active_call_count -= 1
            dialog.hang_up()
            if entry:
                await self._delivery.deliver_entry(entry)

    async def _answer_call(
        self,
        dialog: Dialog,
        stream: MediaStream,
        decision: AnswerDecision,
        entry: SpoolEntry | None,
    ) -> None:
        speech = await self._load_prompt(decision)
        await dialog.answer_call(stream)
        logger.info("call_answered", action=decision.action)
        prompt = PROMPT_PADDING + speech + PROMPT_PADDING
        if decision.action == "record" and entry:
            await dialog.wait_for(stream.play_audio(prompt + BEEP))
            await record_message(dialog, stream, Recorder(entry.file, decision.max_duration_s))
        else:
            await dialog.wait_for(stream.play_audio(prompt))

    async def _load_prompt(self, decision: AnswerDecision) -> bytes:
        try:
            return await self._api.get_prompt(decision.prompt_key)
        except ApiError as error:
            if decision.fallback_prompt_key is None:
                raise
            logger.warning("prompt_unavailable", error=str(error))
            return await self._api.get_prompt(decision.fallback_prompt_key)


async def record_message(dialog: Dialog, stream: MediaStream, recorder: Recorder) -> None:
    dialog.on_digit = recorder.handle_digit
    try:
        with stream.capture_audio(recorder.append_audio, recorder.handle_digit):
            await dialog.wait_for(recorder.stopped)
    finally:
        stop_reason = recorder.finish_recording()
        RECORDINGS.labels(stop_reason).inc()
        logger.info("recording_stopped", stop_reason=stop_reason.value)
