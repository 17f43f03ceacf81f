from smtplib import SMTPRecipientsRefused, SMTPServerDisconnected
from unittest.mock import patch

import pytest
from kombu.exceptions import OperationalError

from accounts.tasks import send_reset_code
from testing.assertions import assert_error


def request_reset(client, email, **options):
    return client.post("/auth/password-reset", {"email": email, **options})


def test_mails_only_the_named_account(client, user, other_account, mailoutbox):
    response = request_reset(client, user.email.upper())

    assert (response.status_code, response.content) == (204, b"")
    assert [message.to for message in mailoutbox] == [[user.email]]


def test_unknown_email_gets_same_response_and_no_mail(client, mailoutbox):
    response = request_reset(client, "unknown@example.com")

    assert (response.status_code, response.content) == (204, b"")
    assert mailoutbox == []


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [
        ("es-MX", "Tu código de Rillbook"),
        ("en", "Your Rillbook code"),
        ("sv", "Your Rillbook code"),
    ],
)
def test_mail_follows_language(client, user, mailoutbox, language, expected_subject):
    request_reset(client, user.email, language=language)

    assert mailoutbox[0].subject == expected_subject


def test_reports_unreachable_broker(client, user):
    with patch.object(send_reset_code, "delay", side_effect=OperationalError):
        response = request_reset(client, user.email)

    assert_error(response, 503, "service_unavailable")


def test_task_retries_after_smtp_failure(user):
    with patch("accounts.mail.send_mail", side_effect=[SMTPServerDisconnected, 1]) as send_mail:
        send_reset_code.apply(kwargs={"email": user.email}, throw=False)

    assert send_mail.call_count == 2


def test_task_does_not_retry_refused_address(user):
    with patch("accounts.mail.send_mail", side_effect=SMTPRecipientsRefused({})) as send_mail:
        send_reset_code.apply(kwargs={"email": user.email}, throw=False)

    assert send_mail.call_count == 1
