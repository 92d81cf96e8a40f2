from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from mantel.auth.dependencies import CurrentAdmin
from mantel.core.dependencies import AppServices, DatabaseSession
from mantel.core.pagination import PageFilter
from mantel.exports import service
from mantel.exports.schemas import (
    ExportCreate,
    ExportPage,
    ExportPreview,
    ExportResponse,
    ExportScope,
    MissingRegionalIdsResponse,
)

router = APIRouter(prefix="/exports", tags=["exports"])


@router.get("")
def list_exports(
    admin: CurrentAdmin, session: DatabaseSession, page: Annotated[PageFilter, Query()]
) -> ExportPage:
    return service.list_exports(session, admin, page)


@router.post("", status_code=201, responses={409: {"model": MissingRegionalIdsResponse}})
def create_export(
    admin: CurrentAdmin, session: DatabaseSession, services: AppServices, request: ExportCreate
) -> ExportResponse:
    return service.create_export(session, services, admin, request)


@router.get("/preview")
def preview_export(
    admin: CurrentAdmin, session: DatabaseSession, scope: Annotated[ExportScope, Query()]
) -> ExportPreview:
    return service.preview_export(session, admin, scope)


@router.get("/{export_id}")
def get_export(admin: CurrentAdmin, session: DatabaseSession, export_id: UUID) -> ExportResponse:
    return ExportResponse.model_validate(service.get_export(session, admin, export_id))


@router.get(
    "/{export_id}/file",
    response_class=Response,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
def download_export(admin: CurrentAdmin, session: DatabaseSession, export_id: UUID) -> Response:
    run = service.get_export(session, admin, export_id)
    return Response(
        service.get_export_content(run),
        media_type="text/csv",
        headers={"Content-Disposition": f'attachment; filename="{run.file_name}"'},
    )
