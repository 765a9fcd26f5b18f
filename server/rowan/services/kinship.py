from collections.abc import Set
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from rowan.authorization import Viewer
from rowan.domain.kinship import FamilyGraph, compute_chain, compute_close_labels, compute_labels
from rowan.domain.relation_rules import RelationLink
from rowan.models.person import Person
from rowan.models.relation import Relation
from rowan.schemas.relations import LabelledPerson, PersonKinship
from rowan.services.records import get_record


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
    return [RelationLink._make(row) for row in rows]


def has_relation(session: Session, person_id: UUID) -> bool:
    is_linked = or_(Relation.from_person == person_id, Relation.to_person == person_id)
    return session.scalar(select(Relation.id).where(is_linked).limit(1)) is not None


def load_family_graph(session: Session, circle_id: UUID) -> FamilyGraph:
    """Load the graph in two statements. One graph serves every viewer of the circle."""
    people = session.execute(
        select(Person.id, Person.gender, Person.is_placeholder).where(Person.circle_id == circle_id)
    ).all()
    return FamilyGraph(
        load_relation_links(session, circle_id),
        genders={person_id: gender for person_id, gender, _ in people},
        placeholder_ids={person_id for person_id, _, is_placeholder in people if is_placeholder},
    )


def get_kinship_labels(session: Session, viewer: Viewer, person_ids: Set[UUID]) -> dict[UUID, str]:
    """Return the labels of `person_ids`, except the viewer's own person and those with no path."""
    me_person_id = viewer.membership.me_person_id
    if me_person_id is None or not person_ids:
        return {}
    graph = load_family_graph(session, viewer.circle.id)
    return compute_labels(graph, me_person_id, viewer.user.locale, person_ids)


def get_person_kinship(session: Session, viewer: Viewer, person_id: UUID) -> PersonKinship:
    person = get_record(session, viewer, Person, person_id)
    graph = load_family_graph(session, viewer.circle.id)
    locale = viewer.user.locale
    me_person_id = viewer.membership.me_person_id

    labels = compute_close_labels(graph, person.id, locale)
    chain = compute_chain(graph, me_person_id, person.id, locale) if me_person_id else []
    return PersonKinship(
        close_relatives=[
            LabelledPerson(person_id=relative_id, label=label)
            for relative_id, label in sorted(labels.items())
        ],
        chain=[LabelledPerson.model_validate(link) for link in chain],
    )
