"""Reads a list of allergens written in Spanish, Catalan or English."""

import re

from mantel.core.allergens import Allergen, deduplicate_allergens
from mantel.core.text import fold_text
from mantel.imports.cells import CellError

MAX_TEXT_LENGTH = 500

# Matches any title that mentions allergens or allergies, so that no such column is ignored.
ALLERGENS_TITLE_PATTERN = ".*(a(l ?)?lerg|intoleranc|tra[zc][ae]s).*"

NAME_PATTERNS = {
    Allergen.GLUTEN: "(cereale?s (con|amb|que contienen|containing) )?gluten"
    "|trigo|cebada|centeno|avena"
    "|blat|wheat|celiac[oa]?|celiaquia|coeliac",
    Allergen.CRUSTACEANS: "crustaceos?|crustacis?|crustaceans?|mariscos?|mariscs?|shellfish",
    Allergen.EGG: "huevos?|ous?|eggs?",
    Allergen.FISH: "pescados?|peix(os)?|fish",
    Allergen.PEANUT: "cacahuetes?|mani|cacauets?|peanuts?",
    Allergen.SOY: "soja|soia|soya?|soybeans?",
    Allergen.MILK: "(proteina de (la )?)?leche( de vaca)?|a?plv"
    "|lacteos?|lactos[ae]|llet|lactics?|lactis|milk|dairy",
    Allergen.NUTS: "frutos? (secos?|(de|con) cascara)"
    "|fruits? (secs?|de closca)|fruita seca|(tree )?nuts?"
    "|nuez|nueces|almendras?|avellanas?|pistachos?|anacardos?",
    Allergen.CELERY: "apio?|celery",
    Allergen.MUSTARD: "mostaza|mostassa|mustard",
    Allergen.SESAME: "((granos|semillas|grans) de )?sesam[oe]?( seeds)?|ajonjoli",
    Allergen.SULPHITES: "sulfitos?|sulfits?|sul(ph|f)ites?"
    "|dioxido de azufre|dioxid de sofre|sulphur dioxide",
    Allergen.LUPIN: "altramuz|altramuces|tramus(sos)?|lupins?",
    Allergen.MOLLUSCS: "moluscos?|mollus[ck]s?|molluscos|mariscos?|mariscs?|shellfish",
}
ANY_NAME_PATTERN = re.compile(rf"\b({'|'.join(NAME_PATTERNS.values())})\b")
# "sin" and "free" are not listed, so that "sin gluten" is an error and not gluten.
FILLER_PATTERN = re.compile(
    r"\b(y|e|i|and|(puede )?cont(iene|ener|e|ains?)"
    r"|may|(trazas|traces)( de| of)?|(sus )?deriva(dos|ts))\b"
)
NO_ALLERGENS_PATTERN = re.compile(r"no|ningun[oa]|cap|none|n a|(sin|sense|no) al+erg\w+")
SEPARATOR_PATTERN = re.compile("[-,;:/|+&.()·\N{EN DASH}\N{EM DASH}]")


def parse_allergens(text: str) -> list[Allergen]:
    """Return the named allergens. Any other word or symbol raises, so that none is dropped."""
    if len(text) > MAX_TEXT_LENGTH:
        raise CellError("too_long")
    words = " ".join(SEPARATOR_PATTERN.sub(" ", fold_text(text).replace("l·l", "ll")).split())
    if NO_ALLERGENS_PATTERN.fullmatch(words):
        return []
    if re.search(r"\d", words):
        raise CellError("allergen_number")
    if unknown_words := FILLER_PATTERN.sub("", ANY_NAME_PATTERN.sub("", words)).split():
        raise CellError("unknown_allergen", " ".join(unknown_words))
    if words and not ANY_NAME_PATTERN.search(words):
        raise CellError("unknown_allergen")
    return deduplicate_allergens(
        allergen
        for match in ANY_NAME_PATTERN.finditer(words)
        for allergen, pattern in NAME_PATTERNS.items()
        if re.fullmatch(pattern, match[0])
    )


def is_allergen_list(text: str) -> bool:
    try:
        return bool(parse_allergens(text))
    except CellError:
        return False
