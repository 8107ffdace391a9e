from sqlalchemy.orm import Mapped, mapped_column

from tidemark.core.database import Base


class FigureRow(Base):
    __tablename__ = "summary_figures"

    name: Mapped[str] = mapped_column(primary_key=True)
    value: Mapped[float]
    updated_at: Mapped[int]
