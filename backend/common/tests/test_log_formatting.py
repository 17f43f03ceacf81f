import logging

import pytest
from django.db import IntegrityError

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
