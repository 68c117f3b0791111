from app.api.authentication import create_subscriber_blueprint, get_current_profile
from app.api.spec import define_endpoint
from app.schemas.calls import Call, CallPage, CallQuery, CallStatistics
from app.services import calls

blueprint = create_subscriber_blueprint("calls")


@blueprint.get("/calls")
@define_endpoint(CallPage)
def list_calls(query: CallQuery) -> CallPage:
    """List finished calls, newest first."""
    page = calls.list_calls(
        get_current_profile(), query.to_page_request(), outcome=query.outcome, number=query.number
    )
    items = [
        Call.from_sources(entry.caller, entry.call, message=entry.message) for entry in page.items
    ]
    return CallPage(items=items, next_cursor=page.next_cursor)


@blueprint.get("/calls/statistics")
@define_endpoint(CallStatistics)
def get_call_statistics() -> CallStatistics:
    """Count answered and blocked calls on each of the last seven Europe/Rome days."""
    return CallStatistics.model_validate({"days": calls.count_calls_by_day(get_current_profile())})
