class SourceError(Exception):
    """A source could not be fetched or read. The message never holds a URL or a key."""

    def __init__(self, message: str, retry_after_ms: int = 0) -> None:
        super().__init__(message)
        self.retry_after_ms = retry_after_ms
