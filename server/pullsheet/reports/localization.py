import json
from datetime import date, datetime
from decimal import Decimal
from pathlib import Path
from zoneinfo import ZoneInfo

from babel import Locale, dates, localedata, numbers

from pullsheet.reports.schemas import LocaleOptions

TRANSLATION_DIRECTORY = Path(__file__).parent / "translations"


class Localizer:
    """Translates and formats values for the requester's language, region and time zone."""

    def __init__(self, options: LocaleOptions) -> None:
        regional_name = f"{options.language}_{options.region}"
        self.locale = Locale.parse(
            regional_name if localedata.exists(regional_name) else options.language
        )
        self.time_zone = ZoneInfo(options.time_zone)
        self.strings: dict[str, str] = json.loads(
            (TRANSLATION_DIRECTORY / f"{options.language}.json").read_bytes()
        )

    def translate(self, key: str, **values: object) -> str:
        return self.strings[key].format(**values)

    def translate_count(self, key: str, count: int) -> str:
        plural_form = "one" if self.locale.plural_form(count) == "one" else "other"
        return self.translate(
            f"{key}_{plural_form}", count=numbers.format_decimal(count, locale=self.locale)
        )

    def format_date(self, value: date) -> str:
        return dates.format_date(value, "medium", self.locale)

    def format_datetime(self, value: datetime) -> str:
        local_value = value.astimezone(self.time_zone)
        time_text = dates.format_time(local_value.time(), "short", locale=self.locale)
        return f"{self.format_date(local_value.date())}, {time_text}"

    def format_money(self, amount: Decimal, currency: str) -> str:
        # Rounding to the currency's digits could make the rows disagree with their total.
        return numbers.format_currency(
            amount, currency, locale=self.locale, decimal_quantization=False
        )
