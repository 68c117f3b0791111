"""Constructs the gateway's parts and runs them on one event loop."""

import asyncio
import signal
from contextlib import aclosing, closing

import structlog
from prometheus_client import start_http_server

from gateway.api_client import ApiClient
from gateway.calls import CallHandler
from gateway.delivery import SpoolDelivery
from gateway.media.engine import MediaEngine
from gateway.metrics import ACTIVE_CALLS, SPOOL_REFUSED_RECORDINGS
from gateway.network import TrunkNetworks
from gateway.settings import GatewaySettings
from gateway.sip.endpoint import SipEndpoint
from gateway.sip.registration import Registration
from gateway.sip.sippy_workarounds import run_timers
from gateway.spool import Spool

logger = structlog.get_logger()


async def run_gateway(settings: GatewaySettings) -> None:
    """Serve calls until SIGTERM or SIGINT, then finish those in progress."""
    loop = asyncio.get_running_loop()
    stop_requested = asyncio.Event()
    for signal_number in (signal.SIGTERM, signal.SIGINT):
        loop.add_signal_handler(signal_number, stop_requested.set)

    host = str(settings.sip_host)
    trunk = TrunkNetworks(settings.trunk_addresses)
    spool = Spool(settings.spool_directory)
    api = ApiClient(settings)
    delivery = SpoolDelivery(api, spool)
    media_engine = MediaEngine(host, settings.rtp_ports, trunk)
    calls = CallHandler(api, media_engine, spool, delivery, settings.max_calls)
    endpoint = SipEndpoint(settings, trunk, calls.start_call, calls.is_available)

    if settings.gateway_metrics_port:
        ACTIVE_CALLS.set_function(lambda: calls.active_call_count)
        SPOOL_REFUSED_RECORDINGS.set_function(spool.count_refused_recordings)
        start_http_server(settings.gateway_metrics_port, str(settings.gateway_metrics_host))

    async with aclosing(api), aclosing(media_engine):
        transport = await bind_endpoint(endpoint, host, settings.sip_port)
        jobs = [run_timers(), delivery.run_retries(settings.spool_retry_interval_s)]
        if settings.registrar_host:
            jobs.append(Registration(settings, trunk, endpoint).run_refreshes())
        with closing(transport):
            async with asyncio.TaskGroup() as task_group:
                tasks = [task_group.create_task(job) for job in jobs]
                logger.info("gateway_started", sip_host=host, sip_port=settings.sip_port)
                await stop_requested.wait()
                await calls.drain_calls()
                for task in tasks:
                    task.cancel()
    logger.info("gateway_stopped")


async def bind_endpoint(endpoint: SipEndpoint, host: str, port: int) -> asyncio.DatagramTransport:
    loop = asyncio.get_running_loop()
    try:
        transport, _ = await loop.create_datagram_endpoint(lambda: endpoint, (host, port))
    except OSError as error:
        raise SystemExit(f"Cannot bind SIP_HOST={host} SIP_PORT={port}: {error.strerror}") from None
    return transport
