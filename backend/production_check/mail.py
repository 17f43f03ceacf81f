import re

from testing.concurrency import wait_until


def request_reset(device):
    return device.client.post("/auth/password-reset", json={"email": device.email})


def wait_for_reset_code(deployment, device):
    messages = wait_until(
        lambda: [mail for mail in deployment.mailbox if mail["To"] == device.email]
    )
    return re.search(r"\b\d{8}\b", messages[0].get_payload()).group()
