"""Unauthenticated endpoints for the dev panel and the end-to-end tests."""

from typing import Any
from uuid import uuid4

from flask import Blueprint, Response
from pydantic import BaseModel

from app.api.responses import create_empty_response
from app.api.spec import define_endpoint
from app.core.errors import NotFoundError
from app.schemas.auth import EmailAddress
from app.schemas.common import PhoneNumberInput
from app.schemas.telephony import CallDecision
from app.services.auth import find_profile_by_email
from dev import accounts, call_simulator, state
from dev.accounts import TEST_LOGINS, AccountTemplate, Login
from dev.settings import settings

blueprint = Blueprint("dev", __name__, url_prefix="/dev")


class SimulatedCall(BaseModel):
    email: EmailAddress
    scenario: call_simulator.Scenario
    caller_number: PhoneNumberInput | None = None


class TranscriptionSwitch(BaseModel):
    fails: bool


class NewAccount(BaseModel):
    template: AccountTemplate
    with_sample_data: bool


@blueprint.get("/state")
def get_state() -> dict[str, Any]:
    return {
        "accounts": [login.model_dump() for login in TEST_LOGINS],
        "transcripts_scripted": settings.speech_model_directory is None,
        "transcription_fails": state.get_transcription_fails(),
        "emails": state.list_outbox("emails"),
        "pushes": state.list_outbox("pushes"),
    }


@blueprint.post("/calls")
@define_endpoint(CallDecision)
def simulate_call(json: SimulatedCall) -> CallDecision:
    profile = find_profile_by_email(json.email)
    if profile is None:
        raise NotFoundError(f"email={json.email} has no account")
    return call_simulator.simulate_call(profile, json.scenario, json.caller_number)


@blueprint.put("/transcription")
@define_endpoint()
def switch_transcription(json: TranscriptionSwitch) -> Response:
    state.set_transcription_fails(json.fails)
    return create_empty_response()


@blueprint.post("/accounts")
@define_endpoint(Login)
def create_account(json: NewAccount) -> Login:
    login = Login(email=f"giulia.{uuid4().hex[:8]}@example.com", password=TEST_LOGINS[0].password)
    accounts.create_account(login, json.template, with_sample_data=json.with_sample_data)
    return login
