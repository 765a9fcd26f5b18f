from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from rowan.domain.enums import Locale
from rowan.domain.kinship import FamilyGraph, compute_labels
from rowan.domain.relation_rules import RelationLink
from rowan.models.person import Person
from rowan.models.relation import Relation


def load_relation_links(session: Session, circle_id: UUID) -> list[RelationLink]:
    rows = session.execute(
        select(
            Relation.from_person,
            Relation.to_person,
            Relation.type,
            Relation.qualifier,
            Relation.twin_group,
        ).where(Relation.circle_id == circle_id)
    )
    return [RelationLink(*row) for row in rows]


def load_family_graph(session: Session, circle_id: UUID) -> FamilyGraph:
    people = session.execute(
        select(Person.id, Person.gender, Person.is_placeholder).where(Person.circle_id == circle_id)
    ).all()
    return FamilyGraph(
        load_relation_links(session, circle_id),
        genders={person.id: person.gender for person in people},
        placeholder_ids={person.id for person in people if person.is_placeholder},
    )


def get_kinship_labels(
    session: Session, circle_id: UUID, viewer_person_id: UUID | None, locale: Locale
) -> dict[UUID, str]:
    if viewer_person_id is None:
        return {}
    return compute_labels(load_family_graph(session, circle_id), viewer_person_id, locale)
