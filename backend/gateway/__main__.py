"""Entry point: `python -m gateway`."""

import gc

import uvloop

from app.core.logging import configure_logging
from app.core.settings import load_settings
from gateway.server import run_gateway
from gateway.settings import GatewaySettings

configure_logging()
# A full collection would otherwise scan every imported object while calls wait for audio.
gc.freeze()
uvloop.run(run_gateway(load_settings(GatewaySettings)))
