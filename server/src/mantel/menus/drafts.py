"""Writing many drafts at once, for week copies and imports."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from datetime import date, timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from mantel.auth.models import User
from mantel.core.errors import ConflictError
from mantel.menus.models import MenuDay, MenuStatus
from mantel.menus.schemas import CopyWeekRequest, CopyWeekResponse, SkippedDay, SkipReason
from mantel.menus.service import select_visible_menu_days
from mantel.schools.calendar import load_calendar
from mantel.schools.service import lock_school


@dataclass
class DraftPlan:
    new_dates: list[date] = field(default_factory=list)
    replaced_dates: list[date] = field(default_factory=list)
    skipped_days: list[SkippedDay] = field(default_factory=list)

    @property
    def written_dates(self) -> list[date]:
        return sorted(self.new_dates + self.replaced_dates)


def plan_drafts(
    session: Session, admin: User, dates: Collection[date], *, replace_drafts: bool
) -> DraftPlan:
    """Decide what happens to each of `dates`. The plan holds until the transaction ends."""
    lock_school(session, admin.school_id)
    calendar = load_calendar(session, admin.school)
    stored_days = session.scalars(select_visible_menu_days(admin).where(MenuDay.date.in_(dates)))
    status_by_date = {
        day.date: day.status for day in stored_days if day.courses or day.dinner_suggestion
    }

    plan = DraftPlan()
    for menu_date in sorted(dates):
        status = status_by_date.get(menu_date)
        if status is MenuStatus.PUBLISHED:
            plan.skipped_days.append(SkippedDay(date=menu_date, reason=SkipReason.PUBLISHED))
        elif not calendar.is_school_day(menu_date):
            plan.skipped_days.append(SkippedDay(date=menu_date, reason=SkipReason.CLOSED))
        elif status is None:
            plan.new_dates.append(menu_date)
        elif replace_drafts:
            plan.replaced_dates.append(menu_date)
        else:
            plan.skipped_days.append(SkippedDay(date=menu_date, reason=SkipReason.DRAFT_KEPT))
    return plan


def write_drafts(session: Session, admin: User, plan: DraftPlan, drafts: Sequence[MenuDay]) -> None:
    """Store those of `drafts` that `plan` does not skip, and commit."""
    written_dates = set(plan.written_dates)
    session.execute(
        delete(MenuDay).where(MenuDay.school_id == admin.school_id, MenuDay.date.in_(written_dates))
    )
    session.add_all(draft for draft in drafts if draft.date in written_dates)
    session.commit()


def copy_week(session: Session, admin: User, request: CopyWeekRequest) -> CopyWeekResponse:
    source_end = request.source_week_start + timedelta(days=6)
    source_days = session.scalars(
        select_visible_menu_days(admin).where(
            MenuDay.date.between(request.source_week_start, source_end)
        )
    )
    drafts = [
        MenuDay(
            school_id=admin.school_id,
            date=request.target_week_start + (day.date - request.source_week_start),
            courses=day.courses,
            dinner_suggestion=day.dinner_suggestion,
        )
        for day in source_days
        if day.courses
    ]

    target_dates = [draft.date for draft in drafts]
    plan = plan_drafts(
        session, admin, target_dates, replace_drafts=request.replace_drafts is not False
    )
    if plan.replaced_dates and request.replace_drafts is None:
        raise ConflictError(
            "drafts_exist",
            "replaceDrafts is required because the target week has drafts",
            details={"dates": plan.replaced_dates},
        )
    write_drafts(session, admin, plan, drafts)
    return CopyWeekResponse(copied_dates=plan.written_dates, skipped_days=plan.skipped_days)
