"""Production entry point of the Celery workers and their scheduler."""

from app.workers.celery_app import create_celery
from app.wsgi import app as flask_app
from app.wsgi import settings

celery = create_celery(flask_app, settings)
