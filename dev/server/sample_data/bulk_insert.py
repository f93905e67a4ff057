from collections.abc import Sequence
from enum import Enum
from typing import Any

from sqlalchemy.orm import Session

from keyrack.core.tables import Base


def copy_rows(session: Session, model: type[Base], rows: Sequence[dict[str, Any]]) -> None:
    """Insert `rows`, which all have the same keys in the same order, with PostgreSQL's COPY."""
    if not rows:
        return
    statement = f"COPY {model.__tablename__} ({', '.join(rows[0])}) FROM STDIN"
    with session.connection().connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row(
                [item.value if isinstance(item, Enum) else item for item in row.values()]
            )
