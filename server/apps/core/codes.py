from django.utils.crypto import get_random_string

BASE32_ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZ234567"


def generate_base32_code(length: int) -> str:
    return get_random_string(length, BASE32_ALPHABET)


def normalize_base32_code(typed_code: str) -> str:
    """Undo what typing adds: lower case, separators, and digits mistaken for O, I and B."""
    characters = "".join(character for character in typed_code if character.isalnum())
    return characters.upper().translate(str.maketrans("018", "OIB"))
