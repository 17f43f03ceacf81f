from datetime import datetime
from typing import Any

from django import forms
from django.http import QueryDict
from django_filters import Filter, FilterSet
from rest_framework.exceptions import ValidationError

from common.fields import INVALID_INSTANT_MESSAGE, parse_instant
from farms.models import Farm


class InstantFormField(forms.Field):
    """Converts to UTC. IsoDateTimeField passes on offsets that PostgreSQL rejects."""

    def to_python(self, value: Any) -> datetime | None:
        try:
            return parse_instant(value) if value else None
        except ValueError as error:
            raise forms.ValidationError(INVALID_INSTANT_MESSAGE) from error


class InstantFilter(Filter):
    field_class = InstantFormField


class PullFilter(FilterSet):
    """Filters the queryset of any synced table."""

    since = InstantFilter(field_name="server_updated_at", lookup_expr="gt")

    @property
    def since_instant(self) -> datetime | None:
        since: datetime | None = self.form.cleaned_data["since"]
        return since


def parse_pull_filter(query_params: QueryDict) -> PullFilter:
    pull_filter = PullFilter(query_params, queryset=Farm.objects.none())
    if not pull_filter.is_valid():
        raise ValidationError({"since": INVALID_INSTANT_MESSAGE})
    return pull_filter
