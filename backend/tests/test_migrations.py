from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from app.models import Base, db


def test_migrations_produce_the_schema_of_the_models(app):
    with app.app_context():
        migration_context = MigrationContext.configure(db.session.connection())

        assert compare_metadata(migration_context, Base.metadata) == []
