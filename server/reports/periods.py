from dataclasses import dataclass
from datetime import date, datetime, time, timedelta, tzinfo

from django.db.models import Q

MIN_DATE = date(2000, 1, 1)
MAX_DATE = date(2099, 12, 31)
ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class Period:
    """Calendar days in the workspace's time zone. Both ends are included; None leaves one open."""

    start: date | None = None
    end: date | None = None

    def build_filter(self, field_name: str, time_zone: tzinfo) -> Q:
        bounds = {"gte": self.start, "lt": self.end and self.end + ONE_DAY}
        return Q(
            *(
                (f"{field_name}__{lookup}", datetime.combine(day, time.min, time_zone))
                for lookup, day in bounds.items()
                if day
            )
        )
