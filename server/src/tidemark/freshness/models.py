from sqlalchemy.orm import Mapped, mapped_column

from tidemark.core.database import Base


class SourceStatusRow(Base):
    __tablename__ = "source_statuses"

    source_id: Mapped[str] = mapped_column(primary_key=True)
    succeeded_at: Mapped[int | None]
    failure_count: Mapped[int] = mapped_column(server_default="0")
    attempted_at: Mapped[int] = mapped_column(server_default="0")
    retry_at: Mapped[int] = mapped_column(server_default="0")


class SourceGapRow(Base):
    __tablename__ = "source_gaps"

    source_id: Mapped[str] = mapped_column(primary_key=True)
    start_time: Mapped[int] = mapped_column(primary_key=True)
    end_time: Mapped[int]
