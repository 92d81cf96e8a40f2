from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import socketio
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from mantel.absences.router import router as absences_router
from mantel.attendance.router import router as attendance_router
from mantel.auth.router import router as auth_router
from mantel.classrooms.router import router as classrooms_router
from mantel.core.body_limit import BodyLimitMiddleware
from mantel.core.error_handlers import register_error_handlers
from mantel.core.health import router as health_router
from mantel.core.schemas import ErrorResponse
from mantel.core.services import Services
from mantel.exports.router import router as exports_router
from mantel.imports.router import router as imports_router
from mantel.menus.router import router as menus_router
from mantel.notices.router import router as notices_router
from mantel.overview.router import router as overview_router
from mantel.profile.router import router as profile_router
from mantel.push.router import router as push_router
from mantel.realtime.server import create_socket_server, stop_socket_server
from mantel.schools.router import router as schools_router
from mantel.staff.router import router as staff_router
from mantel.students.router import router as students_router

ROUTERS = [
    health_router,
    auth_router,
    profile_router,
    push_router,
    schools_router,
    classrooms_router,
    students_router,
    menus_router,
    attendance_router,
    absences_router,
    notices_router,
    staff_router,
    overview_router,
    exports_router,
    imports_router,
]


def create_app(services: Services) -> FastAPI:
    socket_server = create_socket_server(services)

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        yield
        await stop_socket_server(socket_server)
        services.database.engine.dispose()

    app = FastAPI(
        lifespan=manage_lifespan,
        title="Mantel",
        version=version("mantel"),
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        docs_url=None,
        redoc_url=None,
    )
    app.state.services = services
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/socket.io", socketio.ASGIApp(socket_server))

    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=1000, compresslevel=5)
    if services.settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=services.settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
        )
    return app
