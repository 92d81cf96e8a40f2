from mantel.core.services import build_services
from mantel_dev.fake_push_gateway import FakePushGateway
from mantel_dev.mail_sink import MailSink
from mantel_dev.settings import build_isolated_settings

settings = build_isolated_settings("mantel_e2e", redis_index=2, smtp_port=8125)
mail_sink = MailSink(settings)
push_gateway = FakePushGateway(settings)
services = build_services(settings, push_gateway)
