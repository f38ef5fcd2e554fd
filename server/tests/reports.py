"""Calls the finance query and reads spreadsheets."""

from io import BytesIO

from openpyxl import load_workbook


def ask_question(client, text, **fields):
    response = client.post("/finance/query", {"text": text, "locale": "en", **fields})
    assert response.status_code == 200, response.content
    return response.json()


def request_financial_report(client, start=None, end=None, locale="en"):
    body = {"period": {"start": start, "end": end}, "locale": locale}
    return read_workbook(client.post("/reports/financial", body).getvalue())


def read_workbook(content):
    return load_workbook(BytesIO(content))


def read_rows(sheet):
    """Returns each row below the headings, as a dictionary by heading."""
    headings, *rows = sheet.values
    return [dict(zip(headings, row, strict=True)) for row in rows]


def read_column(sheet, heading):
    return [row[heading] for row in read_rows(sheet)]
