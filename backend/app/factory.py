"""The Flask application factory."""

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from app.api.authentication import jwt_manager
from app.api.blueprints import BLUEPRINTS
from app.api.errors import register_error_handlers
from app.api.json_provider import StrictJsonProvider
from app.api.rate_limits import limiter
from app.api.request_hooks import register_request_hooks
from app.cli import COMMAND_GROUPS
from app.config import Settings
from app.database import ENGINE_OPTIONS, parse_database_url
from app.integrations.container import Integrations
from app.integrations.redis_options import REDIS_TIMEOUT_OPTIONS
from app.models import db
from app.services.prompts import render_system_prompts

# Audio endpoints raise this limit for their own requests.
MAX_BODY_BYTES = 1024 * 1024


def create_app(settings: Settings, integrations: Integrations) -> Flask:
    app = Flask("app", static_folder=None)
    app.json = StrictJsonProvider(app)
    app.extensions["settings"] = settings
    app.extensions["integrations"] = integrations
    app.config.update(
        JWT_SECRET_KEY=settings.secret_key.get_secret_value(),
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": settings.redis_key_prefix,
            **REDIS_TIMEOUT_OPTIONS,
        },
        RATELIMIT_STORAGE_URI=settings.redis_url,
        SQLALCHEMY_DATABASE_URI=parse_database_url(settings.database_url),
        SQLALCHEMY_ENGINE_OPTIONS=ENGINE_OPTIONS,
    )
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )

    register_request_hooks(app)
    register_error_handlers(app)
    db.init_app(app)
    jwt_manager.init_app(app)
    limiter.init_app(app)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    for command_group in COMMAND_GROUPS:
        app.cli.add_command(command_group)

    with app.app_context():
        render_system_prompts()
    return app
