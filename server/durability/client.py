import random
from collections import Counter

import requests
from tenacity import retry, retry_if_exception_type, stop_after_delay, wait_random

from durability.cluster import SERVER_URLS
from tests.concurrency import TIMEOUT_SECONDS
from tests.factories import PASSWORD


class RetryingClient:
    """A signed-in user. Like the app, it repeats a request after a connection error or a 5xx response."""

    def __init__(self, user):
        self.outcome_counts = Counter()
        self._headers = {}
        tokens = self.send_request("POST", "/auth/login", json={"email": user.email, "password": PASSWORD}).json()
        self._headers["Authorization"] = f"Bearer {tokens['accessToken']}"

    @retry(
        retry=retry_if_exception_type(requests.RequestException),
        wait=wait_random(0.1, 0.5),
        stop=stop_after_delay(2 * TIMEOUT_SECONDS),
        reraise=True,
    )
    def send_request(self, method, path, **options):
        url = random.choice(SERVER_URLS) + path
        try:
            response = requests.request(method, url, headers=self._headers, timeout=TIMEOUT_SECONDS, **options)
        except requests.RequestException:
            self.outcome_counts["connection_error"] += 1
            raise
        self.outcome_counts[response.status_code] += 1
        assert not 400 <= response.status_code < 500, f"{method} {path} was refused: {response.text}"
        response.raise_for_status()
        return response

    def upload_file(self, content):
        return self.send_request("POST", "/files", files={"file": ("evidence", content)}).json()["path"]

    def download_file(self, path, **query):
        return self.send_request("GET", f"/files/{path}", params=query).content

    def fetch_json(self, path):
        return self.send_request("GET", path).json()
