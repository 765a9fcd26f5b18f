from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from rowan.api.dependencies import CurrentViewer, DbSession
from rowan.schemas.people import PersonCreate, PersonRead, PersonRestoreResult, PersonUpdate
from rowan.services import people, person_deletion

router = APIRouter(prefix="/circles/{circle_id}/people", tags=["people"])


@router.get("")
def list_people(session: DbSession, viewer: CurrentViewer) -> list[PersonRead]:
    return people.list_people(session, viewer)


@router.post("", status_code=HTTPStatus.CREATED)
def create_person(payload: PersonCreate, session: DbSession, viewer: CurrentViewer) -> PersonRead:
    person = people.create_person(session, viewer, payload)
    return people.get_person(session, viewer, person.id)


@router.get("/{person_id}")
def get_person(person_id: UUID, session: DbSession, viewer: CurrentViewer) -> PersonRead:
    return people.get_person(session, viewer, person_id)


@router.patch("/{person_id}")
def update_person(
    person_id: UUID, changes: PersonUpdate, session: DbSession, viewer: CurrentViewer
) -> PersonRead:
    people.update_person(session, viewer, person_id, changes)
    return people.get_person(session, viewer, person_id)


@router.delete("/{person_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_person(person_id: UUID, session: DbSession, viewer: CurrentViewer) -> None:
    """Move the person, with their dates and relations, to Recently deleted."""
    person_deletion.delete_person(session, viewer, person_id)


@router.post("/{person_id}/restore")
def restore_person(
    person_id: UUID, session: DbSession, viewer: CurrentViewer
) -> PersonRestoreResult:
    skipped_relation_count = person_deletion.restore_person(session, viewer, person_id)
    return PersonRestoreResult(
        person=people.get_person(session, viewer, person_id),
        skipped_relation_count=skipped_relation_count,
    )
