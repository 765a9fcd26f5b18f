"""Reads GEDCOM 5.5, 5.5.1 and 7 text into the shared parsed form."""

from collections import Counter, defaultdict
from dataclasses import replace
from datetime import date

from rowan.domain.enums import RelationQualifier, RelationType
from rowan.domain.imports.gedcom.families import Family, read_family, resolve_partnership
from rowan.domain.imports.gedcom.individuals import Individual, read_individual
from rowan.domain.imports.gedcom.lines import (
    check_item_count,
    count_omitted_content,
    get_record_type,
    iterate_records,
)
from rowan.domain.imports.gedcom.names import is_same_family_name
from rowan.domain.imports.records import (
    ImportProblem,
    ImportSource,
    InvalidImportError,
    OmittedKind,
    ParsedImport,
    ParsedPerson,
    ParsedRelation,
    ProblemCode,
    compute_source_key,
    compute_uid_source_key,
)
from rowan.domain.imports.validation import check_person_count

# GEDCOM 7 marks an unknown person with @VOID@, and older exporters with an empty pointer.
_ABSENT_XREFS = ("@VOID@", "")
# DOS programs end a file with this character.
_END_OF_FILE_MARK = "\x1a"


def read_gedcom(text: str, today: date) -> ParsedImport:
    parsed = ParsedImport(ImportSource.GEDCOM)
    individuals, families = _read_records(text.replace(_END_OF_FILE_MARK, ""), today, parsed)
    indexes = _index_individuals(individuals, parsed.problems)
    _add_child_links(individuals, families, parsed.problems)
    _add_relations(families, indexes, parsed)
    _order_last_names(individuals, parsed.relations)
    parsed.twin_groups = _find_twin_groups(individuals, indexes)
    parsed.people = _build_people(individuals, compute_source_key(text))
    return parsed


def _read_records(
    text: str, today: date, parsed: ParsedImport
) -> tuple[list[Individual], list[Family]]:
    individuals, families = [], []
    omitted_counts: Counter[OmittedKind] = Counter()
    has_trailer = False
    for record in iterate_records(text, parsed.problems):
        record_type = get_record_type(record)
        count_omitted_content(record, omitted_counts)
        if record_type == "INDI":
            individuals.append(read_individual(record, today, parsed.problems))
            check_person_count(len(individuals))
        elif record_type == "FAM":
            families.append(read_family(record, today, parsed.problems))
            check_item_count("families", len(families))
        elif record_type == "TRLR":
            has_trailer = True
    if not has_trailer:
        raise InvalidImportError("import_file_truncated", "The GEDCOM file has no TRLR record")
    parsed.omitted_counts = {kind: count for kind, count in omitted_counts.items() if count}
    return individuals, families


def _index_individuals(
    individuals: list[Individual], problems: list[ImportProblem]
) -> dict[str, int]:
    indexes: dict[str, int] = {}
    for index, individual in enumerate(individuals):
        is_duplicate = indexes.setdefault(individual.xref, index) != index
        if is_duplicate and individual.xref.startswith("@"):
            name = individual.fields.full_name
            problems.append(ImportProblem(ProblemCode.DUPLICATE_REFERENCE, name, individual.xref))
    return indexes


def _add_child_links(
    individuals: list[Individual], families: list[Family], problems: list[ImportProblem]
) -> None:
    """Complete each family's CHIL lines from its children's FAMC lines."""
    families_by_xref = {family.xref: family for family in families}
    for individual in individuals:
        for family_xref, link in individual.child_links.items():
            if family := families_by_xref.get(family_xref):
                family.child_links[individual.xref] = link | family.child_links.get(
                    individual.xref, {}
                )
            elif family_xref not in _ABSENT_XREFS:
                name = individual.fields.full_name
                problems.append(ImportProblem(ProblemCode.UNKNOWN_REFERENCE, name, family_xref))


def _add_relations(families: list[Family], indexes: dict[str, int], parsed: ParsedImport) -> None:
    families_by_couple: dict[tuple[int, int], list[Family]] = defaultdict(list)
    for family in families:
        parsed.problems.extend(
            ImportProblem(ProblemCode.UNKNOWN_REFERENCE, value=xref)
            for xref in (*(xref for _, xref in family.parents), *family.child_links)
            if xref not in indexes and xref not in _ABSENT_XREFS
        )
        parents = [(tag, indexes[xref]) for tag, xref in family.parents if xref in indexes][:2]
        children = {
            indexes[xref]: link for xref, link in family.child_links.items() if xref in indexes
        }
        parsed.relations.extend(
            ParsedRelation(
                parent, child, RelationType.PARENT, link.get(tag, RelationQualifier.BIOLOGICAL)
            )
            for child, link in children.items()
            for tag, parent in parents
        )
        if not parents and len(children) > 1:
            parsed.sibling_groups.append(list(children))
        if len(parents) == 2 and family.are_partners:
            first, second = sorted(index for _, index in parents)
            families_by_couple[first, second].append(family)

    for couple, couple_families in families_by_couple.items():
        _add_partnership(couple, couple_families, parsed)


def _add_partnership(couple: tuple[int, int], families: list[Family], parsed: ParsedImport) -> None:
    qualifier, wedding = resolve_partnership(families)
    if wedding and wedding.day is None:
        kind = OmittedKind.PARTIAL_WEDDING_DATES
        parsed.omitted_counts[kind] = parsed.omitted_counts.get(kind, 0) + 1
        wedding = None
    parsed.relations.append(ParsedRelation(*couple, RelationType.PARTNER, qualifier, wedding))


def _order_last_names(individuals: list[Individual], relations: list[ParsedRelation]) -> None:
    """Swap «Орлова (Белова)» if her parent is Орлов or her partner is Белов."""
    parent_names, partner_names = defaultdict(list), defaultdict(list)
    for relation in relations:
        from_name = individuals[relation.from_index].fields.last_name
        if relation.type is RelationType.PARENT:
            parent_names[relation.to_index].append(from_name)
        else:
            to_name = individuals[relation.to_index].fields.last_name
            partner_names[relation.to_index].append(from_name)
            partner_names[relation.from_index].append(to_name)

    for index, individual in enumerate(individuals):
        outer_name, inner_name = individual.fields.last_name, individual.fields.birth_last_name
        if not individual.has_two_last_names or not inner_name:
            continue
        is_birth_name_first = any(is_same_family_name(outer_name, n) for n in parent_names[index])
        is_married_name_last = any(is_same_family_name(inner_name, n) for n in partner_names[index])
        if is_birth_name_first or is_married_name_last:
            individual.fields = replace(
                individual.fields, last_name=inner_name, birth_last_name=outer_name
            )


def _find_twin_groups(individuals: list[Individual], indexes: dict[str, int]) -> list[list[int]]:
    groups = {
        frozenset([index, *(indexes[xref] for xref in individual.twin_xrefs if xref in indexes)])
        for index, individual in enumerate(individuals)
        if individual.twin_xrefs
    }
    return sorted(sorted(group) for group in groups if len(group) > 1)


def _build_people(individuals: list[Individual], file_key: str) -> list[ParsedPerson]:
    people = []
    used_keys: set[str] = set()
    for index, individual in enumerate(individuals):
        source_key = _compute_individual_key(individual, file_key)
        if source_key in used_keys:
            source_key = compute_source_key(source_key, index)
        used_keys.add(source_key)
        people.append(ParsedPerson(source_key, individual.fields))
    return people


def _compute_individual_key(individual: Individual, file_key: str) -> str:
    if individual.uid:
        return compute_uid_source_key(individual.uid)
    # Unrelated files reuse xrefs, so the name and birth are part of the key. The key then
    # survives in a later version of the file, unless the name is too partial to rely on.
    fields = individual.fields
    is_distinctive = fields.first_name and (fields.last_name or fields.birth)
    scope = "" if is_distinctive else file_key
    return compute_source_key(scope, individual.xref, fields.full_name, fields.birth)
