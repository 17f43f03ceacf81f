from django.utils import timezone
from rest_framework_simplejwt.token_blacklist.models import OutstandingToken

from accounts.models import PasswordResetCode
from accounts.reset_codes import create_reset_code
from accounts.tasks import delete_expired_credentials


def test_deletes_only_expired_tokens(device, other_account):
    OutstandingToken.objects.filter(user=device.user).update(expires_at=timezone.now())

    delete_expired_credentials()

    assert OutstandingToken.objects.get().user == other_account.user


def test_deletes_only_expired_codes(user, other_account):
    create_reset_code(user=user)
    PasswordResetCode.objects.update(expires_at=timezone.now())
    create_reset_code(user=other_account.user)

    delete_expired_credentials()

    assert PasswordResetCode.objects.get().user == other_account.user
