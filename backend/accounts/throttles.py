from hashlib import sha256

from django.db import connection, transaction
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle
from rest_framework.views import APIView


class AtomicThrottle(SimpleRateThrottle):
    """Counts requests by client address, under a lock that all server processes share."""

    def get_subject(self, request: Request) -> str:
        return str(self.get_ident(request))

    def get_cache_key(self, request: Request, view: APIView) -> str:
        subject_hash = sha256(self.get_subject(request).encode(errors="replace")).hexdigest()
        return f"throttle:{self.scope}:{subject_hash}"

    def allow_request(self, request: Request, view: APIView) -> bool:
        cache_key = self.get_cache_key(request, view)
        # DRF reads and then writes the counter, so parallel requests would overwrite each other.
        with transaction.atomic(), connection.cursor() as cursor:
            cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [cache_key])
            if not super().allow_request(request, view):
                # Raising skips the view's later throttles, so a blocked address adds no counters.
                view.throttled(request, self.wait() or 0)
        return True


class EmailThrottle(AtomicThrottle):
    """Counts requests for one account, from any number of client addresses."""

    def get_subject(self, request: Request) -> str:
        email = request.data.get("email") if isinstance(request.data, dict) else None
        return email.strip().lower() if isinstance(email, str) else super().get_subject(request)


class SignUpThrottle(AtomicThrottle):
    scope = "sign_up_by_address"


class CredentialsThrottle(AtomicThrottle):
    scope = "credentials_by_address"


class TokenThrottle(AtomicThrottle):
    scope = "token_by_address"


class SignInEmailThrottle(EmailThrottle):
    scope = "sign_in_by_email"


class PasswordResetEmailThrottle(EmailThrottle):
    scope = "password_reset_by_email"


class PasswordCheckThrottle(AtomicThrottle):
    scope = "password_check_by_user"

    def get_subject(self, request: Request) -> str:
        return str(request.user.pk)
