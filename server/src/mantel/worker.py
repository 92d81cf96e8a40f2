"""Production worker entry: `celery -A mantel.worker worker --beat`."""

from mantel.celery_app import create_celery_app
from mantel.core.services import build_services
from mantel.core.settings import Settings, load_settings
from mantel.push.relay import create_push_gateway

settings = load_settings(Settings)
app = create_celery_app(build_services(settings, create_push_gateway(settings)))
