from collections.abc import Iterable
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, Field


class Allergen(StrEnum):
    """The 14 allergens of Annex II of EU Regulation 1169/2011."""

    GLUTEN = "gluten"
    CRUSTACEANS = "crustaceans"
    EGG = "egg"
    FISH = "fish"
    PEANUT = "peanut"
    SOY = "soy"
    MILK = "milk"
    NUTS = "nuts"
    CELERY = "celery"
    MUSTARD = "mustard"
    SESAME = "sesame"
    SULPHITES = "sulphites"
    LUPIN = "lupin"
    MOLLUSCS = "molluscs"


def deduplicate_allergens(allergens: Iterable[Allergen]) -> list[Allergen]:
    return list(dict.fromkeys(allergens))


AllergenList = Annotated[
    list[Allergen], Field(max_length=100), AfterValidator(deduplicate_allergens)
]
