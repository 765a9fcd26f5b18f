"""Adds a relative with every link that implies. Any refusal rolls the whole request back."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from rowan.authorization import Viewer, require_edit_permission
from rowan.domain.enums import RelationQualifier, RelationType
from rowan.domain.relation_rules import RelationLink, RelationViolation
from rowan.domain.relative_links import (
    drop_existing_links,
    find_replaced_placeholders,
    find_twin_group,
    inherit_twin_groups,
    link_parent,
    list_parent_links,
    plan_sibling_links,
)
from rowan.errors import InvalidFieldError, NotFoundError
from rowan.models.person import Person
from rowan.models.relation import Relation
from rowan.schemas.relations import RelativeCreate, RelativeKind
from rowan.services.kinship import load_relation_links
from rowan.services.people import create_person
from rowan.services.placeholders import (
    create_placeholder,
    find_placeholder_ids,
    replace_placeholder,
)
from rowan.services.records import find_replayed_record, get_record
from rowan.services.relations import (
    build_violation_error,
    insert_links,
    require_known_people,
    resolve_qualifier,
)


@dataclass(frozen=True)
class _Request:
    session: Session
    viewer: Viewer
    payload: RelativeCreate
    person_id: UUID
    relative_id: UUID
    existing_links: list[RelationLink]
    placeholder_ids: set[UUID]


def add_relative(
    session: Session, viewer: Viewer, person_id: UUID, payload: RelativeCreate
) -> UUID:
    """Link the relative to `person_id`, creating them if they are new, and return their ID."""
    if get_record(session, viewer, Person, person_id).is_placeholder:
        raise NotFoundError("Person")
    relative_id = _resolve_relative_id(session, viewer, payload)
    if find_replayed_record(session, viewer, Relation, payload.id) is not None:
        return relative_id
    if relative_id == person_id:
        raise build_violation_error(RelationViolation.SELF_LINK)

    existing_links = load_relation_links(session, viewer.circle.id)
    placeholder_ids = find_placeholder_ids(session, viewer.circle.id)
    request = _Request(
        session, viewer, payload, person_id, relative_id, existing_links, placeholder_ids
    )
    _save_links(request, _PLANNERS[payload.kind](request))
    if payload.kind == RelativeKind.TWIN:
        _join_twins(request)
    return relative_id


def remove_from_twin_group(session: Session, viewer: Viewer, person_id: UUID) -> None:
    person = get_record(session, viewer, Person, person_id)
    for relation in session.scalars(
        select(Relation).where(Relation.to_person == person.id, Relation.twin_group.is_not(None))
    ):
        require_edit_permission(viewer, relation)
        relation.twin_group = None
        relation.mark_updated(viewer.now)


def _resolve_relative_id(session: Session, viewer: Viewer, payload: RelativeCreate) -> UUID:
    second_parent_ids = [payload.second_parent_id] if payload.second_parent_id else []
    require_known_people(
        session, viewer, {"second_parent_id": second_parent_ids, "child_ids": payload.child_ids}
    )
    if payload.new_person is not None and payload.relative_id is None:
        return create_person(session, viewer, payload.new_person).id
    if payload.relative_id is not None and payload.new_person is None:
        require_known_people(session, viewer, {"relative_id": [payload.relative_id]})
        return payload.relative_id
    raise InvalidFieldError(
        "relative_id", "invalid", "Exactly one of relative_id and new_person is required."
    )


def _plan_parent(request: _Request) -> list[RelationLink]:
    payload, parent_id = request.payload, request.relative_id
    qualifier = resolve_qualifier(RelationType.PARENT, payload.qualifier)
    other_links = [link_parent(parent_id, child_id, qualifier) for child_id in payload.child_ids]
    if payload.second_parent_id is not None:
        partner_qualifier = resolve_qualifier(
            RelationType.PARTNER, payload.second_parent_qualifier, "second_parent_qualifier"
        )
        other_links.append(
            RelationLink(
                payload.second_parent_id, parent_id, RelationType.PARTNER, partner_qualifier
            )
        )
    return [
        link_parent(parent_id, request.person_id, qualifier),
        *drop_existing_links(other_links, request.existing_links),
    ]


def _plan_partner(request: _Request) -> list[RelationLink]:
    payload, partner_id = request.payload, request.relative_id
    qualifier = resolve_qualifier(RelationType.PARTNER, payload.qualifier)
    # A couple's adopted child is adopted by both; the person's stepchild is the partner's own.
    adopted_child_ids = {
        link.to_person
        for link in request.existing_links
        if link.from_person == request.person_id and link.qualifier == RelationQualifier.ADOPTED
    }
    child_links = [
        link_parent(partner_id, child_id, RelationQualifier.ADOPTED)
        if child_id in adopted_child_ids
        else link_parent(partner_id, child_id)
        for child_id in payload.child_ids
    ]
    return [
        RelationLink(request.person_id, partner_id, RelationType.PARTNER, qualifier),
        *drop_existing_links(child_links, request.existing_links),
    ]


def _plan_child(request: _Request) -> list[RelationLink]:
    payload, child_id = request.payload, request.relative_id
    qualifier = resolve_qualifier(RelationType.PARENT, payload.qualifier)
    links = [link_parent(request.person_id, child_id, qualifier)]
    if payload.second_parent_id is not None:
        second_qualifier = resolve_qualifier(
            RelationType.PARENT, payload.second_parent_qualifier, "second_parent_qualifier"
        )
        second_link = link_parent(payload.second_parent_id, child_id, second_qualifier)
        links += drop_existing_links([second_link], request.existing_links)
    return links


def _plan_sibling(request: _Request) -> list[RelationLink]:
    person_id, sibling_id = request.person_id, request.relative_id
    shared_parent_ids = request.payload.shared_parent_ids
    parent_ids = {link.from_person for link in list_parent_links(request.existing_links, person_id)}
    if not parent_ids.issuperset(shared_parent_ids or []):
        raise InvalidFieldError(
            "shared_parent_ids", "invalid", f"shared_parent_ids must be parents of {person_id}."
        )

    links = plan_sibling_links(
        request.existing_links, request.placeholder_ids, person_id, sibling_id, shared_parent_ids
    )
    if not links:
        placeholder_id = create_placeholder(request.session, request.viewer)
        return [link_parent(placeholder_id, child_id) for child_id in (person_id, sibling_id)]

    new_links = drop_existing_links(links, request.existing_links)
    # Existing siblings can still be marked as twins.
    if not new_links and request.payload.kind == RelativeKind.SIBLING:
        raise build_violation_error(RelationViolation.DUPLICATE)
    return new_links


_PLANNERS: dict[RelativeKind, Callable[[_Request], list[RelationLink]]] = {
    RelativeKind.PARENT: _plan_parent,
    RelativeKind.PARTNER: _plan_partner,
    RelativeKind.CHILD: _plan_child,
    RelativeKind.SIBLING: _plan_sibling,
    RelativeKind.TWIN: _plan_sibling,
}


def _save_links(request: _Request, links: list[RelationLink]) -> None:
    replacements = find_replaced_placeholders(
        request.existing_links, request.placeholder_ids, links
    )
    for placeholder_id, parent_id in replacements.items():
        replace_placeholder(request.session, placeholder_id, parent_id)
    links = inherit_twin_groups(links, request.existing_links)
    insert_links(request.session, request.viewer, links, request.payload.id)


def _join_twins(request: _Request) -> None:
    twin_ids = (request.person_id, request.relative_id)
    twin_groups = [find_twin_group(request.existing_links, twin_id) for twin_id in twin_ids]
    old_groups = [group for group in twin_groups if group is not None]
    twin_group = old_groups[0] if old_groups else uuid4()
    for relation in request.session.scalars(
        select(Relation).where(
            Relation.circle_id == request.viewer.circle.id,
            Relation.type == RelationType.PARENT,
            Relation.to_person.in_(twin_ids) | Relation.twin_group.in_(old_groups),
        )
    ):
        relation.twin_group = twin_group
        relation.mark_updated(request.viewer.now)
