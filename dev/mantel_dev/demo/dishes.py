"""Invented dishes and nutrition values."""

from datetime import date

from mantel.core.allergens import Allergen
from mantel.menus.schemas import Dish


def build_dish(
    name: str, nutrition: tuple[float, float, float, float], allergens: str = ""
) -> Dish:
    kcal, protein_g, fat_g, carbs_g = nutrition
    return Dish(
        name=name,
        kcal=kcal,
        protein_g=protein_g,
        fat_g=fat_g,
        carbs_g=carbs_g,
        allergens=[Allergen(allergen) for allergen in allergens.split()],
    )


FIRST_COURSES = [
    build_dish("Lentejas con verduras", (285, 12, 6, 45), "celery"),
    build_dish("Arroz con tomate", (310, 6.2, 7.5, 54)),
    build_dish("Crema de calabaza", (145, 3.1, 6.4, 18)),
    build_dish("Macarrones gratinados", (365, 13.5, 11, 52), "gluten milk"),
    build_dish("Potaje de garbanzos", (320, 15, 8.2, 44), "celery"),
    build_dish("Judías verdes con patata", (160, 4.5, 6, 21)),
    build_dish("Sopa de fideos", (175, 7, 4.3, 27), "gluten egg celery"),
    build_dish("Paella de marisco", (340, 16, 8, 50), "crustaceans molluscs fish"),
    build_dish("Alubias estofadas", (295, 14.2, 6.1, 43)),
    build_dish("Brócoli salteado", (120, 5, 7, 9), "soy sesame"),
    build_dish("Ensalada campera", (230, 9, 11, 23), "egg fish sulphites"),
]
SECOND_COURSES = [
    build_dish("Merluza al horno con ensalada", (231, 19, 12, 11), "fish"),
    build_dish("Tortilla de patata", (255, 10.5, 15, 19), "egg"),
    build_dish("Pollo asado con manzana", (270, 25, 14, 9)),
    build_dish("Salmón a la plancha", (265, 22, 18, 2), "fish"),
    build_dish("Albóndigas en salsa", (305, 20, 19, 13), "gluten egg nuts"),
    build_dish("Lomo a la mostaza", (240, 24, 14, 4), "mustard sulphites"),
    build_dish("Croquetas de bacalao", (290, 12, 16, 24), "gluten milk egg fish"),
    build_dish("Pavo con champiñones", (205, 26, 9, 5)),
    build_dish("Hamburguesa vegetal", (225, 14, 10, 20), "soy gluten"),
]
DESSERTS = [
    build_dish("Yogur natural", (95, 4, 3, 10), "milk"),
    build_dish("Naranja", (60, 1.2, 0.2, 13)),
    build_dish("Pera", (70, 0.5, 0.2, 16)),
    build_dish("Plátano", (95, 1.2, 0.3, 21)),
    build_dish("Manzana", (72, 0.4, 0.2, 17)),
    build_dish("Macedonia", (85, 1, 0.3, 19)),
]
BREADS = [
    build_dish("Pan integral", (80, 3, 1, 15), "gluten"),
    build_dish("Pan blanco", (85, 2.7, 0.6, 17), "gluten"),
]

DINNER_SUGGESTIONS = [
    "Crema de calabacín, tortilla francesa y fruta.",
    "Ensalada de tomate, pescado blanco a la plancha y fruta.",
    "Verduras al horno con arroz y fruta.",
    "Sopa de verduras, pechuga de pavo y fruta.",
]


def select_dinner_suggestion(menu_date: date) -> str:
    return DINNER_SUGGESTIONS[menu_date.toordinal() % len(DINNER_SUGGESTIONS)]


def select_dishes(menu_date: date, today: date) -> list[Dish]:
    """Return one dish for each course. Today's dessert contains milk."""
    offset = (menu_date - today).days
    return [
        dishes[offset % len(dishes)] for dishes in (FIRST_COURSES, SECOND_COURSES, DESSERTS, BREADS)
    ]
