from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import and_, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tidemark.calendar.catalog import HISTORY_RELEASE_COUNT
from tidemark.calendar.models import ReactionRow, ReleaseRow, ScheduledReleaseRow
from tidemark.calendar.publications import Publication
from tidemark.calendar.reactions import Reaction


class ReleaseSummary(NamedTuple):
    released_at: int
    value: Decimal | None
    post_60_pct: float | None


async def replace_schedule(
    session: AsyncSession, source_id: str, code: str, release_times: Sequence[int], now_ms: int
) -> None:
    """Replace the future releases, and the past ones as far back as `release_times` reaches."""
    is_unlisted = and_(
        ScheduledReleaseRow.source_id == source_id,
        ScheduledReleaseRow.indicator_code == code,
        ScheduledReleaseRow.release_at >= min([now_ms, *release_times]),
        ScheduledReleaseRow.release_at.not_in(release_times),
    )
    if not release_times:
        # A title that matches no event indicates a renamed report, so the fallback still applies.
        await session.execute(delete(ScheduledReleaseRow).where(is_unlisted))
        return
    await session.execute(update(ScheduledReleaseRow).where(is_unlisted).values(is_cancelled=True))
    common = {"source_id": source_id, "indicator_code": code, "listed_at": now_ms}
    await session.execute(
        insert(ScheduledReleaseRow).on_conflict_do_update(
            index_elements=["source_id", "indicator_code", "release_at"],
            set_={"is_cancelled": False, "listed_at": now_ms},
            where=ScheduledReleaseRow.is_cancelled.is_(True),
        ),
        [{**common, "release_at": release_at} for release_at in release_times],
    )


async def get_scheduled_releases(
    session: AsyncSession, since: int
) -> dict[tuple[str, str], list[ScheduledReleaseRow]]:
    """Return the rows by (source id, indicator code), oldest first."""
    rows = await session.scalars(
        select(ScheduledReleaseRow)
        .where(ScheduledReleaseRow.release_at >= since)
        .order_by(ScheduledReleaseRow.release_at)
    )
    rows_by_schedule = defaultdict(list)
    for row in rows:
        rows_by_schedule[row.source_id, row.indicator_code].append(row)
    return rows_by_schedule


async def get_last_publication_times(session: AsyncSession) -> dict[str, int]:
    code = ReleaseRow.indicator_code
    rows = await session.execute(select(code, func.max(ReleaseRow.released_at)).group_by(code))
    return dict(rows.all())


async def list_publications(session: AsyncSession, code: str) -> list[Publication]:
    rows = await session.execute(
        select(ReleaseRow.released_at, ReleaseRow.period, ReleaseRow.value).where(
            ReleaseRow.indicator_code == code
        )
    )
    return [Publication(*row) for row in rows]


async def insert_publications(
    session: AsyncSession, code: str, publications: Sequence[Publication]
) -> list[Publication]:
    """Store each publication whose time has no value yet, and return those."""
    statement = insert(ReleaseRow).values(
        [{"indicator_code": code, **publication._asdict()} for publication in publications]
    )
    rows = await session.execute(
        statement.on_conflict_do_update(
            index_elements=[ReleaseRow.indicator_code, ReleaseRow.released_at],
            set_={"period": statement.excluded.period, "value": statement.excluded.value},
            where=ReleaseRow.value.is_(None),
        ).returning(ReleaseRow.released_at, ReleaseRow.period, ReleaseRow.value)
    )
    inserted = [Publication(*row) for row in rows]
    # Sorted, so that the transactions of indicators with common times cannot deadlock.
    times = sorted(publication.released_at for publication in publications)
    await session.execute(
        insert(ReactionRow).on_conflict_do_nothing(),
        [{"released_at": time, "due_at": time} for time in times],
    )
    return inserted


async def get_release_summaries(session: AsyncSession) -> dict[str, list[ReleaseSummary]]:
    """Return each indicator's last 12 releases that have a value, newest first."""
    rank = func.row_number().over(
        partition_by=ReleaseRow.indicator_code, order_by=ReleaseRow.released_at.desc()
    )
    ranked = select(ReleaseRow, rank.label("rank")).where(ReleaseRow.value.is_not(None)).subquery()
    rows = await session.execute(
        select(
            ranked.c.indicator_code, ranked.c.released_at, ranked.c.value, ReactionRow.post_60_pct
        )
        .join(ReactionRow, ReactionRow.released_at == ranked.c.released_at)
        .where(ranked.c.rank <= HISTORY_RELEASE_COUNT)
        .order_by(ranked.c.rank)
    )
    summaries = defaultdict(list)
    for code, released_at, value, post_60_pct in rows:
        summaries[code].append(ReleaseSummary(released_at, value, post_60_pct))
    return summaries


async def list_releases(session: AsyncSession, code: str) -> list[tuple[ReleaseRow, ReactionRow]]:
    """Return the last 12 releases that have a value, newest first."""
    rows = await session.execute(
        select(ReleaseRow, ReactionRow)
        .join(ReactionRow, ReactionRow.released_at == ReleaseRow.released_at)
        .where(ReleaseRow.indicator_code == code, ReleaseRow.value.is_not(None))
        .order_by(ReleaseRow.released_at.desc())
        .limit(HISTORY_RELEASE_COUNT)
    )
    return [(release, reaction) for release, reaction in rows]


async def list_due_measurements(session: AsyncSession, now_ms: int) -> Sequence[int]:
    """Return the release times whose reaction is due to be measured, newest first."""
    times = await session.scalars(
        select(ReactionRow.released_at)
        .where(ReactionRow.due_at <= now_ms)
        .order_by(ReactionRow.released_at.desc())
    )
    return times.all()


async def update_reaction(session: AsyncSession, released_at: int, reaction: Reaction) -> None:
    """Store the moves and the path. A figure that is missing now keeps its stored value."""
    row = await session.get_one(ReactionRow, released_at)
    for name in ("pre_60_pct", "post_60_pct", "day_close_pct"):
        if (change := getattr(reaction, name)) is not None:
            setattr(row, name, change)
    if not row.path or reaction.path.count(None) < row.path.count(None):
        row.path = reaction.path


async def set_measurement_time(session: AsyncSession, released_at: int, due_at: int | None) -> None:
    await session.execute(
        update(ReactionRow).where(ReactionRow.released_at == released_at).values(due_at=due_at)
    )


async def delete_history(session: AsyncSession, before: int) -> None:
    await session.execute(
        delete(ScheduledReleaseRow).where(ScheduledReleaseRow.release_at < before)
    )
    await session.execute(delete(ReleaseRow).where(ReleaseRow.released_at < before))
    await session.execute(delete(ReactionRow).where(ReactionRow.released_at < before))
