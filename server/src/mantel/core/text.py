import re
import unicodedata


def fold_text(text: str) -> str:
    """Return `text` in lower case, without accents and with single spaces, for comparison."""
    unaccented_text = re.sub("[\u0300-\u036f]", "", unicodedata.normalize("NFD", text))
    return " ".join(unaccented_text.casefold().split())
