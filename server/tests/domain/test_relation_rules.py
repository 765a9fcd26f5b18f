from uuid import UUID

from rowan.domain.enums import RelationQualifier, RelationType
from rowan.domain.relation_rules import RelationChecker, RelationLink, RelationViolation


def link_parent(parent, child, qualifier=RelationQualifier.BIOLOGICAL):
    return RelationLink(UUID(int=parent), UUID(int=child), RelationType.PARENT, qualifier)


def link_partners(first, second, qualifier=RelationQualifier.MARRIED):
    return RelationLink(UUID(int=first), UUID(int=second), RelationType.PARTNER, qualifier)


def test_self_link_is_refused():
    assert RelationChecker().find_violation(link_partners(1, 1)) == RelationViolation.SELF_LINK


def test_parent_link_with_another_qualifier_is_a_duplicate():
    checker = RelationChecker([link_parent(1, 2)])

    violation = checker.find_violation(link_parent(1, 2, RelationQualifier.STEP))

    assert violation == RelationViolation.DUPLICATE


def test_reversed_partner_link_is_a_duplicate():
    checker = RelationChecker([link_partners(1, 2)])

    assert checker.find_violation(link_partners(2, 1)) == RelationViolation.DUPLICATE


def test_third_biological_parent_is_refused():
    checker = RelationChecker([link_parent(1, 9), link_parent(2, 9)])

    assert checker.find_violation(link_parent(3, 9)) == RelationViolation.TOO_MANY_PARENTS


def test_adoptive_parent_is_allowed_beside_two_biological_parents():
    checker = RelationChecker([link_parent(1, 9), link_parent(2, 9)])

    assert checker.find_violation(link_parent(3, 9, RelationQualifier.ADOPTED)) is None


def test_cycle_longer_than_the_recursion_limit_is_refused():
    checker = RelationChecker(link_parent(index, index + 1) for index in range(5000))

    assert checker.find_violation(link_parent(5000, 0)) == RelationViolation.CYCLE


def test_shared_ancestor_is_not_a_cycle():
    checker = RelationChecker(
        [link_parent(1, 2), link_parent(1, 3), link_parent(2, 4), link_parent(4, 5)]
    )

    assert checker.find_violation(link_parent(3, 4)) is None


def test_added_link_constrains_later_links():
    checker = RelationChecker()

    violations = [checker.add_if_valid(link) for link in (link_parent(1, 2), link_parent(2, 1))]

    assert violations == [None, RelationViolation.CYCLE]


def test_refused_link_is_not_added():
    checker = RelationChecker([link_parent(1, 9), link_parent(2, 9)])
    checker.add_if_valid(link_parent(3, 9))

    assert checker.find_violation(link_parent(3, 9, RelationQualifier.STEP)) is None
