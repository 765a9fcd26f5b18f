from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.orm import Session, aliased

from rowan.authorization import Viewer, require_owner
from rowan.domain.enums import Role
from rowan.errors import ConflictError
from rowan.gateways.photo_storage import PhotoStorage
from rowan.models.circle import Circle, Membership
from rowan.models.person import Person
from rowan.models.user import User
from rowan.schemas.circles import CircleCreate, CircleRead, CircleUpdate
from rowan.services.photo_deletion import delete_circle_photos
from rowan.services.records import require_record_ids


def list_circles(session: Session, user: User, circle_id: UUID | None = None) -> list[CircleRead]:
    """List the user's circles in the order of joining; with `circle_id`, only that one."""
    member = aliased(Membership)
    member_count = select(func.count()).where(member.circle_id == Circle.id).scalar_subquery()
    statement = (
        select(
            Circle.id,
            Circle.name,
            Circle.type,
            Circle.owner_id,
            Circle.country,
            Circle.region,
            Circle.holidays_on,
            Membership.role,
            member_count.label("member_count"),
            # Taken from the join, so that it is null while the person is soft-deleted.
            Person.id.label("me_person_id"),
        )
        .join(Membership, Membership.circle_id == Circle.id)
        .outerjoin(Person, Person.id == Membership.me_person_id)
        .where(Membership.user_id == user.id)
        .order_by(Membership.joined_at, Circle.name)
    )
    if circle_id is not None:
        statement = statement.where(Circle.id == circle_id)
    return [CircleRead.model_validate(row) for row in session.execute(statement)]


def get_circle(session: Session, user: User, circle_id: UUID) -> CircleRead:
    [circle] = list_circles(session, user, circle_id)
    return circle


def create_circle(session: Session, user: User, payload: CircleCreate, now: datetime) -> Circle:
    existing_circle = session.get(Circle, payload.id) if payload.id else None
    if existing_circle is not None:
        if existing_circle.owner_id != user.id:
            raise ConflictError("id_conflict", f"id={payload.id} is already in use.")
        return existing_circle

    circle = Circle(
        id=payload.id or uuid4(),
        name=payload.name,
        type=payload.type,
        owner_id=user.id,
        country=user.country,
        created_at=now,
    )
    session.add(circle)
    session.flush()
    session.add(Membership(circle_id=circle.id, user_id=user.id, role=Role.OWNER, joined_at=now))
    return circle


def update_circle(viewer: Viewer, changes: CircleUpdate) -> None:
    require_owner(viewer)
    for field, value in changes.model_dump(exclude_none=True).items():
        setattr(viewer.circle, field, value)


def delete_circle(session: Session, photo_storage: PhotoStorage, viewer: Viewer) -> None:
    """Delete the circle for good. Foreign keys cascade to all its records."""
    require_owner(viewer)
    delete_circle_photos(session, photo_storage, viewer.circle.id)
    session.delete(viewer.circle)


def set_me_person(session: Session, viewer: Viewer, person_id: UUID | None) -> None:
    if person_id is not None:
        require_record_ids(session, viewer, Person, [person_id], field="person_id")
    viewer.membership.me_person_id = person_id
