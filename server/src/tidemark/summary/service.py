from tidemark.runtime import Runtime
from tidemark.sources.documents.config import DocumentSource
from tidemark.summary import repository
from tidemark.summary.figures import get_fear_greed_label
from tidemark.summary.models import FigureRow
from tidemark.summary.schemas import FigureSource, MarketSummary


def _build_credit(source: DocumentSource | None, figure: FigureRow | None) -> FigureSource | None:
    if source is None or figure is None:
        return None
    return FigureSource(
        name=source.name, credit_url=source.credit_url, updated_at=figure.updated_at
    )


async def load_summary(runtime: Runtime) -> MarketSummary:
    async with runtime.sessions() as session:
        figures = await repository.get_figures(session)
    sources = runtime.sources.summary
    # A stored figure is withheld once the operator removes its source.
    fear_greed = figures.get("fear_greed") if sources.fear_greed else None
    btc = figures.get("btc_dominance") if sources.dominance else None
    usdt = figures.get("usdt_dominance") if sources.dominance else None
    krw_rate = figures.get("krw_per_usdt") if sources.krw_rate else None
    index = round(fear_greed.value) if fear_greed else None
    return MarketSummary(
        fear_greed=index,
        fg_label=None if index is None else get_fear_greed_label(index),
        fear_greed_source=_build_credit(sources.fear_greed, fear_greed),
        btc_dom=btc.value if btc else None,
        usdt_dom=usdt.value if usdt else None,
        alt_dom=100 - btc.value - usdt.value if btc and usdt else None,
        dominance_source=_build_credit(sources.dominance, btc),
        krw_per_usdt=krw_rate.value if krw_rate else None,
        krw_per_usdt_source=_build_credit(sources.krw_rate, krw_rate),
        updated_at=max(
            (row.updated_at for row in (fear_greed, btc, krw_rate) if row), default=None
        ),
    )
