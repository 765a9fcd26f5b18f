"""Turns "add mum, partner, child or sibling" into parent and partner links."""

from collections.abc import Iterable, Sequence, Set
from uuid import UUID

from rowan.domain.enums import RelationQualifier, RelationType
from rowan.domain.relation_rules import RelationLink


def link_parent(
    parent_id: UUID, child_id: UUID, qualifier: RelationQualifier = RelationQualifier.BIOLOGICAL
) -> RelationLink:
    return RelationLink(parent_id, child_id, RelationType.PARENT, qualifier)


def list_parent_links(links: Iterable[RelationLink], child_id: UUID) -> list[RelationLink]:
    return [
        link for link in links if link.type == RelationType.PARENT and link.to_person == child_id
    ]


def list_child_ids(links: Iterable[RelationLink], parent_id: UUID) -> set[UUID]:
    return {
        link.to_person
        for link in links
        if link.type == RelationType.PARENT and link.from_person == parent_id
    }


def find_twin_group(links: Iterable[RelationLink], person_id: UUID) -> UUID | None:
    twin_groups = (link.twin_group for link in list_parent_links(links, person_id))
    return next(filter(None, twin_groups), None)


def inherit_twin_groups(
    new_links: Iterable[RelationLink], existing_links: Sequence[RelationLink]
) -> list[RelationLink]:
    """Copy a twin's group to their new parent links, so that it outlives any one relation."""
    return [
        link._replace(twin_group=find_twin_group(existing_links, link.to_person))
        if link.type == RelationType.PARENT
        else link
        for link in new_links
    ]


def drop_existing_links(
    candidates: Iterable[RelationLink], existing_links: Iterable[RelationLink]
) -> list[RelationLink]:
    """Drop each candidate whose two people already have a relation of its type."""
    existing_keys = {_get_pair_key(link) for link in existing_links}
    return [link for link in candidates if _get_pair_key(link) not in existing_keys]


def plan_sibling_links(
    existing_links: Sequence[RelationLink],
    placeholder_ids: Set[UUID],
    person_id: UUID,
    sibling_id: UUID,
    shared_parent_ids: Sequence[UUID] | None,
) -> list[RelationLink]:
    """Give one sibling the other's parents, preferring known ones. Empty if neither has any."""
    person_links = _list_shareable_links(existing_links, person_id)
    if shared_parent_ids is not None:
        person_links = [link for link in person_links if link.from_person in shared_parent_ids]
    plans = [
        [link_parent(link.from_person, sibling_id, link.qualifier) for link in person_links],
        [
            link_parent(link.from_person, person_id, link.qualifier)
            for link in _list_shareable_links(existing_links, sibling_id)
        ],
    ]
    known_parent_plans = [
        plan for plan in plans if any(link.from_person not in placeholder_ids for link in plan)
    ]
    return next(filter(None, [*known_parent_plans, *plans]), [])


def find_replaced_placeholders(
    existing_links: Sequence[RelationLink],
    placeholder_ids: Set[UUID],
    new_links: Sequence[RelationLink],
) -> dict[UUID, UUID]:
    """Map each placeholder to a parent whom `new_links` make the parent of all its children."""
    parent_links = [link for link in new_links if _is_shareable(link)]
    replacements = {}
    for link in parent_links:
        child_ids = list_child_ids([*existing_links, *parent_links], link.from_person)
        for other_link in list_parent_links(existing_links, link.to_person):
            other_parent_id = other_link.from_person
            if other_parent_id == link.from_person or other_parent_id not in placeholder_ids:
                continue
            if list_child_ids(existing_links, other_parent_id) <= child_ids:
                replacements[other_parent_id] = link.from_person
    return replacements


def _list_shareable_links(links: Iterable[RelationLink], child_id: UUID) -> list[RelationLink]:
    return [link for link in list_parent_links(links, child_id) if _is_shareable(link)]


def _is_shareable(link: RelationLink) -> bool:
    """Return whether two children of this link's parent are siblings, not step-siblings."""
    return link.type == RelationType.PARENT and link.qualifier != RelationQualifier.STEP


def _get_pair_key(link: RelationLink) -> tuple[UUID, UUID, RelationType]:
    if link.type == RelationType.PARTNER and link.to_person < link.from_person:
        return link.to_person, link.from_person, link.type
    return link.from_person, link.to_person, link.type
