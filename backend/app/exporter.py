"""Production entry point of the Prometheus metrics. It has no credential: keep its port private."""

from prometheus_client import CollectorRegistry, make_wsgi_app

from app.metrics import DatabaseCollector
from app.wsgi import app as flask_app

registry = CollectorRegistry()
registry.register(DatabaseCollector(flask_app))
app = make_wsgi_app(registry)
