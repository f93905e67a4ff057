"""The 8-digit codes with which a user proves access to a mailbox."""

import secrets
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from keyrack.core.context import AppContext
from keyrack.core.tables import Base
from keyrack.models.users import EmailChange, PasswordReset, User

CODE_LENGTH = 8
CODE_LIFETIME_MINUTES = 30

type CodeModel = type[EmailChange] | type[PasswordReset]


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


def compute_code_digest(context: AppContext, model: type[Base], email: str, code: str) -> str:
    """Whitespace in `code` is ignored."""
    digits = "".join(code.split())
    return context.cipher.compute_digest(f"{model.__tablename__}:{email}:{digits}".encode())


async def issue_code(
    context: AppContext, session: AsyncSession, model: CodeModel, user: User, email: str
) -> str:
    """Return a code to mail to `email`. It replaces the user's previous code in `model`."""
    code = generate_code()
    values = {
        "code_digest": compute_code_digest(context, model, email, code),
        "expires_at": context.get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await session.execute(
        insert(model)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(index_elements=[model.user_id], set_=values)
    )
    return code


async def is_code_valid(
    context: AppContext,
    session: AsyncSession,
    model: CodeModel,
    user: User,
    *,
    email: str,
    code: str,
) -> bool:
    query = select(model.user_id).where(
        model.user_id == user.id,
        model.code_digest == compute_code_digest(context, model, email, code),
        model.expires_at > context.get_current_time(),
    )
    return await session.scalar(query) is not None


async def delete_mailed_codes(session: AsyncSession, user: User) -> None:
    for model in (EmailChange, PasswordReset):
        await session.execute(delete(model).where(model.user_id == user.id))
