"""Playwright's API entry: the real API on a new database, plus the fixture routes."""

from mantel.app import create_app
from mantel_dev.demo.seed import seed_demo_data
from mantel_dev.e2e.fixtures import router
from mantel_dev.e2e.services import mail_sink, push_gateway, services, settings
from mantel_dev.infrastructure import check_redis, drop_database, prepare_database

check_redis(settings)
drop_database(settings)
prepare_database(settings)
push_gateway.sends.clear_entries()
mail_sink.mails.clear_entries()
mail_sink.controller.start()
with services.database.create_session() as session:
    seed_demo_data(session, services.clock())

app = create_app(services)
app.include_router(router)
