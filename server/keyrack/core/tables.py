"""Base classes of all tables."""

import enum
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Table, Text
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

CONSTRAINT_NAMING_CONVENTION = {
    "pk": "%(table_name)s_pkey",
    "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
    "uq": "%(table_name)s_%(column_0_N_name)s_key",
    "ix": "%(table_name)s_%(column_0_N_name)s_idx",
    "ck": "%(table_name)s_%(constraint_name)s_check",
}


def list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=CONSTRAINT_NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            enum.StrEnum: Enum(
                enum.StrEnum, native_enum=False, length=40, values_callable=list_enum_values
            ),
        },
    )


def get_table(model: type[Base]) -> Table:
    return Base.metadata.tables[model.__tablename__]


class Record(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)


class PropertyRecord(Record):
    """A row that belongs to one property and is visible only to that property's members."""

    __abstract__ = True

    property_id: Mapped[UUID] = mapped_column(
        ForeignKey("property.id", ondelete="CASCADE"), sort_order=-1
    )
