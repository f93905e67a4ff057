"""Alembic's entry point. The `alembic` command reads the address from DATABASE_URL."""

import os

from alembic import context

from keyrack.core.database import create_blocking_engine
from keyrack.core.features import import_feature_modules
from keyrack.core.models import Base

import_feature_modules("models")

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
with create_blocking_engine(database_url).begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
