"""Groups pairwise relations into the families that GEDCOM requires."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, field

from rowan.domain.enums import Gender, RelationQualifier, RelationType
from rowan.domain.imports.records import ParsedRelation

# The qualifier of a child's link to each parent, keyed by the parent's index.
ParentLinks = dict[int, RelationQualifier]

_GENDER_ORDER = {Gender.MALE: 0, None: 1, Gender.FEMALE: 2}


@dataclass(slots=True)
class ExportFamily:
    # The indexes of HUSB and WIFE.
    parents: tuple[int | None, int | None] = (None, None)
    partnership: ParsedRelation | None = None
    children: dict[int, ParentLinks] = field(default_factory=dict)


def group_into_families(
    genders: list[Gender | None], relations: list[ParsedRelation], sibling_groups: list[list[int]]
) -> list[ExportFamily]:
    families: dict[frozenset[int], ExportFamily] = {}
    links_by_child: dict[int, ParentLinks] = defaultdict(dict)
    for relation in relations:
        if relation.type is RelationType.PARENT:
            links_by_child[relation.to_index][relation.from_index] = relation.qualifier
        else:
            couple = frozenset((relation.from_index, relation.to_index))
            families[couple] = ExportFamily(_assign_roles(couple, genders), relation)

    couples = set(families)
    for child, links in links_by_child.items():
        for parents in _pair_parents(links, couples):
            family = families.setdefault(parents, ExportFamily(_assign_roles(parents, genders)))
            family.children[child] = {parent: links[parent] for parent in parents}

    parentless_families = [
        ExportFamily(children={child: {} for child in group}) for group in sibling_groups
    ]
    return [*families.values(), *parentless_families]


def _pair_parents(links: ParentLinks, couples: set[frozenset[int]]) -> Iterator[frozenset[int]]:
    """Pair parents of the same kind first, then partners. The others stay single."""
    remaining = sorted(links, key=lambda parent: links[parent] != RelationQualifier.BIOLOGICAL)
    while remaining:
        parent = remaining.pop(0)
        same_kind = [other for other in remaining if links[other] == links[parent]]
        partners = [other for other in remaining if frozenset((parent, other)) in couples]
        candidates = [other for other in same_kind if other in partners] or same_kind or partners
        if candidates:
            remaining.remove(candidates[0])
        yield frozenset((parent, *candidates[:1]))


def _assign_roles(
    parents: frozenset[int], genders: list[Gender | None]
) -> tuple[int | None, int | None]:
    first, *others = sorted(parents, key=lambda parent: (_GENDER_ORDER[genders[parent]], parent))
    if others:
        return first, others[0]
    return (None, first) if genders[first] is Gender.FEMALE else (first, None)
