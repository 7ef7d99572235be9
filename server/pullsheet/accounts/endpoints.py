from fastapi import APIRouter, BackgroundTasks
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from pullsheet.accounts import authentication, models, password_reset, profile, schemas
from pullsheet.accounts.dependencies import CurrentSessionId, CurrentUser
from pullsheet.accounts.sessions import create_session
from pullsheet.accounts.tasks import send_password_reset_mails
from pullsheet.database import DatabaseSession
from pullsheet.errors import ApiError, describe_errors
from pullsheet.rate_limits import AppRateLimiter, ClientAddress
from pullsheet.settings import get_settings
from pullsheet.worker import enqueue_task

router = APIRouter(tags=["accounts"])


@router.post("/auth/signup", status_code=201, responses=describe_errors(409, 429))
async def sign_up(
    body: schemas.SignUpRequest,
    database_session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    address: ClientAddress,
) -> schemas.Authentication:
    await rate_limiter.count_attempt(get_settings().signup_limit_per_address, f"signup:{address}")
    user = await authentication.create_user(database_session, body)
    return _start_session(database_session, user)


@router.post("/auth/login", responses=describe_errors(401, 429))
async def log_in(
    body: schemas.LogInRequest,
    database_session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    address: ClientAddress,
) -> schemas.Authentication:
    user = await authentication.authenticate_user(
        database_session, rate_limiter, address, body.email, body.password
    )
    if user is None:
        raise ApiError(401, "invalid_credentials", "The email or the password is wrong.")
    return _start_session(database_session, user)


@router.post("/auth/logout", status_code=204, responses=describe_errors(401))
async def log_out(database_session: DatabaseSession, session_id: CurrentSessionId) -> None:
    await database_session.execute(
        delete(models.UserSession).where(models.UserSession.id == session_id)
    )


@router.post("/auth/password-reset", status_code=202, responses=describe_errors(429))
async def request_password_reset(
    body: schemas.PasswordResetRequest,
    database_session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    address: ClientAddress,
    background_tasks: BackgroundTasks,
) -> None:
    """Mail a reset code. The response is the same for an unknown email."""
    settings = get_settings()
    await rate_limiter.count_attempt(settings.reset_limit_per_address, f"reset:{address}")
    await rate_limiter.count_attempt(settings.reset_limit_per_email, f"reset:{body.email}")
    await password_reset.store_reset_request(database_session, body.email, body.language)
    background_tasks.add_task(enqueue_task, send_password_reset_mails)


@router.post("/auth/password-reset/confirm", responses=describe_errors(429))
async def confirm_password_reset(
    body: schemas.PasswordResetConfirmation,
    database_session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    address: ClientAddress,
) -> schemas.Authentication:
    """Set a new password, revoke every session and start a new one."""
    await rate_limiter.count_attempt(get_settings().reset_limit_per_address, f"reset:{address}")
    user = await password_reset.verify_reset_code(database_session, body.email, body.code)
    if user is None:
        raise ApiError(400, "invalid_reset_code", "The code is wrong, expired or already used.")
    await profile.replace_password(database_session, user, body.password)
    return _start_session(database_session, user)


@router.get("/me", responses=describe_errors(401))
async def get_me(user: CurrentUser) -> schemas.User:
    return user


@router.patch("/me", responses=describe_errors(401))
async def update_me(
    body: schemas.UserUpdate, database_session: DatabaseSession, user: CurrentUser
) -> schemas.User:
    renamed_user = await profile.rename_user(database_session, user.id, body.display_name)
    return schemas.User.model_validate(renamed_user)


@router.post("/me/password", status_code=204, responses=describe_errors(401, 403, 429))
async def change_password(
    body: schemas.PasswordChange,
    database_session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    address: ClientAddress,
    user: CurrentUser,
    session_id: CurrentSessionId,
) -> None:
    """Set a new password and revoke the user's other sessions."""
    locked_user = await profile.confirm_password(
        database_session, rate_limiter, address, user.email, body.current_password
    )
    await profile.replace_password(
        database_session, locked_user, body.new_password, kept_session_id=session_id
    )


@router.post(
    "/me/delete",
    status_code=204,
    responses={**describe_errors(401, 403, 429), 409: {"model": schemas.SoleAdminResponse}},
)
async def delete_account(
    body: schemas.AccountDeletion,
    database_session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    address: ClientAddress,
    user: CurrentUser,
) -> None:
    """Delete the account. Its props, photos and history remain, with no author."""
    locked_user = await profile.confirm_password(
        database_session, rate_limiter, address, user.email, body.password
    )
    await profile.delete_user(database_session, locked_user)


def _start_session(database_session: AsyncSession, user: models.User) -> schemas.Authentication:
    return schemas.Authentication(
        token=create_session(database_session, user.id), user=schemas.User.model_validate(user)
    )
