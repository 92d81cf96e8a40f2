"""Production API entry: `uvicorn mantel.asgi:app`."""

from mantel.app import create_app
from mantel.core.services import build_services
from mantel.core.settings import Settings, load_settings
from mantel.push.relay import create_push_gateway

settings = load_settings(Settings)
app = create_app(build_services(settings, create_push_gateway(settings)))
