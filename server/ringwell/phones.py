"""Phone numbers and digits as people type them."""

import re
import unicodedata

import phonenumbers
from phonenumbers import PhoneNumberFormat, ValidationResult

from ringwell.config import get_settings

LENGTH_MESSAGES = {
    ValidationResult.TOO_SHORT: "That phone number is too short. Please check it.",
    ValidationResult.TOO_LONG: "That phone number is too long. Please check it.",
    ValidationResult.IS_POSSIBLE_LOCAL_ONLY: "Please add the area code to that phone number.",
}
INVALID_MESSAGE = "That does not look like a phone number. Please check it."


def normalize_digits(text: str) -> str:
    """Return `text` with the decimal digits of every script replaced by ASCII digits."""
    return re.sub(r"\d", lambda match: str(unicodedata.decimal(match.group())), text)


def normalize_phone(text: str) -> str:
    """Return `text` in E.164, or raise `ValueError` with a message for the user."""
    # phonenumbers would read letters as keypad digits, turning a typo into another number.
    if any(character.isalpha() for character in text):
        raise ValueError("A phone number has digits only. Please check it.")
    # Contacts apps wrap a copied number in invisible direction marks.
    visible_text = "".join(char for char in text if unicodedata.category(char) != "Cf")
    try:
        number = phonenumbers.parse(
            unicodedata.normalize("NFKC", visible_text), get_settings().default_phone_region
        )
    except phonenumbers.NumberParseException as error:
        raise ValueError(INVALID_MESSAGE) from error
    result = phonenumbers.is_possible_number_with_reason(number)
    if result != ValidationResult.IS_POSSIBLE:
        raise ValueError(LENGTH_MESSAGES.get(result, INVALID_MESSAGE))
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)


def format_phone(e164_number: str) -> str:
    number = phonenumbers.parse(e164_number)
    return phonenumbers.format_number(number, PhoneNumberFormat.INTERNATIONAL)
