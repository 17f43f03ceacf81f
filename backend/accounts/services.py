from django.contrib.auth import authenticate, password_validation
from django.core.exceptions import ValidationError as DjangoValidationError
from django.db import IntegrityError, transaction
from rest_framework.exceptions import AuthenticationFailed, ValidationError
from rest_framework.fields import get_error_detail
from rest_framework_simplejwt.token_blacklist.models import OutstandingToken

from accounts.models import PasswordResetCode, User
from accounts.reset_codes import verify_reset_code
from accounts.sessions import Session, create_session
from farms.models import Farm
from farms.selectors import lock_farm


def sign_up(*, email: str, password: str, display_name: str = "") -> Session:
    user = User(email=email, display_name=display_name)
    _validate_new_password(user=user, password=password, field="password")
    user.set_password(password)
    with transaction.atomic():
        try:
            user.save()
        except IntegrityError as error:
            raise ValidationError(
                {"email": "An account with this email exists."}, code="email_taken"
            ) from error
        Farm.objects.create(owner=user)
        return create_session(user=user)


def sign_in(*, email: str, password: str) -> Session:
    user = authenticate(email=email, password=password)
    if user is None:
        raise AuthenticationFailed("The email or password is wrong.", code="invalid_credentials")
    return create_session(user=user)


def change_password(*, user: User, current_password: str, new_password: str) -> Session:
    _verify_password(user=user, password=current_password, field="currentPassword")
    return _replace_password(user=user, new_password=new_password)


def reset_password(*, email: str, code: str, new_password: str) -> Session:
    with transaction.atomic():
        user = verify_reset_code(email=email, code=code)
        if user is not None:
            return _replace_password(user=user, new_password=new_password)
    # Raised after the commit, which stores the failed attempt.
    raise ValidationError({"code": "The code is wrong or has expired."}, code="invalid_code")


def delete_account(*, user: User, password: str) -> None:
    """Delete the user and, by cascade, the farm with its rows, revisions and photos."""
    _verify_password(user=user, password=password, field="password")
    with transaction.atomic():
        lock_farm(owner=user)
        OutstandingToken.objects.filter(user=user).delete()
        user.delete()


@transaction.atomic
def _replace_password(*, user: User, new_password: str) -> Session:
    """Store the password, which revokes all earlier tokens (see CHECK_REVOKE_TOKEN)."""
    _validate_new_password(user=user, password=new_password, field="newPassword")
    PasswordResetCode.objects.filter(user=user).delete()
    user.set_password(new_password)
    user.save(update_fields=["password"])
    return create_session(user=user)


def _verify_password(*, user: User, password: str, field: str) -> None:
    if not user.check_password(password):
        raise ValidationError({field: "The password is wrong."}, code="wrong_password")


def _validate_new_password(*, user: User, password: str, field: str) -> None:
    try:
        password_validation.validate_password(password, user)
    except DjangoValidationError as error:
        raise ValidationError({field: get_error_detail(error)}) from error
