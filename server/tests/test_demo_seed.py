from sqlalchemy import func, select

from mantel.core.models import Base
from mantel_dev.demo.notices import get_demo_user
from mantel_dev.demo.seed import seed_demo_data
from tests.support.requests import list_menus, list_values


def count_rows(session):
    return {
        name: session.scalar(select(func.count()).select_from(table))
        for name, table in Base.metadata.tables.items()
    }


def test_rerun_adds_no_rows(session, clock):
    seed_demo_data(session, clock())
    expected_counts = count_rows(session)

    seed_demo_data(session, clock())

    assert count_rows(session) == expected_counts


def test_demo_school_has_a_menu_on_a_sunday(session, clock, create_client):
    clock.set_time("2027-02-07T12:00:00Z")

    seed_demo_data(session, clock())

    client = create_client(get_demo_user(session, "parent"))
    assert "2027-02-07" in list_values(list_menus(client), "date")
