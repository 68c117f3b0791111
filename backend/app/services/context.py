"""Access to the settings and integrations of the current Flask application."""

from datetime import datetime

from flask import current_app

from app.config import Settings
from app.integrations.container import Integrations


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings


def get_integrations() -> Integrations:
    integrations: Integrations = current_app.extensions["integrations"]
    return integrations


def get_current_time() -> datetime:
    return get_integrations().clock.get_current_time()
