"""Leave room in the pages that scoring rewrites.

PostgreSQL can then update a row without touching the table's indexes. A final changes few of
the picks in a page, but every row of a week's totals.
"""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("ALTER TABLE picks SET (fillfactor = 70)")
    op.execute("ALTER TABLE week_totals SET (fillfactor = 45)")


def downgrade() -> None:
    op.execute("ALTER TABLE picks RESET (fillfactor)")
    op.execute("ALTER TABLE week_totals RESET (fillfactor)")
