from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from rowan.authorization import Viewer, require_owner
from rowan.domain.enums import Role
from rowan.errors import ConflictError, InvalidFieldError, NotFoundError
from rowan.models.circle import Membership
from rowan.models.story import Story, StoryViewer
from rowan.models.user import User
from rowan.schemas.members import MemberRead


def list_members(session: Session, circle_id: UUID) -> list[MemberRead]:
    """List the owner first, then the others in the order of joining."""
    rows = session.execute(
        select(
            Membership.user_id,
            Membership.role,
            Membership.me_person_id,
            Membership.joined_at,
            User.display_name,
        )
        .join(User, User.id == Membership.user_id)
        .where(Membership.circle_id == circle_id)
        .order_by(Membership.role != Role.OWNER, Membership.joined_at, User.display_name)
    )
    return [MemberRead.model_validate(row) for row in rows]


def set_member_role(session: Session, viewer: Viewer, user_id: UUID, role: Role) -> MemberRead:
    require_owner(viewer)
    _get_non_owner_membership(session, viewer, user_id).role = role
    members = list_members(session, viewer.circle.id)
    return next(member for member in members if member.user_id == user_id)


def remove_member(session: Session, viewer: Viewer, user_id: UUID) -> None:
    """The owner removes any other member; everyone else can remove only themselves."""
    if user_id != viewer.user.id:
        require_owner(viewer)
    session.delete(_get_non_owner_membership(session, viewer, user_id))
    # Otherwise joining again would silently restore access to private stories.
    circle_story_ids = select(Story.id).where(Story.circle_id == viewer.circle.id)
    session.execute(
        delete(StoryViewer)
        .where(StoryViewer.user_id == user_id, StoryViewer.story_id.in_(circle_story_ids))
        .execution_options(include_deleted=True, include_private=True)
    )


def transfer_ownership(session: Session, viewer: Viewer, user_id: UUID) -> None:
    """The previous owner becomes an editor."""
    require_owner(viewer)
    new_owner = session.get(Membership, (viewer.circle.id, user_id))
    if new_owner is None:
        raise InvalidFieldError("user_id", "not_found", f"user_id={user_id} is not a member.")
    viewer.membership.role = Role.EDITOR
    new_owner.role = Role.OWNER
    viewer.circle.owner_id = user_id


def _get_non_owner_membership(session: Session, viewer: Viewer, user_id: UUID) -> Membership:
    membership = session.get(Membership, (viewer.circle.id, user_id))
    if membership is None:
        raise NotFoundError("Membership")
    if membership.role == Role.OWNER:
        raise ConflictError("owner_must_transfer", "The owner must transfer ownership first.")
    return membership
