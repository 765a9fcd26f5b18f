from http import HTTPStatus

from fastapi import APIRouter

from rowan.api.dependencies import Context, CurrentUser, CurrentViewer, DbSession, Now
from rowan.schemas.circles import CircleCreate, CircleRead, CircleUpdate, MePersonUpdate
from rowan.services import circles

router = APIRouter(tags=["circles"])


@router.get("/circles")
def list_circles(session: DbSession, user: CurrentUser) -> list[CircleRead]:
    return circles.list_circles(session, user)


@router.post("/circles", status_code=HTTPStatus.CREATED)
def create_circle(
    payload: CircleCreate, session: DbSession, user: CurrentUser, now: Now
) -> CircleRead:
    circle = circles.create_circle(session, user, payload, now)
    return circles.get_circle(session, user, circle.id)


@router.get("/circles/{circle_id}")
def get_circle(session: DbSession, viewer: CurrentViewer) -> CircleRead:
    return circles.get_circle(session, viewer.user, viewer.circle.id)


@router.patch("/circles/{circle_id}")
def update_circle(changes: CircleUpdate, session: DbSession, viewer: CurrentViewer) -> CircleRead:
    circles.update_circle(viewer, changes)
    return circles.get_circle(session, viewer.user, viewer.circle.id)


@router.delete("/circles/{circle_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_circle(session: DbSession, viewer: CurrentViewer, context: Context) -> None:
    circles.delete_circle(session, context.photo_storage, viewer)


@router.put("/circles/{circle_id}/me")
def set_me_person(payload: MePersonUpdate, session: DbSession, viewer: CurrentViewer) -> CircleRead:
    """Say which person the viewer is; null removes the link."""
    circles.set_me_person(session, viewer, payload.person_id)
    return circles.get_circle(session, viewer.user, viewer.circle.id)
