import secrets
import string
from datetime import timedelta

from django.utils import timezone
from django.utils.crypto import get_random_string, salted_hmac

from accounts.models import PasswordResetCode, User

CODE_LENGTH = 8
CODE_LIFETIME_MINUTES = 15
MAX_FAILED_ATTEMPT_COUNT = 5


def create_reset_code(*, user: User) -> str:
    """Return a new code, which replaces the user's earlier one. Only its hash is stored."""
    code = get_random_string(CODE_LENGTH, string.digits)
    PasswordResetCode.objects.update_or_create(
        user=user,
        defaults={
            "code_hash": _hash_code(code),
            "expires_at": timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
            "failed_attempt_count": 0,
        },
    )
    return code


def verify_reset_code(*, email: str, code: str) -> User | None:
    """Return the code's user, or count a failed attempt.

    The code stays locked until the caller's transaction ends, so parallel attempts all count.
    """
    reset_code = (
        PasswordResetCode.objects.select_for_update(of=["self"])
        .select_related("user")
        .filter(
            user__email=email,
            expires_at__gt=timezone.now(),
            failed_attempt_count__lt=MAX_FAILED_ATTEMPT_COUNT,
        )
        .first()
    )
    if reset_code is None:
        return None
    if secrets.compare_digest(reset_code.code_hash, _hash_code(code)):
        return reset_code.user
    reset_code.failed_attempt_count += 1
    reset_code.save(update_fields=["failed_attempt_count"])
    return None


def _hash_code(code: str) -> str:
    return salted_hmac("accounts.reset_code", code, algorithm="sha256").hexdigest()
