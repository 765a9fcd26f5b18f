"""Routes with which browser tests sign in, set the clock and run jobs."""

from fastapi import APIRouter, Depends, HTTPException, Request
from pydantic import AwareDatetime, BaseModel

from dev.server.fake_clock import FakeClock
from rowan.context import AppContext
from rowan.domain.enums import Locale
from rowan.jobs.scheduler import JOBS
from rowan.schemas.users import EmailAddress, SignInResult
from rowan.services.sessions import create_session_token
from rowan.services.users import get_or_create_user, serialize_user


class SessionRequest(BaseModel):
    email: EmailAddress


class ClockUpdate(BaseModel):
    now: AwareDatetime | None


def sign_in_without_code(context: AppContext, email: str) -> SignInResult:
    now = context.clock.now()
    with context.database.begin_write() as session:
        user = get_or_create_user(session, email, Locale.EN, now)
        token = create_session_token(session, context.settings, user, now)
        return SignInResult(token=token, user=serialize_user(user, context.settings))


def _require_loopback_client(request: Request) -> None:
    """The API also listens on the local network, for phones; these routes do not."""
    if request.client is None or request.client.host != "127.0.0.1":
        raise HTTPException(status_code=404)


def create_control_router(context: AppContext, clock: FakeClock) -> APIRouter:
    router = APIRouter(
        prefix="/dev", include_in_schema=False, dependencies=[Depends(_require_loopback_client)]
    )

    @router.post("/sessions")
    def create_session(payload: SessionRequest) -> SignInResult:
        return sign_in_without_code(context, payload.email)

    @router.post("/clock", status_code=204)
    def set_clock(payload: ClockUpdate) -> None:
        clock.current_time = payload.now

    @router.post("/jobs/{job_name}", status_code=204)
    def run_job(job_name: str) -> None:
        JOBS[job_name](context)

    return router
