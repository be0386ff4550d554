"""Files reports concurrently, and injects each fault while a batch of them is in progress."""

import random
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from itertools import cycle, islice

from durability.faults import FAULTS
from tests.api_calls import build_report
from tests.sample_files import PDF_CONTENT, build_image

REPORT_COUNT = 1000
REPORTS_PER_FAULT = REPORT_COUNT // len(FAULTS)
CONFIRMED_COUNT_BEFORE_FAULT = 25
DOCUMENT_BYTES = 100 * 1024
LOST_RESPONSE_PROBABILITY = 0.1


@dataclass(frozen=True)
class ConfirmedReport:
    id: str
    reference: str
    document: bytes
    photo_size: tuple[int, int]


def file_report_with_files(client):
    document = PDF_CONTENT + random.randbytes(DOCUMENT_BYTES)
    # The server re-encodes a photo, so its size identifies it.
    photo_size = (random.randint(16, 400), random.randint(16, 400))
    paths = [client.upload_file(document), client.upload_file(build_image(size=photo_size))]
    body = build_report(attachmentPaths=paths)
    if random.random() < LOST_RESPONSE_PROBABILITY:
        client.send_request("POST", "/reports", json=body)
    reference = client.send_request("POST", "/reports", json=body).json()["reference"]
    return ConfirmedReport(body["id"], reference, document, photo_size)


def file_reports_during_faults(*, clients, cluster, relay):
    reports = []
    with ThreadPoolExecutor(len(clients)) as executor:
        for inject_fault in FAULTS:
            batch = executor.map(file_report_with_files, islice(cycle(clients), REPORTS_PER_FAULT))
            reports.extend(islice(batch, CONFIRMED_COUNT_BEFORE_FAULT))
            print(f"confirmed_count={len(reports)} fault={inject_fault.__name__}")
            inject_fault(cluster, relay)
            reports.extend(batch)
    return reports
