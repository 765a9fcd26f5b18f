import csv
from itertools import product
from pathlib import Path
from uuid import NAMESPACE_OID, uuid5

import pytest

from rowan.domain.enums import Gender, Locale, RelationQualifier, RelationType
from rowan.domain.kinship import FamilyGraph, compute_chain, compute_labels
from rowan.domain.relation_rules import QUALIFIERS_BY_TYPE, RelationLink

GENDERS = {"m": Gender.MALE, "f": Gender.FEMALE, "u": None}

# The cases are model-labelled. `path` holds one `direction:gender[:qualifier]` per person.
with (Path(__file__).parent / "data" / "kinship_cases.tsv").open(encoding="utf-8") as cases_file:
    CASES = list(csv.DictReader(cases_file, delimiter="\t"))


def get_id(name):
    return uuid5(NAMESPACE_OID, name)


def link_parent(parent, child, qualifier="biological", twin_group=None):
    qualifier = RelationQualifier(qualifier)
    return RelationLink(get_id(parent), get_id(child), RelationType.PARENT, qualifier, twin_group)


def link_partners(first, second, qualifier="married"):
    qualifier = RelationQualifier(qualifier)
    return RelationLink(get_id(first), get_id(second), RelationType.PARTNER, qualifier)


def build_graph(links, placeholders=(), **genders):
    gender_by_id = {get_id(name): GENDERS[code] for name, code in genders.items()}
    return FamilyGraph(links, gender_by_id, {get_id(name) for name in placeholders})


def get_labels(graph, name):
    return tuple(compute_labels(graph, get_id("me"), locale)[get_id(name)] for locale in Locale)


def label_path(viewer_gender, path):
    genders = {"me": viewer_gender}
    links = []
    previous = "me"
    for index, step in enumerate(path.split()):
        direction, gender, *qualifier = step.split(":")
        name = f"person{index}"
        genders[name] = gender
        if direction == "partner":
            links.append(link_partners(previous, name, *qualifier))
        elif direction == "parent":
            links.append(link_parent(name, previous, *qualifier))
        else:
            links.append(link_parent(previous, name, *qualifier))
        previous = name
    return get_labels(build_graph(links, **genders), previous)


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["path"])
def test_path_has_expected_labels(case):
    labels = label_path(case["viewer_gender"], case["path"])

    assert labels == (case["expected_label_en"], case["expected_label_ru"])


def test_every_path_of_up_to_four_steps_has_a_specific_label():
    directions = {"parent": "parent", "child": "parent", "partner": "partner"}
    steps = [
        f"{direction}:f:{qualifier}"
        for direction, relation_type in directions.items()
        for qualifier in QUALIFIERS_BY_TYPE[relation_type]
    ]
    paths = [" ".join(path) for length in range(1, 5) for path in product(steps, repeat=length)]

    labels = {label for path in paths for label in label_path("m", path)}

    assert labels.isdisjoint({"relative", "родственница"})


def test_russian_possessors_are_nested_in_the_genitive():
    labels = label_path("m", "partner:f parent:f child:m partner:f")

    assert labels == ("wife's brother's wife", "жена брата жены")


@pytest.mark.parametrize(
    ("shared_gender", "expected_labels"),
    [("m", ("half-brother", "брат по отцу")), ("f", ("half-brother", "брат по матери"))],
)
def test_siblings_with_different_second_parents_are_half_siblings(shared_gender, expected_labels):
    links = [
        link_parent("shared", "me"),
        link_parent("shared", "tom"),
        link_parent("first", "me"),
        link_parent("second", "tom"),
    ]

    assert get_labels(build_graph(links, shared=shared_gender, tom="m"), "tom") == expected_labels


def test_sibling_with_unknown_second_parent_is_a_full_sibling():
    links = [link_parent("mum", "me"), link_parent("dad", "me"), link_parent("mum", "tom")]

    assert get_labels(build_graph(links, tom="m"), "tom") == ("brother", "брат")


def test_placeholder_is_not_a_known_second_parent():
    links = [
        link_parent("mum", "me"),
        link_parent("dad", "me"),
        link_parent("mum", "tom"),
        link_parent("unknown", "tom"),
    ]

    assert get_labels(build_graph(links, ["unknown"], tom="m"), "tom") == ("brother", "брат")


def test_children_in_one_twin_group_are_twins():
    twin_group = get_id("twins")
    links = [
        link_parent("mum", "me", twin_group=twin_group),
        link_parent("mum", "eve", twin_group=twin_group),
        link_parent("mum", "ada"),
    ]
    graph = build_graph(links, eve="f", ada="f")

    assert get_labels(graph, "eve") == ("twin sister", "сестра-близнец")
    assert get_labels(graph, "ada") == ("sister", "сестра")


@pytest.mark.parametrize("order", [1, -1])
def test_blood_path_wins_over_an_equally_short_path_through_marriage(order):
    links = [
        link_parent("mum", "me"),
        link_parent("mum", "eve"),
        link_partners("me", "husband"),
        link_partners("husband", "eve", "divorced"),
    ]

    assert get_labels(build_graph(links[::order], eve="f"), "eve") == ("sister", "сестра")


def test_label_does_not_depend_on_the_order_of_relations():
    links = [
        link_parent("me", "son"),
        link_parent("me", "daughter"),
        link_partners("son", "sam", "divorced"),
        link_partners("daughter", "sam", "divorced"),
    ]
    genders = {"son": "m", "daughter": "f", "sam": "m"}

    labels = get_labels(build_graph(links, **genders), "sam")

    assert get_labels(build_graph(links[::-1], **genders), "sam") == labels


def test_viewer_and_unconnected_people_have_no_label():
    graph = build_graph([link_parent("mum", "me"), link_partners("ann", "bob")], mum="f")

    assert compute_labels(graph, get_id("me"), Locale.EN) == {get_id("mum"): "mum"}


def test_chain_lists_each_person_past_the_label_limit():
    names = ["me", "a", "b", "c", "d", "e"]
    links = [link_parent(names[index + 1], names[index]) for index in range(5)]

    chain = compute_chain(build_graph(links, a="f", e="m"), get_id("me"), get_id("e"), Locale.EN)

    assert [link.label for link in chain] == ["mum", "parent", "parent", "parent", "dad"]


def test_chain_skips_a_placeholder_parent():
    links = [link_parent("unknown", "me"), link_parent("unknown", "tom"), link_parent("tom", "mia")]
    graph = build_graph(links, ["unknown"], tom="m", mia="f")

    chain = compute_chain(graph, get_id("me"), get_id("mia"), Locale.EN)

    assert chain == [(get_id("tom"), "brother"), (get_id("mia"), "daughter")]
