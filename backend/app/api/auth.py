from flask import Blueprint, Response

from app.api.rate_limits import get_email_key, is_refused_attempt, is_successful, limiter
from app.api.responses import create_empty_response
from app.api.spec import define_endpoint
from app.schemas.auth import AccessToken, CodeRequest, CodeSignIn, PasswordSignIn
from app.services import auth, sign_in_codes

blueprint = Blueprint("auth", __name__)

# The limits by client address are high because mobile carriers share addresses.


@blueprint.post("/auth/code")
@define_endpoint()
@limiter.limit("200/hour")
@limiter.limit("5 per 10 minutes; 20/day", key_func=get_email_key, deduct_when=is_successful)
def send_code(json: CodeRequest) -> Response:
    """Send a one-time code, whether or not the address has an account."""
    sign_in_codes.send_code(json.email)
    return create_empty_response()


@blueprint.post("/auth/verify")
@define_endpoint(AccessToken)
@limiter.limit("200/hour", deduct_when=is_refused_attempt)
def sign_in_with_code(json: CodeSignIn) -> AccessToken:
    """Sign in with a one-time code. The first sign-in creates the account."""
    return AccessToken(access_token=auth.sign_in_with_code(json.email, json.code))


@blueprint.post("/auth/password")
@define_endpoint(AccessToken)
@limiter.limit("200/hour", deduct_when=is_refused_attempt)
@limiter.limit("10 per 15 minutes", key_func=get_email_key, deduct_when=is_refused_attempt)
def sign_in_with_password(json: PasswordSignIn) -> AccessToken:
    """Sign in with a password."""
    return AccessToken(access_token=auth.sign_in_with_password(json.email, json.password))
