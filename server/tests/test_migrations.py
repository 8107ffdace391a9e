from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine

from tidemark.core.database import build_driver_url
from tidemark.tables import metadata


def test_migrations_match_the_models(scratch_settings):
    engine = create_engine(build_driver_url(scratch_settings.database_url), poolclass=NullPool)

    with engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})
        assert compare_metadata(context, metadata) == []
