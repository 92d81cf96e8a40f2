"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "auth_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("subject_hash", sa.Text(), nullable=False),
        sa.Column("address_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_attempts")),
    )
    op.create_index(
        op.f("ix_auth_attempts_address_hash"), "auth_attempts", ["address_hash"], unique=False
    )
    op.create_index(
        op.f("ix_auth_attempts_subject_hash"), "auth_attempts", ["subject_hash"], unique=False
    )
    op.create_table(
        "schools",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("enrolled", sa.Boolean(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("open_weekdays", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schools")),
        sa.UniqueConstraint("code", name=op.f("uq_schools_code")),
    )
    op.create_table(
        "classrooms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_classrooms_school_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_classrooms")),
    )
    op.create_index(
        "uq_classrooms_school_id_name",
        "classrooms",
        ["school_id", sa.literal_column("lower(name)")],
        unique=True,
        postgresql_where=sa.text("NOT archived"),
    )
    op.create_table(
        "closures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_closures_date_order")),
        sa.ForeignKeyConstraint(["school_id"], ["schools.id"], name=op.f("fk_closures_school_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_closures")),
    )
    op.create_index(op.f("ix_closures_school_id"), "closures", ["school_id"], unique=False)
    op.create_table(
        "invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("role", sa.Enum("parent", "monitor", "admin", name="role"), nullable=False),
        sa.Column("locale", sa.Enum("es", "en", name="locale"), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("task_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("task_attempt_count", sa.Integer(), nullable=False),
        sa.CheckConstraint("role <> 'parent'", name=op.f("ck_invitations_staff_role")),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_invitations_school_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitations")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_invitations_code_hash")),
        sa.UniqueConstraint("school_id", "email", name=op.f("uq_invitations_school_id_email")),
    )
    op.create_index(
        op.f("ix_invitations_task_due_at"),
        "invitations",
        ["task_due_at"],
        unique=False,
        postgresql_where=sa.text("task_due_at IS NOT NULL"),
    )
    op.create_table(
        "menu_days",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("status", sa.Enum("draft", "published", name="menustatus"), nullable=False),
        sa.Column("courses", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("dinner_suggestion", sa.Text(), nullable=False),
        sa.Column("revision", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["school_id"], ["schools.id"], name=op.f("fk_menu_days_school_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_menu_days")),
        sa.UniqueConstraint("school_id", "date", name=op.f("uq_menu_days_school_id_date")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Enum("parent", "monitor", "admin", name="role"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("notifications_on", sa.Boolean(), nullable=False),
        sa.Column("locale", sa.Enum("es", "en", name="locale"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["school_id"], ["schools.id"], name=op.f("fk_users_school_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_school_id"), "users", ["school_id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("push_platform", sa.Enum("ios", "android", name="pushplatform"), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
        sa.UniqueConstraint("push_token", name=op.f("uq_auth_sessions_push_token")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "classroom_monitors",
        sa.Column("classroom_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["classroom_id"], ["classrooms.id"], name=op.f("fk_classroom_monitors_classroom_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_classroom_monitors_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("classroom_id", "user_id", name=op.f("pk_classroom_monitors")),
    )
    op.create_index(
        op.f("ix_classroom_monitors_user_id"), "classroom_monitors", ["user_id"], unique=False
    )
    op.create_table(
        "export_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Text(), nullable=False),
        sa.Column("classroom_id", sa.Uuid(), nullable=True),
        sa.Column("classroom_name", sa.Text(), nullable=True),
        sa.Column(
            "status", sa.Enum("pending", "completed", "failed", name="exportstatus"), nullable=False
        ),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("task_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("task_attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["classroom_id"], ["classrooms.id"], name=op.f("fk_export_runs_classroom_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"],
            ["users.id"],
            name=op.f("fk_export_runs_created_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_export_runs_school_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_export_runs")),
    )
    op.create_index(op.f("ix_export_runs_created_by"), "export_runs", ["created_by"], unique=False)
    op.create_index(
        op.f("ix_export_runs_school_id_created_at_id"),
        "export_runs",
        ["school_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_export_runs_task_due_at"),
        "export_runs",
        ["task_due_at"],
        unique=False,
        postgresql_where=sa.text("task_due_at IS NOT NULL"),
    )
    op.create_table(
        "notices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Enum("dining", "school", name="noticetype"), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum("student", "classroom", "school", name="targettype"),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("target_name", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "ate_everything",
                "ate_well",
                "ate_little",
                "did_not_eat",
                "tried_new_food",
                "was_unwell",
                "allergen_added",
                name="noticecategory",
            ),
            nullable=True,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "menu_change", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column(
            "sender_role", sa.Enum("parent", "monitor", "admin", name="role"), nullable=False
        ),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retracted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("task_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("task_attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["school_id"], ["schools.id"], name=op.f("fk_notices_school_id")),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("fk_notices_sender_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notices")),
    )
    op.create_index(
        op.f("ix_notices_school_id_sent_at_id"),
        "notices",
        ["school_id", "sent_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notices_sender_id_sent_at_id"),
        "notices",
        ["sender_id", "sent_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notices_task_due_at"),
        "notices",
        ["task_due_at"],
        unique=False,
        postgresql_where=sa.text("task_due_at IS NOT NULL"),
    )
    op.create_table(
        "password_resets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("task_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("task_attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_password_resets_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_password_resets")),
    )
    op.create_index(
        op.f("ix_password_resets_task_due_at"),
        "password_resets",
        ["task_due_at"],
        unique=False,
        postgresql_where=sa.text("task_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_password_resets_user_id"), "password_resets", ["user_id"], unique=False
    )
    op.create_table(
        "students",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("classroom_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("dining_enrolled", sa.Boolean(), nullable=False),
        sa.Column(
            "allergens",
            postgresql.ARRAY(
                sa.Enum(
                    "gluten",
                    "crustaceans",
                    "egg",
                    "fish",
                    "peanut",
                    "soy",
                    "milk",
                    "nuts",
                    "celery",
                    "mustard",
                    "sesame",
                    "sulphites",
                    "lupin",
                    "molluscs",
                    name="allergen",
                    native_enum=False,
                )
            ),
            nullable=False,
        ),
        sa.Column("diet_note", sa.Text(), nullable=False),
        sa.Column("registration_code", sa.Text(), nullable=False),
        sa.Column("regional_id", sa.Text(), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["classroom_id"], ["classrooms.id"], name=op.f("fk_students_classroom_id")
        ),
        sa.ForeignKeyConstraint(["school_id"], ["schools.id"], name=op.f("fk_students_school_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_students")),
        sa.UniqueConstraint(
            "school_id", "regional_id", name=op.f("uq_students_school_id_regional_id")
        ),
        sa.UniqueConstraint(
            "school_id", "registration_code", name=op.f("uq_students_school_id_registration_code")
        ),
    )
    op.create_index(op.f("ix_students_classroom_id"), "students", ["classroom_id"], unique=False)
    op.create_table(
        "absence_reports",
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_absence_reports_school_id")
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["students.id"], name=op.f("fk_absence_reports_student_id")
        ),
        sa.PrimaryKeyConstraint("student_id", "date", name=op.f("pk_absence_reports")),
    )
    op.create_index(
        op.f("ix_absence_reports_school_id_date"),
        "absence_reports",
        ["school_id", "date"],
        unique=False,
    )
    op.create_table(
        "attendance",
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("classroom_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state", sa.Enum("present", "absent", "excused", name="attendancestate"), nullable=False
        ),
        sa.Column("recorded_by", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["classroom_id"], ["classrooms.id"], name=op.f("fk_attendance_classroom_id")
        ),
        sa.ForeignKeyConstraint(
            ["recorded_by"],
            ["users.id"],
            name=op.f("fk_attendance_recorded_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_attendance_school_id")
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["students.id"], name=op.f("fk_attendance_student_id")
        ),
        sa.PrimaryKeyConstraint("student_id", "date", name=op.f("pk_attendance")),
    )
    op.create_index(
        op.f("ix_attendance_classroom_id_date"),
        "attendance",
        ["classroom_id", "date"],
        unique=False,
    )
    op.create_index(op.f("ix_attendance_recorded_by"), "attendance", ["recorded_by"], unique=False)
    op.create_index(
        op.f("ix_attendance_school_id_date"), "attendance", ["school_id", "date"], unique=False
    )
    op.create_table(
        "notice_recipients",
        sa.Column("notice_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["notice_id"], ["notices.id"], name=op.f("fk_notice_recipients_notice_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notice_recipients_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("notice_id", "user_id", name=op.f("pk_notice_recipients")),
    )
    op.create_index(
        op.f("ix_notice_recipients_user_id"), "notice_recipients", ["user_id"], unique=False
    )
    op.create_table(
        "student_parents",
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["student_id"], ["students.id"], name=op.f("fk_student_parents_student_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_student_parents_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("student_id", "user_id", name=op.f("pk_student_parents")),
    )
    op.create_index(
        op.f("ix_student_parents_user_id"), "student_parents", ["user_id"], unique=False
    )
