"""Invented student names."""

from random import Random

GIVEN_NAMES = """
    Adrián Aitana Alba Álex Amira Ana Carla Carlos Claudia Daniel Diego Dunia Elsa Emma Gael Inés
    Iker Irene Jimena Jorge Julia Leo Lola Manuel Marcos Mario Martina Mateo Nerea Nicolás Noa
    Olivia Omar Pablo Paula Sara Sofía Valeria Vega Víctor
"""
SURNAMES = """
    Alonso Benali Blanco Cano Delgado Díaz Domínguez Ferrer Fuentes García Herrera Ibáñez Iglesias
    León Lozano Marín Medina Mora Muñoz Navarro Núñez Ortiz Pardo Peña Popescu Ramos Rey Romero
    Rubio Sanz Serrano Soto Torres Vázquez Vidal
"""


def generate_student_name(random: Random) -> str:
    return " ".join([random.choice(GIVEN_NAMES.split()), *random.sample(SURNAMES.split(), 2)])
