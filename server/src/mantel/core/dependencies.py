"""Route dependencies. They are async because each sync dependency costs a thread switch."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.orm import Session

from mantel.core.services import Services


async def get_services(request: Request) -> Services:
    services: Services = request.app.state.services
    return services


AppServices = Annotated[Services, Depends(get_services)]


async def get_database_session(services: AppServices) -> AsyncIterator[Session]:
    """Yield a session that is rolled back on exit: service functions commit explicitly."""
    async with services.database.acquire_session() as session:
        yield session


async def get_current_time(services: AppServices) -> datetime:
    return services.clock()


DatabaseSession = Annotated[Session, Depends(get_database_session, scope="function")]
CurrentTime = Annotated[datetime, Depends(get_current_time)]
