from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from dev.server.demo.demo_family import DemoFamily
from rowan.authorization import Viewer
from rowan.domain.enums import CircleType, RelationQualifier, RelationType
from rowan.models.circle import Circle, Membership
from rowan.models.relation import Relation
from rowan.models.user import User
from rowan.schemas.people import PersonCreate
from rowan.services.people import create_person
from rowan.services.records import build_record_values
from rowan.services.users import get_or_create_user

CIRCLE_AGE = timedelta(days=200)


def create_circle(session: Session, family: DemoFamily, now: datetime) -> dict[str, Viewer]:
    """Create the circle and its members. Return each member's Viewer by person key."""
    created_at = now - CIRCLE_AGE
    users = _create_users(session, family, created_at)
    circle = Circle(
        id=family.get_id(),
        name=family.circle_name,
        type=CircleType.FAMILY,
        owner_id=users[0].id,
        country=family.country,
        holidays_on=True,
        created_at=created_at,
    )
    session.add(circle)
    session.flush()

    viewers = {}
    for index, (member, user) in enumerate(zip(family.members, users, strict=True)):
        membership = Membership(
            circle_id=circle.id,
            user_id=user.id,
            role=member.role,
            joined_at=created_at + timedelta(days=index),
        )
        session.add(membership)
        viewers[member.person] = Viewer(user=user, circle=circle, membership=membership, now=now)
    return viewers


def create_people(session: Session, family: DemoFamily, viewers: dict[str, Viewer]) -> None:
    """Each member creates their own person, and the owner creates the others."""
    owner = viewers[family.members[0].person]
    for key, person in family.people.items():
        payload = PersonCreate(
            **person.model_dump(exclude={"birth", "death"}),
            id=family.get_id(key),
            birth=person.birth.to_date_value(owner.today),
            death=person.death.to_date_value(owner.today) if person.death else None,
            is_me=key in viewers,
        )
        create_person(session, viewers.get(key, owner), payload)


def create_relations(session: Session, family: DemoFamily, owner: Viewer) -> None:
    twin_groups: dict[str, UUID] = {
        key: family.get_id("twins", *twins) for twins in family.twins for key in twins
    }

    def add_relation(
        from_key: str, to_key: str, relation_type: RelationType, qualifier: RelationQualifier
    ) -> None:
        session.add(
            Relation(
                **build_record_values(owner, family.get_id(from_key, to_key)),
                from_person=family.get_id(from_key),
                to_person=family.get_id(to_key),
                type=relation_type,
                qualifier=qualifier,
                twin_group=twin_groups.get(to_key)
                if relation_type is RelationType.PARENT
                else None,
            )
        )

    for couple in family.couples:
        add_relation(*couple.people, RelationType.PARTNER, couple.qualifier)
        for parent in couple.people:
            for child in couple.children:
                add_relation(parent, child, RelationType.PARENT, RelationQualifier.BIOLOGICAL)
    for link in family.parent_links:
        add_relation(link.parent, link.child, RelationType.PARENT, link.qualifier)
    session.flush()


def _create_users(session: Session, family: DemoFamily, created_at: datetime) -> list[User]:
    users = []
    for member in family.members:
        person = family.people[member.person]
        user = get_or_create_user(session, member.email, family.locale, created_at)
        user.display_name = f"{person.first_name} {person.last_name}"
        user.country = family.country
        user.time_zone = family.time_zone
        users.append(user)
    return users
