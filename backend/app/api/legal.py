"""The public HTML pages that the paywall and the store listings link to."""

from flask import Blueprint, render_template

from app.services.context import get_settings
from app.services.service_numbers import MIN_EXPIRED_DAYS

blueprint = Blueprint("legal", __name__, url_prefix="/legal")


@blueprint.context_processor
def get_operator_details() -> dict[str, str]:
    return get_settings().model_dump(
        include={"operator_name", "operator_address", "operator_vat_number", "operator_email"}
    )


@blueprint.get("/terms")
def get_terms() -> str:
    return render_template("legal/terms.html", min_expired_days=MIN_EXPIRED_DAYS)


@blueprint.get("/privacy")
def get_privacy_policy() -> str:
    return render_template("legal/privacy.html")


@blueprint.get("/delete-account")
def get_deletion_instructions() -> str:
    return render_template("legal/delete_account.html")
