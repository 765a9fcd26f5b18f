from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from rowan.domain.enums import StoryVisibility
from rowan.errors import ConflictError
from rowan.gateways.photo_storage import PhotoStorage
from rowan.models.circle import Circle
from rowan.models.story import Story
from rowan.models.user import SignInCode, User
from rowan.services.photo_deletion import delete_private_photos


def delete_account(session: Session, photo_storage: PhotoStorage, user: User) -> None:
    """Delete the user and their private stories.

    Foreign keys delete their sessions and memberships, and clear created_by in the records that
    stay with their circles.
    """
    if session.scalar(select(exists().where(Circle.owner_id == user.id))):
        raise ConflictError("owns_circles", "Transfer or delete every owned circle first.")
    delete_private_photos(session, photo_storage, user.id)
    session.execute(
        delete(Story)
        .where(Story.created_by == user.id, Story.visibility == StoryVisibility.PRIVATE)
        .execution_options(include_deleted=True)
    )
    session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    session.delete(user)
