from fastapi import APIRouter
from sqlalchemy import select

from rowan.api.dependencies import Context
from rowan.models.user import User

router = APIRouter(tags=["health"])


@router.get("/health")
def check_health(context: Context) -> dict[str, str]:
    """Answer 200 while the database is readable."""
    with context.database.begin_read() as session:
        session.execute(select(User.id).limit(1))
    return {"status": "ok"}
