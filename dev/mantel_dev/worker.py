"""Development worker entry."""

from mantel.celery_app import create_celery_app
from mantel.core.services import build_services
from mantel.core.settings import load_settings
from mantel_dev.fake_push_gateway import FakePushGateway, logger
from mantel_dev.settings import DevSettings

logger.setLevel("INFO")
settings = load_settings(DevSettings)
app = create_celery_app(build_services(settings, FakePushGateway(settings)))
