import logging
import traceback
from typing import Any


class RedactingFormatter(logging.Formatter):
    """Logs an exception's stack and type without its message, which can quote farm data."""

    def format(self, record: logging.LogRecord) -> str:
        # Celery logs a failed or retried task with the exception's repr() as the argument `exc`.
        if isinstance(record.args, dict) and "exc" in record.args:
            record.args = {**record.args, "exc": str(record.args["exc"]).partition("(")[0]}
        # Another handler's formatter may have cached the traceback with its message.
        record.exc_text = None
        return super().format(record)

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        exception_type, exception, stack = exc_info
        if exception is None:
            return ""
        summary = f"{exception_type.__module__}.{exception_type.__qualname__}"
        if exception.__cause__:
            summary += f", caused by {type(exception.__cause__).__qualname__}"
        frames = "".join(traceback.format_tb(stack))
        return f"Traceback (most recent call last):\n{frames}{summary}"
