"""The invariants of a circle's relations, checked in memory."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from rowan.domain.enums import RelationQualifier, RelationType

MAX_BIOLOGICAL_PARENTS = 2

# The first qualifier of each type is its default.
QUALIFIERS_BY_TYPE = {
    RelationType.PARENT: (
        RelationQualifier.BIOLOGICAL,
        RelationQualifier.STEP,
        RelationQualifier.ADOPTED,
    ),
    RelationType.PARTNER: (
        RelationQualifier.MARRIED,
        RelationQualifier.DIVORCED,
        RelationQualifier.UNMARRIED,
    ),
}


class RelationLink(NamedTuple):
    """The fields of a Relation that define the graph. For a parent, `from_person` is the parent."""

    from_person: UUID
    to_person: UUID
    type: RelationType
    qualifier: RelationQualifier
    twin_group: UUID | None = None


class RelationViolation(StrEnum):
    """Why a link is refused. The values are also API error codes."""

    SELF_LINK = "relation_self_link"
    DUPLICATE = "relation_duplicate"
    TOO_MANY_PARENTS = "relation_too_many_parents"
    CYCLE = "relation_cycle"


class RelationChecker:
    """Checks new links against `existing_links` and against the links added since."""

    def __init__(self, existing_links: Iterable[RelationLink] = ()) -> None:
        self._parents: defaultdict[UUID, set[UUID]] = defaultdict(set)
        self._partners: defaultdict[UUID, set[UUID]] = defaultdict(set)
        self._biological_parent_counts: Counter[UUID] = Counter()
        self._people_with_children: set[UUID] = set()
        for link in existing_links:
            self._add_link(link)

    def find_violation(self, link: RelationLink) -> RelationViolation | None:
        if link.from_person == link.to_person:
            return RelationViolation.SELF_LINK
        if link.type == RelationType.PARTNER:
            is_duplicate = link.to_person in self._partners[link.from_person]
            return RelationViolation.DUPLICATE if is_duplicate else None
        if link.from_person in self._parents[link.to_person]:
            return RelationViolation.DUPLICATE
        if self._is_ancestor(link.to_person, descendant_id=link.from_person):
            return RelationViolation.CYCLE
        if (
            link.qualifier == RelationQualifier.BIOLOGICAL
            and self._biological_parent_counts[link.to_person] >= MAX_BIOLOGICAL_PARENTS
        ):
            return RelationViolation.TOO_MANY_PARENTS
        return None

    def add_if_valid(self, link: RelationLink) -> RelationViolation | None:
        """Add `link` and return None, or leave it out and return the rule that it violates."""
        violation = self.find_violation(link)
        if violation is None:
            self._add_link(link)
        return violation

    def _add_link(self, link: RelationLink) -> None:
        if link.type == RelationType.PARTNER:
            self._partners[link.from_person].add(link.to_person)
            self._partners[link.to_person].add(link.from_person)
            return
        self._parents[link.to_person].add(link.from_person)
        self._people_with_children.add(link.from_person)
        if link.qualifier == RelationQualifier.BIOLOGICAL:
            self._biological_parent_counts[link.to_person] += 1

    def _is_ancestor(self, person_id: UUID, descendant_id: UUID) -> bool:
        # Keeps an import that lists generations from the oldest down linear in its size.
        if person_id not in self._people_with_children:
            return False
        visited_ids = {descendant_id}
        pending_ids = [descendant_id]
        while pending_ids:
            parent_ids = self._parents[pending_ids.pop()] - visited_ids
            if person_id in parent_ids:
                return True
            visited_ids |= parent_ids
            pending_ids.extend(parent_ids)
        return False
