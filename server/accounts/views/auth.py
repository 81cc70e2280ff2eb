from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts import serializers
from accounts.services.credentials import CODE_ERRORS, PASSWORD_ERRORS
from accounts.services.sessions import refresh_session, sign_out
from accounts.services.sign_in import request_code, sign_in_with_code, sign_in_with_password
from core.errors import ErrorCode
from core.schema import describe_errors
from core.serializers import validate_request
from core.views import PublicAPIView


class CodeRequestView(PublicAPIView):
    @extend_schema(
        operation_id="requestCode",
        request=serializers.SendCodeSerializer,
        responses={
            204: None,
            **describe_errors(
                ErrorCode.TOO_MANY_CODE_REQUESTS, ErrorCode.MAIL_UNAVAILABLE, requires_token=False
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Mails a six-digit code. The response is the same for known and unknown addresses."""
        request_code(**validate_request(serializers.SendCodeSerializer, request))
        return Response(status=HTTPStatus.NO_CONTENT)


class CodeSignInView(PublicAPIView):
    @extend_schema(
        operation_id="signInWithCode",
        request=serializers.CodeSignInSerializer,
        responses={
            200: serializers.SignInSerializer,
            **describe_errors(*CODE_ERRORS, requires_token=False),
        },
    )
    def post(self, request: Request) -> Response:
        """Starts a session. The first verified code of an address creates its account."""
        sign_in = sign_in_with_code(**validate_request(serializers.CodeSignInSerializer, request))
        return Response(serializers.SignInSerializer(sign_in).data)


class PasswordSignInView(PublicAPIView):
    @extend_schema(
        operation_id="signInWithPassword",
        request=serializers.PasswordSignInSerializer,
        responses={
            200: serializers.SignInSerializer,
            **describe_errors(*PASSWORD_ERRORS, requires_token=False),
        },
    )
    def post(self, request: Request) -> Response:
        """Starts a session for an account that has a password."""
        credentials = validate_request(serializers.PasswordSignInSerializer, request)
        return Response(serializers.SignInSerializer(sign_in_with_password(**credentials)).data)


class RefreshView(PublicAPIView):
    @extend_schema(
        operation_id="refreshSession",
        request=serializers.RefreshTokenSerializer,
        responses={
            200: serializers.TokenPairSerializer,
            **describe_errors(
                ErrorCode.INVALID_TOKEN, ErrorCode.SESSION_ENDED, requires_token=False
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Rotates the refresh token.

        The previous token returns the same successor until that successor is used. Any older token
        revokes the session.
        """
        tokens = refresh_session(**validate_request(serializers.RefreshTokenSerializer, request))
        return Response(serializers.TokenPairSerializer(tokens).data)


class SignOutView(PublicAPIView):
    @extend_schema(
        operation_id="signOut",
        request=serializers.RefreshTokenSerializer,
        responses={204: None, **describe_errors(ErrorCode.INVALID_TOKEN, requires_token=False)},
    )
    def post(self, request: Request) -> Response:
        """Revokes the session of a refresh token. It also succeeds if the session has ended."""
        sign_out(**validate_request(serializers.RefreshTokenSerializer, request))
        return Response(status=HTTPStatus.NO_CONTENT)
