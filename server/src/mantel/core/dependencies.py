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


async def get_database_session(request: Request) -> AsyncIterator[Session]:
    """Yield a session that ends before the response is sent. Services commit their own writes."""
    services = await get_services(request)
    async with services.database.acquire_session() as session:
        yield session


async def get_current_time(request: Request) -> datetime:
    services = await get_services(request)
    return services.clock()


async def limit_slow_requests(services: AppServices) -> AsyncIterator[None]:
    async with services.database.slow_request_semaphore:
        yield


# For routes that hash a password or parse a file. It leaves half of the sessions to other routes.
SLOW_ROUTE_DEPENDENCIES = [Depends(limit_slow_requests, scope="function")]

DatabaseSession = Annotated[Session, Depends(get_database_session, scope="function")]
CurrentTime = Annotated[datetime, Depends(get_current_time)]
