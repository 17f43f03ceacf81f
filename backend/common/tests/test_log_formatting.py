import logging
from smtplib import SMTPDataError
from unittest.mock import patch

import pytest
from django.db import IntegrityError

from accounts.tasks import send_reset_code
from common.log_formatting import RedactingFormatter
from farms.models import Zone


@pytest.fixture
def log_text(zone):
    with pytest.raises(IntegrityError, match="North Block") as error:
        Zone.objects.update(area_ha=0)
    record = logging.makeLogRecord({"exc_info": (error.type, error.value, error.tb)})
    return RedactingFormatter().format(record)


def test_omits_row_that_database_error_quotes(log_text):
    assert "North Block" not in log_text


def test_keeps_stack_and_exception_type(log_text):
    assert "Zone.objects.update(area_ha=0)" in log_text
    assert log_text.endswith("django.db.utils.IntegrityError, caused by CheckViolation")


def test_omits_exception_message_that_celery_logs(user, caplog):
    caplog.handler.setFormatter(RedactingFormatter())
    smtp_error = SMTPDataError(554, f"Rejected {user.email}")

    with patch("accounts.tasks.send_reset_mail", side_effect=smtp_error):
        send_reset_code.apply(
            kwargs={"email": user.email}, retries=send_reset_code.max_retries, throw=False
        )

    assert "raised unexpected: SMTPDataError" in caplog.text
    assert user.email not in caplog.text
