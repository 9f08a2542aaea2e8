"""The declarative base of every package's models."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, DateTime, Enum, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]


def build_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store the values of `enum_class` as text, which is simpler to migrate than a native enum."""
    return Enum(
        enum_class,
        native_enum=False,
        length=20,
        values_callable=lambda members: [member.value for member in members],
    )


def build_enum_constraint(column_name: str, enum_class: type[StrEnum]) -> CheckConstraint:
    values = ", ".join(f"'{member}'" for member in enum_class)
    return CheckConstraint(f"{column_name} IN ({values})", name=column_name)


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            StrEnum: build_enum_type(StrEnum),
        },
    )
