"""Request builders and response readers that several test modules use."""

from tests.support.clock import INITIAL_TIME


def get_error(response):
    return response.status_code, response.json().get("code")


def get_field_errors(response):
    assert response.status_code == 422
    return response.json()["fieldErrors"]


def list_values(response, field_name):
    return [item[field_name] for item in response.json()["items"]]


def register_parent(client, **fields):
    defaults = {
        "schoolCode": "OLIVOS",
        "studentCode": "AB12CD34",
        "name": "Javier Castro",
        "email": "javier@example.com",
        "password": "correct horse",
    }
    return client.post("/auth/register", json=defaults | fields)


def log_in_user(client, email="marta@example.com", password="mantel-demo"):
    return client.post("/auth/login", json={"email": email, "password": password})


def accept_invitation(client, code):
    body = {"invitationCode": code, "name": "Andrés Pardo", "password": "correct horse"}
    return client.post("/auth/accept-invitation", json=body)


def update_student(client, student, **changes):
    return client.patch(f"/students/{student.id}", json=changes)


def save_menu(client, menu_date="2027-02-09", dishes=({"name": "Yogur"},), **fields):
    courses = [{"kind": "dessert", "dishes": list(dishes)}]
    return client.put(f"/menus/{menu_date}", json={"courses": courses} | fields)


def publish_month(client, month="2027-02"):
    return client.post("/menus/publish", json={"month": month})


def list_menus(client, month="2027-02"):
    return client.get("/menus", params={"month": month})


def build_record(student, state="present", date="2027-02-08", updated_at=INITIAL_TIME):
    return {"studentId": str(student.id), "date": date, "state": state, "updatedAt": updated_at}


def save_attendance(client, *records):
    return client.put("/attendance", json={"records": list(records)})


def list_attendance(client, date="2027-02-08", **filters):
    return client.get("/attendance", params={"startDate": date, "endDate": date} | filters)


def send_school_notice(client, target_type="school", target=None, **fields):
    defaults = {
        "type": "school",
        "targetType": target_type,
        "targetId": target and str(target.id),
        "title": "Farm trip",
        "body": "Bring a cap.",
    }
    return client.post("/notices", json=defaults | fields)


def send_dining_note(client, student, **fields):
    defaults = {
        "type": "dining",
        "targetType": "student",
        "targetId": str(student.id),
        "category": "ate_little",
    }
    return client.post("/notices", json=defaults | fields)


def save_push_token(client, token, platform="android"):
    response = client.put("/me/push-token", json={"token": token, "platform": platform})
    assert response.status_code == 200
