import httpx

from production_check.mail import request_reset, wait_for_reset_code
from testing.concurrency import wait_until
from testing.factories import NEW_PASSWORD, PASSWORD
from testing.images import build_image, open_image
from testing.processes import run_management_command
from testing.records import build_base_changes, build_change, create_id
from testing.remote_device import receive_message


def test_deploy_check_is_clean(deployment):
    result = run_management_command(
        "check", "--deploy", "--fail-level", "WARNING", environment=deployment.environment
    )

    assert result.returncode == 0, result.stderr


def test_health_route_needs_no_proxy_headers(device):
    response = httpx.get(device.client.base_url.join("/health"), trust_env=False)

    assert response.status_code == 200


def test_push_to_one_process_reaches_socket_on_other(device, second_device):
    with second_device.open_socket() as socket:
        device.push(build_change("zone"))

        assert receive_message(socket) == {"type": "changed"}


def test_worker_mails_working_reset_code(deployment, device):
    request_reset(device)

    code = wait_for_reset_code(deployment, device)

    body = {"email": device.email, "code": code, "newPassword": NEW_PASSWORD}
    assert device.client.post("/auth/password-reset/confirm", json=body).status_code == 200


def test_worker_creates_thumbnail(device):
    path = f"/photos/{create_id()}"

    device.client.put(path, content=build_image((960, 720)))

    assert wait_until(lambda: open_image(device.client.get(f"{path}/thumbnail")).width == 480)


def test_beat_starts(deployment):
    assert wait_until(lambda: "beat: Starting" in deployment.log_path.read_text())


def test_throttle_holds_across_processes(device, second_device):
    body = {"email": "unknown@example.com"}

    responses = [
        sender.client.post("/auth/password-reset", json=body)
        for sender in [device, second_device] * 3
    ]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_logs_hold_no_credentials_or_farm_data(deployment, device):
    with device.open_socket():
        device.push(*build_base_changes(device.session["farmId"]))
    device.pull()
    request_reset(device)
    code = wait_for_reset_code(deployment, device)

    log = deployment.log_path.read_text()

    tokens = [device.session["accessToken"], device.session["refreshToken"]]
    private_values = [*tokens, code, PASSWORD, device.email, "North Block", "147.403"]
    assert "POST /sync/push" in log
    assert [value for value in private_values if value in log] == []
