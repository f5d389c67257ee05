"""Request fields that accept input as people type it."""

import re
import unicodedata
from functools import cache
from typing import Any
from zoneinfo import available_timezones

from marshmallow import ValidationError, fields, validate

from ringwell.phones import normalize_digits, normalize_phone

# Control characters other than tab and line breaks, and surrogates, which UTF-8 cannot encode.
FORBIDDEN_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\x7f\ud800-\udfff]")


class CleanText(fields.String):
    """Trimmed, length-limited user text. Use it for every free-text input."""

    def __init__(
        self,
        *,
        max_length: int,
        allow_empty: bool = False,
        is_multiline: bool = False,
        **kwargs: Any,
    ) -> None:
        super().__init__(**kwargs)
        self.is_multiline = is_multiline
        too_long = "That is too long. Please use at most {max} characters."
        self.validators.append(validate.Length(max=max_length, error=too_long))
        if not allow_empty:
            self.validators.append(validate.Length(min=1, error="Please fill this in."))

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        if FORBIDDEN_CHARACTERS.search(text):
            raise ValidationError("That text has a hidden character. Please type it again.")
        text = unicodedata.normalize("NFC", text)
        return text.strip() if self.is_multiline else " ".join(text.split())


class PhoneNumber(CleanText):
    """Any spelling of a phone number, loaded as E.164."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=64, **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        try:
            return normalize_phone(super()._deserialize(value, attr, data, **kwargs))
        except ValueError as error:
            raise ValidationError(str(error)) from error


class SixDigitCode(fields.String):
    """A one-time code in any script's digits, with optional spaces or hyphens."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        code = re.sub(r"[\s-]", "", normalize_digits(text))
        if not re.fullmatch("[0-9]{6}", code):
            raise ValidationError("The code has six digits. Please check it.")
        return code


@cache
def get_time_zone_names() -> set[str]:
    return available_timezones()


class TimeZoneName(fields.String):
    """An IANA time zone name."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        name = super()._deserialize(value, attr, data, **kwargs)
        if name not in get_time_zone_names():
            raise ValidationError("We do not know that time zone. Please check your phone's clock.")
        return name
