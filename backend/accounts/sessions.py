from contextlib import suppress
from dataclasses import dataclass
from typing import cast
from uuid import UUID

from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken, Token

from accounts.models import User
from farms.selectors import get_farm


@dataclass(frozen=True)
class Session:
    access_token: str
    refresh_token: str
    user: User
    farm_id: UUID


def create_session(*, user: User) -> Session:
    farm_id = get_farm(owner=user).id
    token = RefreshToken.for_user(user)
    return Session(
        access_token=str(token.access_token), refresh_token=str(token), user=user, farm_id=farm_id
    )


def refresh_access_token(*, refresh_token: str) -> str:
    token = _parse_refresh_token(refresh_token)
    authenticate_token(token)
    return str(token.access_token)


def revoke_refresh_token(*, refresh_token: str) -> None:
    """Revoke the token. One that is already unusable is no error, so a retry succeeds."""
    with suppress(TokenError):
        _parse_refresh_token(refresh_token).blacklist()


def authenticate_token(token: Token) -> User:
    """Return the token's user. Raises if the account is deleted or its password has changed."""
    return cast(User, JWTAuthentication().get_user(token))


def get_authenticated_user(request: Request) -> User:
    return cast(User, request.user)


def _parse_refresh_token(encoded_token: str) -> RefreshToken:
    # Simple JWT annotates the encoded token as Token.
    return RefreshToken(encoded_token)  # type: ignore[arg-type]
