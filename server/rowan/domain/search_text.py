import re
import unicodedata

# The breve of "й" is kept: in Russian "й" is a letter of its own, not an accented "и".
_ACCENT_PATTERN = re.compile("(?<!и)\u0306|[\u0300-\u0305\u0307-\u036f]")

# Unicode has no decomposition for letters with a stroke or for the dotless i.
_UNDECOMPOSED_LETTERS = {"ł": "l", "ø": "o", "đ": "d", "ı": "i", "’": "'"}


def normalize_search_text(text: str) -> str:
    """Return `text` without case, accents or repeated whitespace, and with "ё" as "е"."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    plain_text = unicodedata.normalize("NFC", _ACCENT_PATTERN.sub("", decomposed_text))
    for letter, replacement in _UNDECOMPOSED_LETTERS.items():
        plain_text = plain_text.replace(letter, replacement)
    return " ".join(plain_text.split())
