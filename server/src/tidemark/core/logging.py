"""One JSON object per line on standard error, for our loggers and those of libraries."""

import logging

import structlog

# Below WARNING these log request URLs and headers, which hold API keys and push tokens.
_REQUEST_LOGGER_NAMES = ("httpx", "httpcore", "hpack", "h2", "ccxt", "websockets", "uvicorn")
# Below WARNING these log every task run and schema check.
_TASK_LOGGER_NAMES = ("celery", "kombu", "alembic")


def configure_logging(level: str) -> None:
    shared_processors: list[structlog.typing.Processor] = [
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.make_filtering_bound_logger(level),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=shared_processors,
            processor=structlog.processors.JSONRenderer(ensure_ascii=False),
        )
    )
    logging.basicConfig(handlers=[handler], level=level, force=True)
    for name in (*_REQUEST_LOGGER_NAMES, *_TASK_LOGGER_NAMES):
        logging.getLogger(name).setLevel(logging.WARNING)
