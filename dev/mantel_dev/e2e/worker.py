"""Playwright's worker entry."""

from mantel.celery_app import create_celery_app
from mantel_dev.e2e.services import services

app = create_celery_app(services)
