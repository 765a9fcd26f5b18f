from enum import StrEnum
from uuid import UUID

from pydantic import Field

from rowan.domain.enums import RelationQualifier, RelationType
from rowan.schemas.base import RecordCreate, RecordUpdate, ResponseSchema
from rowan.schemas.people import PersonCreate

MAX_LINKED_PEOPLE = 100


class RelationCreate(RecordCreate):
    from_person: UUID = Field(description="The parent, when type is parent.")
    to_person: UUID
    type: RelationType
    qualifier: RelationQualifier | None = Field(
        default=None, description="Defaults to biological for a parent and married for a partner."
    )


class RelationUpdate(RecordUpdate):
    qualifier: RelationQualifier


class RelationRead(ResponseSchema):
    id: UUID
    version: int
    from_person: UUID
    to_person: UUID
    type: RelationType
    qualifier: RelationQualifier
    twin_group: UUID | None = Field(description="Shared by the parent relations of twins.")
    has_placeholder_parent: bool = Field(
        description="from_person is an unknown parent, who is absent from the people list."
    )
    can_edit: bool


class RelativeKind(StrEnum):
    PARENT = "parent"
    PARTNER = "partner"
    CHILD = "child"
    SIBLING = "sibling"
    TWIN = "twin"


class RelativeCreate(RecordCreate):
    """Links a relative to the person in the path. `id` becomes the ID of the first relation."""

    kind: RelativeKind = Field(description="What the relative is to the person.")
    relative_id: UUID | None = Field(default=None, description="An existing person.")
    new_person: PersonCreate | None = Field(default=None, description="In place of relative_id.")
    qualifier: RelationQualifier | None = Field(
        default=None, description="Of the parent, partner or child relation."
    )
    second_parent_id: UUID | None = Field(
        default=None,
        description="For a child: their other parent. For a parent: the person's other parent.",
    )
    second_parent_qualifier: RelationQualifier | None = Field(
        default=None,
        description="For a child: of the relation to second_parent_id. "
        "For a parent: of the partner relation between the two parents.",
    )
    child_ids: list[UUID] = Field(
        default=[],
        max_length=MAX_LINKED_PEOPLE,
        description="For a parent or a partner: other people whose parent the relative is.",
    )
    shared_parent_ids: list[UUID] | None = Field(
        default=None,
        max_length=MAX_LINKED_PEOPLE,
        description="For a sibling: the person's parents that they share. Defaults to all.",
    )


class LabelledPerson(ResponseSchema):
    person_id: UUID
    label: str


class PersonKinship(ResponseSchema):
    close_relatives: list[LabelledPerson] = Field(
        description="Parents, partners, children and siblings, labelled from this person."
    )
    chain: list[LabelledPerson] = Field(
        description="The path from the viewer to this person, each labelled from the previous one."
    )
