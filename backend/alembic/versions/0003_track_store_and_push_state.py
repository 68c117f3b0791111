"""Track retired purchase tokens, store requests and push failures"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "retired_transactions",
        sa.Column("store", postgresql.ENUM(name="store", create_type=False), primary_key=True),
        sa.Column("transaction_id", sa.Text(), primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("profiles.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
    )
    op.add_column("subscriptions", sa.Column("fetched_at", sa.DateTime(timezone=True)))
    op.add_column("push_tokens", sa.Column("failed_at", sa.DateTime(timezone=True)))
