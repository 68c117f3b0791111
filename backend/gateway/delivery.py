"""Delivers spool entries to the API: the recording, if there is one, then the end event.

An entry is deleted only after both are acknowledged. A repeated delivery is harmless, because
the API stores one message for each call.
"""

import asyncio
import os

import structlog

from gateway.api_client import ApiClient, ApiError, PermanentApiError
from gateway.media.pcm import encode_wav
from gateway.metrics import SPOOL_BACKLOG
from gateway.spool import Spool, SpoolEntry

# An upload occupies an API thread while it is encoded, and decisions must find a free one.
MAX_CONCURRENT_DELIVERIES = 4
# It includes the wait for the semaphore, which bounds open files and the time to shut down.
ATTEMPT_TIMEOUT_S = 60

logger = structlog.get_logger()


class SpoolDelivery:
    def __init__(self, api: ApiClient, spool: Spool) -> None:
        self._api = api
        self._spool = spool
        self._semaphore = asyncio.Semaphore(MAX_CONCURRENT_DELIVERIES)

    async def deliver_entry(self, entry: SpoolEntry) -> None:
        """Make one attempt and release `entry`. After a failure it is part of the backlog."""
        with entry.file:
            try:
                async with asyncio.timeout(ATTEMPT_TIMEOUT_S), self._semaphore:
                    has_recording = await self._upload_recording(entry)
                    await self._api.end_call(entry.call_id, has_recording=has_recording)
                logger.info("call_delivered", call_id=entry.call_id, has_recording=has_recording)
            except PermanentApiError as error:
                logger.error("end_event_refused", call_id=entry.call_id, error=str(error))
            except (ApiError, TimeoutError) as error:
                logger.warning("delivery_failed", call_id=entry.call_id, error=repr(error))
                # The entry may wait for long, so it must also survive a power failure.
                await asyncio.to_thread(os.fsync, entry.file)
                return
            entry.path.unlink()

    async def deliver_backlog(self) -> None:
        """Try each waiting entry once, one at a time to spare an API that is recovering."""
        backlog = self._spool.list_backlog()
        SPOOL_BACKLOG.set(len(backlog))
        for path in backlog:
            if entry := self._spool.claim_entry(path):
                await self.deliver_entry(entry)

    async def run_retries(self, interval_s: float) -> None:
        while True:
            try:
                await self.deliver_backlog()
            except OSError as error:
                logger.error("spool_unavailable", error=str(error))
            await asyncio.sleep(interval_s)

    async def _upload_recording(self, entry: SpoolEntry) -> bool:
        """Return whether the API accepted a recording for the call."""
        pcm = entry.path.read_bytes()
        if not pcm:
            return False
        wav = encode_wav(pcm)
        try:
            await self._api.upload_recording(entry.call_id, wav)
        except PermanentApiError as error:
            logger.error("recording_refused", call_id=entry.call_id, error=str(error))
            await asyncio.to_thread(self._spool.save_refused_recording, entry, wav)
            return False
        return True
