"""The metadata of every table, for Alembic."""

import tidemark.alerts.models
import tidemark.calendar.models
import tidemark.charts.models
import tidemark.events.models
import tidemark.freshness.models
import tidemark.markets.models
import tidemark.news.models
import tidemark.summary.models
import tidemark.whales.models  # noqa: F401
from tidemark.core.database import Base

metadata = Base.metadata
