from flask import Blueprint

from app.api.spec import define_endpoint
from app.schemas.health import Health
from app.services.health import check_database

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@define_endpoint(Health)
def get_health() -> Health:
    """Succeed when PostgreSQL answers."""
    check_database()
    return Health()
