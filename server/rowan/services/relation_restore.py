from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from rowan.domain.relation_rules import RelationChecker
from rowan.models.person import Person
from rowan.models.relation import Relation
from rowan.services.kinship import load_relation_links


def restore_person_relations(session: Session, person: Person) -> int:
    """Restore relations to people who are not deleted. Return the number that break a rule."""
    live_person_ids = select(Person.id).where(
        Person.circle_id == person.circle_id, Person.deleted_at.is_(None)
    )
    relations = session.scalars(
        select(Relation)
        .where(
            Relation.deleted_at.is_not(None),
            or_(Relation.from_person == person.id, Relation.to_person == person.id),
            Relation.from_person.in_(live_person_ids),
            Relation.to_person.in_(live_person_ids),
        )
        .order_by(Relation.created_at, Relation.id)
        .execution_options(include_deleted=True)
    ).all()
    checker = RelationChecker(load_relation_links(session, person.circle_id))
    skipped_count = 0
    for relation in relations:
        if checker.add_if_valid(relation.to_link()) is None:
            relation.deleted_at = None
        else:
            session.delete(relation)
            skipped_count += 1
    return skipped_count
