from uuid import UUID

from fastapi import APIRouter

from mantel.auth.dependencies import CurrentAdmin
from mantel.core.dependencies import AppServices, DatabaseSession
from mantel.core.schemas import EmptyResponse
from mantel.staff import invitation_service, service
from mantel.staff.schemas import (
    CreatedInvitationResponse,
    InvitationCreate,
    InvitationList,
    StaffList,
    StaffResponse,
    StaffUpdate,
)

router = APIRouter(tags=["staff"])


@router.get("/staff")
def list_staff(admin: CurrentAdmin, session: DatabaseSession) -> StaffList:
    return StaffList(items=service.list_staff(session, admin))


@router.patch("/staff/{user_id}")
def update_staff(
    admin: CurrentAdmin,
    session: DatabaseSession,
    services: AppServices,
    user_id: UUID,
    request: StaffUpdate,
) -> StaffResponse:
    return service.update_staff(session, services, admin, user_id, request)


@router.get("/invitations")
def list_invitations(admin: CurrentAdmin, session: DatabaseSession) -> InvitationList:
    return InvitationList(items=invitation_service.list_invitations(session, admin))


@router.post("/invitations", status_code=201)
def send_invitation(
    admin: CurrentAdmin, session: DatabaseSession, services: AppServices, request: InvitationCreate
) -> CreatedInvitationResponse:
    return invitation_service.send_invitation(session, services, admin, request.email, request.role)


@router.post("/invitations/{invitation_id}/resend")
def resend_invitation(
    admin: CurrentAdmin, session: DatabaseSession, services: AppServices, invitation_id: UUID
) -> CreatedInvitationResponse:
    return invitation_service.resend_invitation(session, services, admin, invitation_id)


@router.delete("/invitations/{invitation_id}")
def cancel_invitation(
    admin: CurrentAdmin, session: DatabaseSession, invitation_id: UUID
) -> EmptyResponse:
    invitation_service.cancel_invitation(session, admin, invitation_id)
    return EmptyResponse()
