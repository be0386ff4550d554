"""Extracts the values that tests compare from the server's responses and emails."""

import re


def get_error(response):
    return response.status_code, response.json.get("code")


def get_invalid_fields(response):
    assert get_error(response) == (422, "validation_error")
    return list(response.json["fieldErrors"])


def get_item_ids(response):
    return [item["id"] for item in response.json["items"]]


def get_sorted_statuses(responses):
    return sorted(response.status_code for response in responses)


def extract_code(text):
    return re.search(r"\d{8}", text).group()
