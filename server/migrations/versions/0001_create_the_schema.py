"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "pending_file_deletions",
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("storage_key", name=op.f("pending_file_deletions_pkey")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.String(length=80), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("display_name <> ''", name=op.f("users_display_name_check")),
        sa.PrimaryKeyConstraint("id", name=op.f("users_pkey")),
        sa.UniqueConstraint("email", name=op.f("users_email_key")),
    )
    op.create_table(
        "password_reset_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("language", sa.String(length=2), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("mail_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("password_reset_codes_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("password_reset_codes_pkey")),
    )
    op.create_table(
        "productions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column("invite_code", sa.String(length=8), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("epoch", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("collections_revision", sa.BigInteger(), nullable=False),
        sa.Column("last_serial_number", sa.Integer(), nullable=False),
        sa.CheckConstraint("name <> ''", name=op.f("productions_name_check")),
        sa.ForeignKeyConstraint(
            ["created_by"],
            ["users.id"],
            name=op.f("productions_created_by_fkey"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("productions_pkey")),
        sa.UniqueConstraint("invite_code", name=op.f("productions_invite_code_key")),
    )
    op.create_index(op.f("productions_created_by_idx"), "productions", ["created_by"], unique=False)
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("user_sessions_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("user_sessions_pkey")),
    )
    op.create_index(
        op.f("user_sessions_expires_at_idx"), "user_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("user_sessions_user_id_idx"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "actors",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("production_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.CheckConstraint("name <> ''", name=op.f("actors_name_check")),
        sa.ForeignKeyConstraint(
            ["production_id"],
            ["productions.id"],
            name=op.f("actors_production_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("actors_pkey")),
    )
    op.create_index(op.f("actors_production_id_idx"), "actors", ["production_id"], unique=False)
    op.create_table(
        "applied_operations",
        sa.Column("production_id", sa.Uuid(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("operation_id", sa.Uuid(), nullable=False),
        sa.Column("result", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["production_id"],
            ["productions.id"],
            name=op.f("applied_operations_production_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "production_id", "target_id", "operation_id", name=op.f("applied_operations_pkey")
        ),
    )
    op.create_table(
        "decors",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("production_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.CheckConstraint("name <> ''", name=op.f("decors_name_check")),
        sa.ForeignKeyConstraint(
            ["production_id"],
            ["productions.id"],
            name=op.f("decors_production_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("decors_pkey")),
    )
    op.create_index(op.f("decors_production_id_idx"), "decors", ["production_id"], unique=False)
    op.create_table(
        "document_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("production_id", sa.Uuid(), nullable=False),
        sa.Column("options", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum("queued", "running", "done", "failed", name="documentstatus"),
            nullable=False,
        ),
        sa.Column("progress", sa.Integer(), nullable=False),
        sa.Column("prop_count", sa.Integer(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("progress BETWEEN 0 AND 100", name=op.f("document_jobs_progress_check")),
        sa.ForeignKeyConstraint(
            ["production_id"],
            ["productions.id"],
            name=op.f("document_jobs_production_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("document_jobs_pkey")),
    )
    op.create_index(
        op.f("document_jobs_created_at_idx"), "document_jobs", ["created_at"], unique=False
    )
    op.create_index(
        op.f("document_jobs_production_id_idx"), "document_jobs", ["production_id"], unique=False
    )
    op.create_table(
        "memberships",
        sa.Column("production_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Enum("admin", "manager", "member", name="role"), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["production_id"],
            ["productions.id"],
            name=op.f("memberships_production_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("memberships_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("production_id", "user_id", name=op.f("memberships_pkey")),
    )
    op.create_index(op.f("memberships_user_id_idx"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "tombstones",
        sa.Column("table_name", sa.Text(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("production_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["production_id"],
            ["productions.id"],
            name=op.f("tombstones_production_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("table_name", "id", name=op.f("tombstones_pkey")),
    )
    op.create_index(
        op.f("tombstones_production_id_table_name_revision_id_idx"),
        "tombstones",
        ["production_id", "table_name", "revision", "id"],
        unique=False,
    )
    op.create_table(
        "warehouses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("production_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=40), nullable=False),
        sa.Column("color_index", sa.SmallInteger(), nullable=False),
        sa.Column("icon_index", sa.SmallInteger(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("contact_phone", sa.String(length=40), nullable=False),
        sa.Column("address", sa.String(length=200), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("name <> ''", name=op.f("warehouses_name_check")),
        sa.CheckConstraint(
            "color_index BETWEEN 0 AND 11", name=op.f("warehouses_color_index_check")
        ),
        sa.CheckConstraint("icon_index BETWEEN 0 AND 15", name=op.f("warehouses_icon_index_check")),
        sa.ForeignKeyConstraint(
            ["production_id"],
            ["productions.id"],
            name=op.f("warehouses_production_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("warehouses_pkey")),
    )
    op.create_index(
        op.f("warehouses_production_id_idx"), "warehouses", ["production_id"], unique=False
    )
    op.create_table(
        "props",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("production_id", sa.Uuid(), nullable=False),
        sa.Column("serial_number", sa.Integer(), nullable=False),
        sa.Column("warehouse_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column("decor_id", sa.Uuid(), nullable=True),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status", sa.Enum("pulled", "returned", "missing", name="propstatus"), nullable=False
        ),
        sa.Column("note", sa.String(length=2000), nullable=False),
        sa.Column("current_location", sa.String(length=80), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("is_damaged", sa.Boolean(), nullable=False),
        sa.Column("replacement_value", sa.Numeric(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("returned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("field_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "(status = 'returned') = (returned_at IS NOT NULL)",
            name=op.f("props_returned_at_check"),
        ),
        sa.CheckConstraint("replacement_value >= 0", name=op.f("props_replacement_value_check")),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["actors.id"], name=op.f("props_actor_id_fkey"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("props_created_by_fkey"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["decor_id"], ["decors.id"], name=op.f("props_decor_id_fkey"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["production_id"],
            ["productions.id"],
            name=op.f("props_production_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["warehouse_id"],
            ["warehouses.id"],
            name=op.f("props_warehouse_id_fkey"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("props_pkey")),
        sa.UniqueConstraint(
            "production_id", "serial_number", name=op.f("props_production_id_serial_number_key")
        ),
    )
    op.create_index(op.f("props_actor_id_idx"), "props", ["actor_id"], unique=False)
    op.create_index(op.f("props_created_by_idx"), "props", ["created_by"], unique=False)
    op.create_index(op.f("props_decor_id_idx"), "props", ["decor_id"], unique=False)
    op.create_index(
        op.f("props_production_id_revision_id_idx"),
        "props",
        ["production_id", "revision", "id"],
        unique=False,
    )
    op.create_index(op.f("props_warehouse_id_idx"), "props", ["warehouse_id"], unique=False)
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("prop_id", sa.Uuid(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("thumbnail_key", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "width > 0 AND height > 0 AND byte_count > 0", name=op.f("photos_size_check")
        ),
        sa.ForeignKeyConstraint(
            ["prop_id"], ["props.id"], name=op.f("photos_prop_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["uploaded_by"], ["users.id"], name=op.f("photos_uploaded_by_fkey"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("photos_pkey")),
    )
    op.create_index(op.f("photos_prop_id_idx"), "photos", ["prop_id"], unique=False)
    op.create_index(op.f("photos_uploaded_by_idx"), "photos", ["uploaded_by"], unique=False)
    op.create_table(
        "prop_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("prop_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "created",
                "status",
                "note",
                "photo_added",
                "photo_deleted",
                "location",
                "warehouse",
                "damage",
                name="propeventtype",
            ),
            nullable=False,
        ),
        sa.Column("from_value", sa.Text(), nullable=True),
        sa.Column("to_value", sa.Text(), nullable=True),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_superseded", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["prop_id"], ["props.id"], name=op.f("prop_events_prop_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("prop_events_user_id_fkey"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("prop_events_pkey")),
    )
    op.create_index(op.f("prop_events_prop_id_idx"), "prop_events", ["prop_id"], unique=False)
    op.create_index(op.f("prop_events_user_id_idx"), "prop_events", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("prop_events_user_id_idx"), table_name="prop_events")
    op.drop_index(op.f("prop_events_prop_id_idx"), table_name="prop_events")
    op.drop_table("prop_events")
    op.drop_index(op.f("photos_uploaded_by_idx"), table_name="photos")
    op.drop_index(op.f("photos_prop_id_idx"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(op.f("props_warehouse_id_idx"), table_name="props")
    op.drop_index(op.f("props_production_id_revision_id_idx"), table_name="props")
    op.drop_index(op.f("props_decor_id_idx"), table_name="props")
    op.drop_index(op.f("props_created_by_idx"), table_name="props")
    op.drop_index(op.f("props_actor_id_idx"), table_name="props")
    op.drop_table("props")
    op.drop_index(op.f("warehouses_production_id_idx"), table_name="warehouses")
    op.drop_table("warehouses")
    op.drop_index(
        op.f("tombstones_production_id_table_name_revision_id_idx"), table_name="tombstones"
    )
    op.drop_table("tombstones")
    op.drop_index(op.f("memberships_user_id_idx"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(op.f("document_jobs_production_id_idx"), table_name="document_jobs")
    op.drop_index(op.f("document_jobs_created_at_idx"), table_name="document_jobs")
    op.drop_table("document_jobs")
    op.drop_index(op.f("decors_production_id_idx"), table_name="decors")
    op.drop_table("decors")
    op.drop_table("applied_operations")
    op.drop_index(op.f("actors_production_id_idx"), table_name="actors")
    op.drop_table("actors")
    op.drop_index(op.f("user_sessions_user_id_idx"), table_name="user_sessions")
    op.drop_index(op.f("user_sessions_expires_at_idx"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("productions_created_by_idx"), table_name="productions")
    op.drop_table("productions")
    op.drop_table("password_reset_codes")
    op.drop_table("users")
    op.drop_table("pending_file_deletions")
    op.execute("DROP TYPE documentstatus, propeventtype, propstatus, role")
