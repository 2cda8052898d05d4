"""Calendar periods in the programme time zone, which is Django's `TIME_ZONE`."""

from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta

from django.db.models import TextChoices
from django.utils import timezone

EARLIEST_DATE = date(2000, 1, 1)
LATEST_DATE = date(2100, 12, 31)
MAX_PERIOD_DAYS = 366
MAX_DAILY_BUCKETS = 90
ONE_DAY = timedelta(days=1)


class PeriodPreset(TextChoices):
    LAST_7_DAYS = "last_7_days"
    LAST_30_DAYS = "last_30_days"
    LAST_90_DAYS = "last_90_days"
    THIS_MONTH = "this_month"
    LAST_MONTH = "last_month"
    THIS_YEAR = "this_year"
    LAST_12_MONTHS = "last_12_months"


class Granularity(TextChoices):
    DAY = "day"
    MONTH = "month"


def get_current_date() -> date:
    return timezone.localdate()


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, tzinfo=timezone.get_current_timezone())


def get_month_start(day: date, month_offset: int = 0) -> date:
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_offset, 12)
    return date(year, month_index + 1, 1)


@dataclass(frozen=True)
class Period:
    """The days from `first_day` to `last_day`, both included."""

    first_day: date
    last_day: date
    is_calendar_month: bool = field(default=False, compare=False)

    @classmethod
    def from_last_days(cls, day_count: int) -> "Period":
        today = get_current_date()
        return cls(today - timedelta(days=day_count - 1), today)

    @classmethod
    def from_month(cls, day: date) -> "Period":
        return cls(get_month_start(day), get_month_start(day, 1) - ONE_DAY, is_calendar_month=True)

    @classmethod
    def from_preset(cls, preset: PeriodPreset) -> "Period":
        today = get_current_date()
        match preset:
            case PeriodPreset.LAST_7_DAYS:
                return cls.from_last_days(7)
            case PeriodPreset.LAST_30_DAYS:
                return cls.from_last_days(30)
            case PeriodPreset.LAST_90_DAYS:
                return cls.from_last_days(90)
            case PeriodPreset.THIS_MONTH:
                return cls(get_month_start(today), today, is_calendar_month=True)
            case PeriodPreset.LAST_MONTH:
                return cls.from_month(get_month_start(today, -1))
            case PeriodPreset.THIS_YEAR:
                return cls(date(today.year, 1, 1), today)
            case PeriodPreset.LAST_12_MONTHS:
                return cls(get_month_start(today, -11), today)

    @property
    def day_count(self) -> int:
        return (self.last_day - self.first_day).days + 1

    @property
    def start(self) -> datetime:
        return get_day_start(self.first_day)

    @property
    def end(self) -> datetime:
        """The first instant after the period."""
        return get_day_start(self.last_day + ONE_DAY)

    @property
    def granularity(self) -> Granularity:
        return Granularity.DAY if self.day_count <= MAX_DAILY_BUCKETS else Granularity.MONTH

    def get_previous(self) -> "Period":
        """Return the period to compare with.

        A calendar month compares with the month before, a month in progress with the same days of
        the month before, and any other period with as many days just before it.
        """
        length = timedelta(days=self.day_count)
        if not self.is_calendar_month:
            return Period(self.first_day - length, self.first_day - ONE_DAY)
        previous_month = Period.from_month(self.first_day - ONE_DAY)
        if self == Period.from_month(self.first_day):
            return previous_month
        last_day = min(previous_month.first_day + length - ONE_DAY, previous_month.last_day)
        return Period(previous_month.first_day, last_day)

    def list_bucket_starts(self) -> list[date]:
        """Return each day, or the first day of each month, according to `granularity`."""
        days = [self.first_day + timedelta(days=index) for index in range(self.day_count)]
        if self.granularity == Granularity.DAY:
            return days
        return sorted({get_month_start(day) for day in days})
