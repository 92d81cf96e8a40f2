"""Creates, migrates and seeds the dev database, then prints the addresses and logins."""

from sqlalchemy.orm import Session

from mantel.core.clock import get_system_time
from mantel.core.database import Database
from mantel.core.settings import load_settings
from mantel_dev.demo.people import SCHOOL_CODE, STUDENT_CODE, UNENROLLED_SCHOOL_CODE
from mantel_dev.demo.seed import seed_demo_data
from mantel_dev.infrastructure import check_redis, prepare_database
from mantel_dev.logins import DEMO_EMAILS, PASSWORD
from mantel_dev.settings import DevSettings


def prepare_environment() -> None:
    settings = load_settings(DevSettings)
    check_redis(settings)
    prepare_database(settings)
    # The outer transaction turns the factories' commits into one all-or-nothing seed.
    with Database(settings).engine.begin() as connection:
        seed_demo_data(Session(connection, expire_on_commit=False), get_system_time())

    print("Mantel")
    print("  Browser preview  http://localhost:8081")
    print("  API              http://localhost:8000")
    for role, email in DEMO_EMAILS.items():
        print(f"  {role.capitalize():<16} {email} / {PASSWORD}")
    print(f"  Registration     school code {SCHOOL_CODE}, student code {STUDENT_CODE}")
    print(f"  Not enrolled     school code {UNENROLLED_SCHOOL_CODE}, student code {STUDENT_CODE}")


if __name__ == "__main__":
    prepare_environment()
