from drf_spectacular.utils import extend_schema
from kombu.exceptions import OperationalError as BrokerError
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import serializers, services, sessions, tasks, throttles
from common.errors import ServiceUnavailable
from common.serializers import describe_errors, validate_input
from common.views import PublicView

COMMON_ERRORS = describe_errors(400, 413, 415, 429)


class SignUpView(PublicView):
    throttle_classes = [throttles.SignUpThrottle]

    @extend_schema(
        operation_id="signUp",
        request=serializers.SignUpSerializer,
        responses={201: serializers.SessionSerializer, **COMMON_ERRORS},
    )
    def post(self, request: Request) -> Response:
        """Create an account and fix the id of its farm."""
        session = services.sign_up(**validate_input(serializers.SignUpSerializer, request.data))
        return Response(serializers.SessionSerializer(session).data, status.HTTP_201_CREATED)


class SignInView(PublicView):
    throttle_classes = [throttles.CredentialsThrottle, throttles.SignInEmailThrottle]

    @extend_schema(
        operation_id="signIn",
        request=serializers.SignInSerializer,
        responses={200: serializers.SessionSerializer, **COMMON_ERRORS, **describe_errors(401)},
    )
    def post(self, request: Request) -> Response:
        """Exchange an email and a password for a session."""
        session = services.sign_in(**validate_input(serializers.SignInSerializer, request.data))
        return Response(serializers.SessionSerializer(session).data)


class RefreshView(PublicView):
    throttle_classes = [throttles.TokenThrottle]

    @extend_schema(
        operation_id="refreshAccessToken",
        request=serializers.RefreshTokenSerializer,
        responses={200: serializers.AccessTokenSerializer, **COMMON_ERRORS, **describe_errors(401)},
    )
    def post(self, request: Request) -> Response:
        """Issue an access token. The refresh token is not rotated."""
        values = validate_input(serializers.RefreshTokenSerializer, request.data)
        return Response({"accessToken": sessions.refresh_access_token(**values)})


class SignOutView(PublicView):
    throttle_classes = [throttles.TokenThrottle]

    @extend_schema(
        operation_id="signOut",
        request=serializers.RefreshTokenSerializer,
        responses={204: None, **COMMON_ERRORS},
    )
    def post(self, request: Request) -> Response:
        """Revoke one refresh token."""
        values = validate_input(serializers.RefreshTokenSerializer, request.data)
        sessions.revoke_refresh_token(**values)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetView(PublicView):
    throttle_classes = [throttles.CredentialsThrottle, throttles.PasswordResetEmailThrottle]

    @extend_schema(
        operation_id="requestPasswordReset",
        request=serializers.PasswordResetSerializer,
        responses={204: None, **COMMON_ERRORS, **describe_errors(503)},
    )
    def post(self, request: Request) -> Response:
        """Mail a reset code. The response is the same whether or not the account exists."""
        values = validate_input(serializers.PasswordResetSerializer, request.data)
        try:
            tasks.send_reset_code.delay(**values)
        except BrokerError as error:
            raise ServiceUnavailable("The mail queue is unreachable.") from error
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetConfirmView(PublicView):
    throttle_classes = [throttles.CredentialsThrottle]

    @extend_schema(
        operation_id="confirmPasswordReset",
        request=serializers.PasswordResetConfirmSerializer,
        responses={200: serializers.SessionSerializer, **COMMON_ERRORS},
    )
    def post(self, request: Request) -> Response:
        """Set a new password with a mailed code, and revoke all earlier tokens."""
        values = validate_input(serializers.PasswordResetConfirmSerializer, request.data)
        return Response(serializers.SessionSerializer(services.reset_password(**values)).data)


class PasswordChangeView(APIView):
    throttle_classes = [throttles.PasswordCheckThrottle]

    @extend_schema(
        operation_id="changePassword",
        request=serializers.PasswordChangeSerializer,
        responses={200: serializers.SessionSerializer, **COMMON_ERRORS, **describe_errors(401)},
    )
    def post(self, request: Request) -> Response:
        """Set a new password, and revoke all earlier tokens."""
        values = validate_input(serializers.PasswordChangeSerializer, request.data)
        session = services.change_password(user=sessions.get_authenticated_user(request), **values)
        return Response(serializers.SessionSerializer(session).data)


class DeleteAccountView(APIView):
    throttle_classes = [throttles.PasswordCheckThrottle]

    @extend_schema(
        operation_id="deleteAccount",
        request=serializers.DeleteAccountSerializer,
        responses={204: None, **COMMON_ERRORS, **describe_errors(401)},
    )
    def post(self, request: Request) -> Response:
        """Delete the account with its records, revisions and photos."""
        values = validate_input(serializers.DeleteAccountSerializer, request.data)
        services.delete_account(user=sessions.get_authenticated_user(request), **values)
        return Response(status=status.HTTP_204_NO_CONTENT)
