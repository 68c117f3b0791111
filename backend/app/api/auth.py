from http import HTTPStatus

from flask import Blueprint, Response
from flask_limiter.util import get_remote_address

from app.api.rate_limits import get_email_key, limiter, refund_request
from app.api.responses import create_empty_response
from app.api.spec import define_endpoint
from app.schemas.auth import AccessToken, CodeRequest, CodeSignIn, PasswordSignIn
from app.services import auth, sign_in_codes

blueprint = Blueprint("auth", __name__)

# The limits by client address are high because mobile carriers share addresses.


@blueprint.post("/auth/code")
@define_endpoint()
@limiter.limit("200/hour")
@limiter.limit("5 per 10 minutes; 20/day", key_func=get_email_key)
def send_code(json: CodeRequest) -> Response:
    """Send a one-time code, whether or not the address has an account."""
    sign_in_codes.send_code(json.email)
    return create_empty_response()


@blueprint.post("/auth/verify")
@define_endpoint(AccessToken)
@limiter.limit("200/hour")
def sign_in_with_code(json: CodeSignIn) -> AccessToken:
    """Sign in with a one-time code. The first sign-in creates the account."""
    return AccessToken(access_token=auth.sign_in_with_code(json.email, json.code))


@blueprint.post("/auth/password")
@define_endpoint(AccessToken)
@limiter.limit("200/hour")
@limiter.limit("10 per 15 minutes", key_func=get_email_key)
def sign_in_with_password(json: PasswordSignIn) -> AccessToken:
    """Sign in with a password."""
    return AccessToken(access_token=auth.sign_in_with_password(json.email, json.password))


@blueprint.after_request
def refund_uncounted_request(response: Response) -> Response:
    """A sign-in counts for no limit; only a sent code or a wrong password counts for `email`."""
    # A request that failed validation has reached no limit and may lack `email`.
    if limiter.current_limits:
        if response.status_code == HTTPStatus.OK:
            refund_request(get_remote_address())
        if response.status_code not in (HTTPStatus.NO_CONTENT, HTTPStatus.BAD_REQUEST):
            refund_request(get_email_key())
    return response
