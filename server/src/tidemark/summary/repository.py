from collections.abc import Sequence
from dataclasses import asdict

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tidemark.summary.figures import Figure
from tidemark.summary.models import FigureRow


async def save_figures(session: AsyncSession, figures: Sequence[Figure]) -> None:
    statement = insert(FigureRow).values([asdict(figure) for figure in figures])
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[FigureRow.name],
            set_={"value": statement.excluded.value, "updated_at": statement.excluded.updated_at},
        )
    )


async def get_figures(session: AsyncSession) -> dict[str, FigureRow]:
    return {row.name: row for row in await session.scalars(select(FigureRow))}
