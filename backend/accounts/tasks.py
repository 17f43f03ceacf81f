import logging
from smtplib import SMTPRecipientsRefused

from celery import shared_task
from django.core.management import call_command
from django.utils import timezone

from accounts.mail import DEFAULT_LANGUAGE, send_reset_mail
from accounts.models import PasswordResetCode, User
from accounts.reset_codes import create_reset_code

logger = logging.getLogger(__name__)


@shared_task(autoretry_for=(OSError,), retry_backoff=10, max_retries=4)
def send_reset_code(*, email: str, language: str = DEFAULT_LANGUAGE) -> None:
    """Mail a reset code if `email` has an account.

    The lookup is in the task so that the request takes the same time for every address, and
    so that the code never passes through the broker.
    """
    user = User.objects.filter(email=email).first()
    if user is None:
        return
    try:
        send_reset_mail(email=user.email, code=create_reset_code(user=user), language=language)
    except SMTPRecipientsRefused:
        logger.warning("The SMTP server refused the address of user %s.", user.id)


@shared_task
def delete_expired_credentials() -> None:
    call_command("flushexpiredtokens")
    PasswordResetCode.objects.filter(expires_at__lte=timezone.now()).delete()
