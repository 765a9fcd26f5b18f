from typing import Any
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from rowan.authorization import Viewer, can_edit_record, require_edit_permission
from rowan.database import fetch_dictionaries
from rowan.domain.date_value import DateValue
from rowan.domain.lifespan import is_person_deceased
from rowan.domain.limits import MAX_PEOPLE_PER_CIRCLE
from rowan.errors import InvalidFieldError, NotFoundError, UnprocessableError
from rowan.models.person import Person
from rowan.schemas.people import PersonCreate, PersonRead, PersonUpdate
from rowan.services.birthdays import sync_person_events
from rowan.services.kinship import get_kinship_labels, has_relation
from rowan.services.records import (
    build_record_values,
    find_replayed_record,
    get_record,
    require_current_version,
)

# Selecting columns is about twice as fast as loading Person instances.
_READ_COLUMNS = (
    Person.id,
    Person.version,
    Person.created_by,
    Person.first_name,
    Person.middle_name,
    Person.last_name,
    Person.birth_last_name,
    Person.gender,
    Person.birth,
    Person.death,
    Person.is_deceased,
    Person.remembrance_on,
    Person.phone,
    Person.photo_id,
)


def list_people(
    session: Session, viewer: Viewer, person_id: UUID | None = None
) -> list[PersonRead]:
    """List the circle's people, without placeholders; with `person_id`, only that one."""
    statement = select(*_READ_COLUMNS).where(
        Person.circle_id == viewer.circle.id, Person.is_placeholder.is_(False)
    )
    if person_id is not None:
        statement = statement.where(Person.id == person_id)

    rows = fetch_dictionaries(session, statement)
    # A new person has no relation, so creating one does not load the family graph.
    can_have_label = person_id is None or has_relation(session, person_id)
    person_ids = {row["id"] for row in rows}
    labels = get_kinship_labels(session, viewer, person_ids) if can_have_label else {}
    me_person_id = viewer.membership.me_person_id
    today = viewer.today
    for row in rows:
        row["is_deceased"] = is_person_deceased(
            row["is_deceased"], row["birth"], row["death"], today
        )
        row["kinship_label"] = labels.get(row["id"])
        row["is_me"] = row["id"] == me_person_id
        row["can_edit"] = can_edit_record(viewer, row["created_by"])
    return [PersonRead.model_validate(row) for row in rows]


def get_person(session: Session, viewer: Viewer, person_id: UUID) -> PersonRead:
    people = list_people(session, viewer, person_id)
    if not people:
        raise NotFoundError("Person")
    return people[0]


def create_person(session: Session, viewer: Viewer, payload: PersonCreate) -> Person:
    replayed_person = find_replayed_record(session, viewer, Person, payload.id)
    if replayed_person is not None:
        return replayed_person

    require_people_capacity(session, viewer, added_count=1)
    person = Person(**build_record_values(viewer, payload.id))
    session.add(person)
    _apply_values(session, viewer, person, dict(payload))
    return person


def update_person(
    session: Session, viewer: Viewer, person_id: UUID, changes: PersonUpdate
) -> Person:
    person = get_record(session, viewer, Person, person_id)
    require_edit_permission(viewer, person)
    require_current_version(person, changes.version)

    values = {field: getattr(changes, field) for field in changes.model_fields_set}
    if "first_name" in values:
        if changes.first_name is None:
            raise InvalidFieldError("first_name", "required", "first_name cannot be null.")
        person.is_placeholder = False
    person.mark_updated(viewer.now)
    _apply_values(session, viewer, person, values)
    return person


def require_people_capacity(session: Session, viewer: Viewer, *, added_count: int) -> None:
    people_count = session.execute(
        select(func.count(Person.id)).where(Person.circle_id == viewer.circle.id)
    ).scalar_one()
    if people_count + added_count > MAX_PEOPLE_PER_CIRCLE:
        raise UnprocessableError(
            "too_many_people", f"A circle holds at most {MAX_PEOPLE_PER_CIRCLE} people."
        )


def _apply_values(session: Session, viewer: Viewer, person: Person, values: dict[str, Any]) -> None:
    for field in values.keys() - {"id", "version", "is_me"}:
        setattr(person, field, values[field])
    if "birth" in values or "death" in values:
        _validate_life_dates(viewer, person)
    session.flush()
    sync_person_events(session, person, viewer.now)

    if values.get("is_me"):
        viewer.membership.me_person_id = person.id
    elif "is_me" in values and viewer.membership.me_person_id == person.id:
        viewer.membership.me_person_id = None


def _validate_life_dates(viewer: Viewer, person: Person) -> None:
    today = DateValue.from_date(viewer.today)
    for field, value in (("birth", person.birth), ("death", person.death)):
        if value is not None and today.is_before(value):
            raise InvalidFieldError(field, "date_in_future", f"{field} is after {viewer.today}.")
    if person.birth and person.death and person.death.is_before(person.birth):
        raise InvalidFieldError("death", "death_before_birth", "death is before birth.")
