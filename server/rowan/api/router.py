from fastapi import APIRouter

from rowan.api import (
    app_links,
    auth,
    circles,
    dates,
    deleted_records,
    health,
    holidays,
    imports,
    invites,
    join_page,
    me,
    members,
    newsletters,
    people,
    photos,
    questions,
    reference,
    relations,
    reminders,
    stories,
    telegram,
    unsubscribe,
)
from rowan.schemas.errors import ErrorResponse

_ERROR_RESPONSE = {"model": ErrorResponse, "description": "Error"}

router = APIRouter(responses={"4XX": _ERROR_RESPONSE, "5XX": _ERROR_RESPONSE})
router.include_router(health.router)
router.include_router(auth.router)
router.include_router(me.router)
router.include_router(reference.router)
router.include_router(circles.router)
router.include_router(members.router)
router.include_router(invites.router)
router.include_router(people.router)
router.include_router(relations.router)
router.include_router(dates.router)
router.include_router(holidays.router)
router.include_router(reminders.router)
router.include_router(telegram.router)
router.include_router(unsubscribe.router)
router.include_router(stories.router)
router.include_router(photos.router)
router.include_router(questions.router)
router.include_router(newsletters.router)
router.include_router(imports.router)
router.include_router(app_links.router)
router.include_router(join_page.router)
router.include_router(deleted_records.router)
