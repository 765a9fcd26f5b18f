"""Route parameters for the transaction, the user and the circle.

`DbSession`, `CurrentUser` and `CurrentViewer` share the request's one transaction: a read for GET,
otherwise a write that commits before the response is sent.

A route that does slow work (an upload, a network call) or a POST that only reads must not hold the
write lock. It takes `DetachedUser` or `DetachedViewer`, and its service opens short transactions.
"""

from collections.abc import AsyncIterator, Iterator
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session

from rowan.authorization import Viewer, require_membership
from rowan.context import AppContext
from rowan.errors import UnauthorizedError
from rowan.models.user import User
from rowan.services.sessions import TokenClaims, get_session_user


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_now(context: Context) -> datetime:
    return context.clock.now()


Now = Annotated[datetime, Depends(get_now)]


async def get_token_claims(
    context: Context,
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> TokenClaims:
    if credentials is None:
        raise UnauthorizedError
    return TokenClaims(context.settings, credentials.credentials)


Claims = Annotated[TokenClaims, Depends(get_token_claims)]


async def queue_request(request: Request) -> AsyncIterator[bool]:
    """Wait in the write queue or the read queue, and yield whether the request writes.

    Writers that waited in SQLite would each block a worker thread, and could exhaust the pool
    that the lock's holder needs in order to finish. Readers share the GIL with that holder, so
    more than a few at once add no throughput and starve the writes.
    """
    is_write = request.method != "GET"
    async with request.app.state.write_queue if is_write else request.app.state.read_queue:
        yield is_write


def open_session(
    context: Context,
    claims: Claims,
    is_write: Annotated[bool, Depends(queue_request, scope="function")],
) -> Iterator[Session]:
    begin = context.database.begin_write if is_write else context.database.begin_read
    with begin(claims.user_id) as session:
        yield session


DbSession = Annotated[Session, Depends(open_session, scope="function")]


def get_current_user(session: DbSession, claims: Claims, now: Now) -> User:
    return get_session_user(session, claims, now)


def get_current_viewer(circle_id: UUID, session: DbSession, claims: Claims, now: Now) -> Viewer:
    return require_membership(session, get_session_user(session, claims, now), circle_id, now)


def get_detached_user(context: Context, claims: Claims, now: Now) -> User:
    with context.database.begin_read(claims.user_id) as session:
        return get_current_user(session, claims, now)


def get_detached_viewer(circle_id: UUID, context: Context, claims: Claims, now: Now) -> Viewer:
    with context.database.begin_read(claims.user_id) as session:
        return get_current_viewer(circle_id, session, claims, now)


CurrentUser = Annotated[User, Depends(get_current_user)]
CurrentViewer = Annotated[Viewer, Depends(get_current_viewer)]
DetachedUser = Annotated[User, Depends(get_detached_user)]
DetachedViewer = Annotated[Viewer, Depends(get_detached_viewer)]
