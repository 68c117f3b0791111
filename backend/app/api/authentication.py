"""Blueprints whose every route requires a credential."""

import hmac
from typing import Any
from uuid import UUID

from flask import Blueprint, request
from flask_jwt_extended import JWTManager, get_current_user, verify_jwt_in_request
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from app.core.errors import UnauthorizedError
from app.models import AuthSession, Profile
from app.services.context import get_settings
from app.services.sessions import find_session

jwt_manager = JWTManager()


@jwt_manager.user_lookup_loader
def load_session(_header: dict[str, Any], claims: dict[str, Any]) -> AuthSession | None:
    return find_session(UUID(claims["sub"]))


def get_current_session() -> AuthSession:
    session: AuthSession = get_current_user()
    return session


def get_current_profile() -> Profile:
    return get_current_session().profile


def authenticate_subscriber() -> None:
    try:
        verify_jwt_in_request()
    except (JWTExtendedException, PyJWTError) as error:
        raise UnauthorizedError("access token is missing, invalid, expired or revoked") from error


def authenticate_gateway() -> None:
    expected_header = f"Bearer {get_settings().telephony_secret.get_secret_value()}"
    header = request.headers.get("Authorization", "")
    if not hmac.compare_digest(header.encode(), expected_header.encode()):
        raise UnauthorizedError("bearer token does not match TELEPHONY_SECRET")


def create_subscriber_blueprint(name: str) -> Blueprint:
    blueprint = Blueprint(name, __name__)
    blueprint.before_request(authenticate_subscriber)
    return blueprint
