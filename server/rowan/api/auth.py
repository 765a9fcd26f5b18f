from http import HTTPStatus

from fastapi import APIRouter, Request

from rowan.api.dependencies import Claims, Context, CurrentUser, DbSession
from rowan.schemas.users import SignInCodeRequest, SignInCodeVerification, SignInResult
from rowan.services import sessions, sign_in

router = APIRouter(tags=["auth"])


@router.post("/auth/request", status_code=HTTPStatus.NO_CONTENT)
def request_sign_in_code(payload: SignInCodeRequest, request: Request, context: Context) -> None:
    """E-mail a 6-digit code. The response is the same for known and unknown addresses."""
    client_address = request.client.host if request.client else "unknown"
    sign_in.send_code(context, payload, client_address)


@router.post("/auth/verify")
def verify_sign_in_code(payload: SignInCodeVerification, context: Context) -> SignInResult:
    return sign_in.verify_code(context, payload)


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
def sign_out(session: DbSession, claims: Claims, _user: CurrentUser) -> None:
    sessions.revoke_session(session, claims)
