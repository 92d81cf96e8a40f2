"""The demo schools, users, classrooms and students."""

from random import Random

from sqlalchemy.orm import Session

from mantel.auth.models import Role
from mantel.classrooms.models import Classroom
from mantel.core.allergens import Allergen
from mantel.schools.models import School
from mantel_dev.demo.names import generate_student_name
from mantel_dev.factories import create_classroom, create_school, create_student, create_user
from mantel_dev.logins import DEMO_EMAILS

SCHOOL_CODE = "OLIVOS"
UNENROLLED_SCHOOL_CODE = "ENCINA"
STUDENT_CODE = "AB12CD34"
GENERATED_STUDENT_COUNT = 20
COMMON_ALLERGENS = [Allergen.GLUTEN, Allergen.EGG, Allergen.FISH, Allergen.PEANUT, Allergen.NUTS]


def create_demo_school(session: Session) -> School:
    school = create_school(session, name="CEIP Los Olivos", code=SCHOOL_CODE)
    create_user(session, school, Role.ADMIN, name="Elena Ruiz Soler", email=DEMO_EMAILS["admin"])
    monitor = create_user(
        session, school, Role.MONITOR, name="Carmen Vidal Mora", email=DEMO_EMAILS["monitor"]
    )
    second_monitor = create_user(
        session, school, Role.MONITOR, name="Andrés Pardo León", email="andres@example.com"
    )
    parents = [
        create_user(
            session, school, Role.PARENT, name="Marta Gil Ortega", email=DEMO_EMAILS["parent"]
        ),
        create_user(
            session, school, Role.PARENT, name="Javier Castro Rey", email="javier@example.com"
        ),
    ]

    monitors_by_classroom = {
        "2º A": monitor,
        "2º B": monitor,
        "3º A": monitor,
        "4º A": second_monitor,
        "5º A": second_monitor,
    }
    classrooms = {
        name: create_classroom(session, school, name, [classroom_monitor])
        for name, classroom_monitor in monitors_by_classroom.items()
    }
    for classroom in classrooms.values():
        create_generated_students(session, classroom)
    create_student(
        session,
        classrooms["2º A"],
        parents,
        name="Lucía Castro Gil",
        allergens=[Allergen.MILK],
        regional_id="0410001",
    )
    create_student(
        session, classrooms["3º A"], parents, name="Pablo Castro Gil", regional_id="0410002"
    )
    create_student(
        session, classrooms["2º A"], name="Bruno Alonso Vega", registration_code=STUDENT_CODE
    )
    return school


def create_generated_students(session: Session, classroom: Classroom) -> None:
    random = Random(classroom.name)
    for index in range(GENERATED_STUDENT_COUNT):
        create_student(
            session,
            classroom,
            name=generate_student_name(random),
            regional_id=str(random.randrange(1_000_000, 10_000_000)),
            dining_enrolled=index > 0,
            allergens=[random.choice(COMMON_ALLERGENS)] if index % 8 == 3 else [],
            diet_note=random.choice(["Sin cerdo", "Vegetariano"]) if index == 5 else "",
        )


def create_unenrolled_school(session: Session) -> None:
    school = create_school(
        session, name="CEIP La Encina", code=UNENROLLED_SCHOOL_CODE, enrolled=False
    )
    parent = create_user(session, school, Role.PARENT, name="Rosa Marín", email="rosa@example.com")
    classroom = create_classroom(session, school, "1º A")
    create_student(session, classroom, [parent], name="Leo Marín", registration_code=STUDENT_CODE)
