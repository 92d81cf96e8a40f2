import csv
import io

import openpyxl


def build_csv(rows, delimiter=";", encoding="utf-8", line_terminator="\r\n"):
    output = io.StringIO()
    csv.writer(output, delimiter=delimiter, lineterminator=line_terminator).writerows(rows)
    return output.getvalue().encode(encoding)


def build_workbook(**rows_by_sheet):
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for title, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(title)
        for row in rows:
            sheet.append(row)
    return workbook


def serialize_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def upload_lines(client, kind, *lines, **params):
    content = "\n".join(lines).encode()
    return client.post(f"/imports/{kind}", params=params, files={"file": ("file.csv", content)})


def list_issues(response, list_name="errors"):
    return [(issue["row"], issue["column"], issue["code"]) for issue in response.json()[list_name]]
