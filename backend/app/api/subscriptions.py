from app.api.authentication import create_subscriber_blueprint, get_current_profile
from app.api.me import serialize_current_profile
from app.api.rate_limits import get_account_key, limiter
from app.api.spec import define_endpoint
from app.schemas.me import Me
from app.schemas.subscriptions import Availability, Purchase
from app.services import service_numbers, subscriptions

blueprint = create_subscriber_blueprint("subscriptions")


@blueprint.get("/subscription/availability")
@define_endpoint(Availability)
def get_availability() -> Availability:
    """Report whether the account has a service number or would get one after paying."""
    is_available = service_numbers.is_number_available(get_current_profile())
    return Availability(service_number_available=is_available)


@blueprint.post("/subscription/purchases")
@define_endpoint(Me)
@limiter.limit("30/minute", key_func=get_account_key)
def register_purchase(json: Purchase) -> Me:
    """Validate a new or restored purchase with its store. An old, expired one changes nothing."""
    subscriptions.register_purchase(get_current_profile(), json.store, json.transaction_id)
    return serialize_current_profile()
