from datetime import UTC, datetime

from django.core.validators import MaxValueValidator, MinValueValidator
from django.http import QueryDict
from django_filters import FilterSet, IsoDateTimeFilter
from rest_framework.exceptions import ValidationError

from farms.models import Farm


class PullFilter(FilterSet):
    """Filters the queryset of any synced table."""

    since = IsoDateTimeFilter(
        field_name="server_updated_at",
        lookup_expr="gt",
        # An offset can move a date in the year 1 or 9999 out of the range of datetime.
        validators=[
            MinValueValidator(datetime.min.replace(tzinfo=UTC)),
            MaxValueValidator(datetime.max.replace(tzinfo=UTC)),
        ],
    )

    @property
    def since_instant(self) -> datetime | None:
        since: datetime | None = self.form.cleaned_data["since"]
        return since


def parse_pull_filter(query_params: QueryDict) -> PullFilter:
    pull_filter = PullFilter(query_params, queryset=Farm.objects.none())
    if not pull_filter.is_valid():
        raise ValidationError({"since": "Must be an ISO 8601 date-time."})
    return pull_filter
