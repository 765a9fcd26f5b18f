from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from rowan.api.dependencies import CurrentViewer, DbSession
from rowan.schemas.people import PersonRead
from rowan.schemas.relations import (
    PersonKinship,
    RelationCreate,
    RelationRead,
    RelationUpdate,
    RelativeCreate,
)
from rowan.services import kinship, people, relations, relatives

router = APIRouter(prefix="/circles/{circle_id}", tags=["relations"])


@router.get("/relations")
def list_relations(session: DbSession, viewer: CurrentViewer) -> list[RelationRead]:
    return relations.list_relations(session, viewer)


@router.post("/relations", status_code=HTTPStatus.CREATED)
def create_relation(
    payload: RelationCreate, session: DbSession, viewer: CurrentViewer
) -> RelationRead:
    relation = relations.create_relation(session, viewer, payload)
    return relations.list_relations(session, viewer, relation.id)[0]


@router.patch("/relations/{relation_id}")
def update_relation(
    relation_id: UUID, changes: RelationUpdate, session: DbSession, viewer: CurrentViewer
) -> RelationRead:
    relations.update_relation(session, viewer, relation_id, changes)
    return relations.list_relations(session, viewer, relation_id)[0]


@router.delete("/relations/{relation_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_relation(relation_id: UUID, session: DbSession, viewer: CurrentViewer) -> None:
    """Delete the relation, and move its anniversary to Recently deleted."""
    relations.delete_relation(session, viewer, relation_id)


@router.post("/people/{person_id}/relatives", status_code=HTTPStatus.CREATED)
def add_relative(
    person_id: UUID, payload: RelativeCreate, session: DbSession, viewer: CurrentViewer
) -> PersonRead:
    """Link a new or existing person to this one in one transaction, and return the relative."""
    relative_id = relatives.add_relative(session, viewer, person_id, payload)
    return people.get_person(session, viewer, relative_id)


@router.delete("/people/{person_id}/twin-group", status_code=HTTPStatus.NO_CONTENT)
def remove_from_twin_group(person_id: UUID, session: DbSession, viewer: CurrentViewer) -> None:
    """Make the person an ordinary sibling of their twins."""
    relatives.remove_from_twin_group(session, viewer, person_id)


@router.get("/people/{person_id}/kinship")
def get_person_kinship(person_id: UUID, session: DbSession, viewer: CurrentViewer) -> PersonKinship:
    return kinship.get_person_kinship(session, viewer, person_id)
