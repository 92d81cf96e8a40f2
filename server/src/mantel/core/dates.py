from calendar import monthrange
from datetime import date, timedelta

from mantel.core.errors import InvalidFieldError

MAX_RANGE_DAYS = 366


def get_month_range(month: str) -> tuple[date, date]:
    """Return the first and last date of `month`, given as YYYY-MM."""
    first_date = date.fromisoformat(f"{month}-01")
    _, day_count = monthrange(first_date.year, first_date.month)
    return first_date, first_date.replace(day=day_count)


def list_dates(start_date: date, end_date: date) -> list[date]:
    """Return every date from `start_date` to `end_date`, both inclusive."""
    day_count = (end_date - start_date).days + 1
    return [start_date + timedelta(days=offset) for offset in range(day_count)]


def validate_date_range(start_date: date, end_date: date) -> None:
    day_count = (end_date - start_date).days + 1
    if not 1 <= day_count <= MAX_RANGE_DAYS:
        raise InvalidFieldError(
            "endDate",
            "out_of_range",
            f"startDate to endDate must span 1 to {MAX_RANGE_DAYS} days, got {day_count}",
        )
