"""Development API entry."""

from mantel.app import create_app
from mantel.core.services import build_services
from mantel.core.settings import load_settings
from mantel_dev.fake_push_gateway import FakePushGateway
from mantel_dev.settings import DevSettings

settings = load_settings(DevSettings)
app = create_app(build_services(settings, FakePushGateway(settings)))
