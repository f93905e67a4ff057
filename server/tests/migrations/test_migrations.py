from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext

from keyrack.core.tables import Base


def test_migrated_schema_matches_models(database):
    differences = compare_metadata(MigrationContext.configure(database.connection()), Base.metadata)

    assert differences == []
