"""Single relations. Writes hold the database's write lock, so two checks cannot race."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from rowan.authorization import Viewer, can_edit_record, require_edit_permission
from rowan.database import fetch_dictionaries
from rowan.domain.enums import RelationQualifier, RelationType
from rowan.domain.relation_rules import (
    MAX_BIOLOGICAL_PARENTS,
    QUALIFIERS_BY_TYPE,
    RelationChecker,
    RelationLink,
    RelationViolation,
)
from rowan.domain.relative_links import inherit_twin_groups
from rowan.errors import ApiError, ConflictError, InvalidFieldError, UnprocessableError
from rowan.models.date_event import DateEvent
from rowan.models.person import Person
from rowan.models.relation import Relation
from rowan.schemas.relations import RelationCreate, RelationRead, RelationUpdate
from rowan.services.kinship import load_relation_links
from rowan.services.placeholders import delete_placeholder_if_unused, find_placeholder_ids
from rowan.services.records import (
    build_record_values,
    find_replayed_record,
    get_record,
    require_current_version,
    require_record_ids,
)

_VIOLATION_MESSAGES = {
    RelationViolation.SELF_LINK: "from_person and to_person are the same person.",
    RelationViolation.DUPLICATE: "from_person and to_person already have a relation of this type.",
    RelationViolation.TOO_MANY_PARENTS: (
        f"to_person already has {MAX_BIOLOGICAL_PARENTS} biological parents."
    ),
    RelationViolation.CYCLE: "to_person is an ancestor of from_person.",
}


def list_relations(
    session: Session, viewer: Viewer, relation_id: UUID | None = None
) -> list[RelationRead]:
    """List the circle's relations; with `relation_id`, only that one."""
    statement = (
        select(
            Relation.id,
            Relation.version,
            Relation.created_by,
            Relation.from_person,
            Relation.to_person,
            Relation.type,
            Relation.qualifier,
            Relation.twin_group,
            Person.is_placeholder.label("has_placeholder_parent"),
        )
        .join(Person, Person.id == Relation.from_person)
        .where(Relation.circle_id == viewer.circle.id)
        .order_by(Relation.created_at, Relation.id)
    )
    if relation_id is not None:
        statement = statement.where(Relation.id == relation_id)
    return [
        RelationRead(**row, can_edit=can_edit_record(viewer, row["created_by"]))
        for row in fetch_dictionaries(session, statement)
    ]


def create_relation(session: Session, viewer: Viewer, payload: RelationCreate) -> Relation:
    replayed_relation = find_replayed_record(session, viewer, Relation, payload.id)
    if replayed_relation is not None:
        return replayed_relation

    require_known_people(
        session, viewer, {"from_person": [payload.from_person], "to_person": [payload.to_person]}
    )
    qualifier = resolve_qualifier(payload.type, payload.qualifier)
    link = RelationLink(payload.from_person, payload.to_person, payload.type, qualifier)
    links = inherit_twin_groups([link], load_relation_links(session, viewer.circle.id))
    [relation] = insert_links(session, viewer, links, payload.id)
    return relation


def update_relation(
    session: Session, viewer: Viewer, relation_id: UUID, changes: RelationUpdate
) -> None:
    relation = get_record(session, viewer, Relation, relation_id)
    require_edit_permission(viewer, relation)
    require_current_version(relation, changes.version)
    qualifier = resolve_qualifier(relation.type, changes.qualifier)

    other_links = load_relation_links(session, viewer.circle.id)
    other_links.remove(relation.to_link())
    changed_link = relation.to_link()._replace(qualifier=qualifier)
    if violation := RelationChecker(other_links).find_violation(changed_link):
        raise build_violation_error(violation)
    relation.qualifier = qualifier
    relation.mark_updated(viewer.now)
    # The qualifier decides whether the couple's anniversary is due today.
    session.execute(
        update(DateEvent)
        .where(DateEvent.relation_id == relation.id)
        .values(has_reminder_changes=True)
    )


def delete_relation(session: Session, viewer: Viewer, relation_id: UUID) -> None:
    relation = get_record(session, viewer, Relation, relation_id)
    require_edit_permission(viewer, relation)
    # Without its couple, an anniversary would no longer stop at a divorce or a death.
    session.execute(
        update(DateEvent)
        .where(DateEvent.relation_id == relation.id)
        .values(deleted_at=viewer.now, updated_at=viewer.now)
    )
    session.delete(relation)
    delete_placeholder_if_unused(session, relation.from_person)


def insert_links(
    session: Session, viewer: Viewer, links: Sequence[RelationLink], first_id: UUID | None
) -> list[Relation]:
    """Insert `links`, the first under `first_id`. Raise if any of them violates a rule."""
    checker = RelationChecker(load_relation_links(session, viewer.circle.id))
    relations: list[Relation] = []
    for link in links:
        if violation := checker.add_if_valid(link):
            raise build_violation_error(violation)
        relation_id = None if relations else first_id
        relations.append(Relation(**build_record_values(viewer, relation_id), **link._asdict()))
    session.add_all(relations)
    session.flush()
    return relations


def resolve_qualifier(
    relation_type: RelationType, qualifier: RelationQualifier | None, field: str = "qualifier"
) -> RelationQualifier:
    allowed_qualifiers = QUALIFIERS_BY_TYPE[relation_type]
    if qualifier is None:
        return allowed_qualifiers[0]
    if qualifier not in allowed_qualifiers:
        raise InvalidFieldError(
            field, "invalid", f"{field}={qualifier} does not apply to type={relation_type}."
        )
    return qualifier


def require_known_people(
    session: Session, viewer: Viewer, ids_by_field: Mapping[str, Sequence[UUID]]
) -> None:
    """Raise a 422 on the first field that names a placeholder or a person outside the circle."""
    placeholder_ids = find_placeholder_ids(session, viewer.circle.id)
    for field, person_ids in ids_by_field.items():
        require_record_ids(session, viewer, Person, person_ids, field=field)
        if not placeholder_ids.isdisjoint(person_ids):
            raise InvalidFieldError(field, "not_found", f"{field} names a placeholder parent.")


def build_violation_error(violation: RelationViolation) -> ApiError:
    error_class = UnprocessableError if violation == RelationViolation.SELF_LINK else ConflictError
    return error_class(violation.value, _VIOLATION_MESSAGES[violation])
