from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import serializers
from accounts.authentication import get_session, get_user
from accounts.services.account import change_password, delete_account, update_profile
from accounts.services.credentials import CONFIRMATION_ERRORS
from accounts.services.entitlements import get_entitlement_status
from accounts.services.sessions import list_sessions, revoke_session
from core.errors import ErrorCode
from core.schema import describe_errors
from core.serializers import validate_request


class AccountView(APIView):
    delete_serializer_class = serializers.ConfirmationSerializer

    @extend_schema(
        operation_id="getAccount",
        responses={200: serializers.UserSerializer, **describe_errors(has_body=False)},
    )
    def get(self, request: Request) -> Response:
        """Returns the signed-in user."""
        return Response(serializers.UserSerializer(get_user(request)).data)

    @extend_schema(
        operation_id="updateAccount",
        request=serializers.ProfileSerializer,
        responses={200: serializers.UserSerializer, **describe_errors()},
    )
    def patch(self, request: Request) -> Response:
        """Changes the name and contact details."""
        changes = validate_request(serializers.ProfileSerializer, request)
        user = update_profile(user=get_user(request), changes=changes)
        return Response(serializers.UserSerializer(user).data)

    @extend_schema(
        operation_id="deleteAccount",
        responses={204: None, **describe_errors(*CONFIRMATION_ERRORS)},
    )
    def delete(self, request: Request) -> Response:
        """Deletes the account with its sessions, backup and photos."""
        confirmation = validate_request(self.delete_serializer_class, request)
        delete_account(user=get_user(request), **confirmation)
        return Response(status=HTTPStatus.NO_CONTENT)


class PasswordView(APIView):
    @extend_schema(
        operation_id="changePassword",
        request=serializers.PasswordChangeSerializer,
        responses={
            204: None,
            **describe_errors(
                ErrorCode.PASSWORD_TOO_SHORT, ErrorCode.PASSWORD_TOO_COMMON, *CONFIRMATION_ERRORS
            ),
        },
    )
    def put(self, request: Request) -> Response:
        """Sets the password and revokes the other sessions.

        Within 10 minutes of a sign-in by code, that session may omit the confirmation once.
        """
        change = validate_request(serializers.PasswordChangeSerializer, request)
        change_password(session=get_session(request), **change)
        return Response(status=HTTPStatus.NO_CONTENT)


class EntitlementView(APIView):
    @extend_schema(
        operation_id="getEntitlement",
        responses={200: serializers.EntitlementSerializer, **describe_errors(has_body=False)},
    )
    def get(self, request: Request) -> Response:
        """Returns whether the account has PRO now, and when the last grant ends or ended."""
        status = get_entitlement_status(user=get_user(request))
        return Response(serializers.EntitlementSerializer(status).data)


class SessionListView(APIView):
    @extend_schema(
        operation_id="listSessions",
        responses={
            200: serializers.SessionSerializer(many=True),
            **describe_errors(has_body=False),
        },
    )
    def get(self, request: Request) -> Response:
        """Lists the signed-in devices: the current one, then the others by last use."""
        sessions = list_sessions(current_session=get_session(request))
        return Response(serializers.SessionSerializer(sessions, many=True).data)


class SessionView(APIView):
    @extend_schema(
        operation_id="revokeSession",
        responses={204: None, **describe_errors(ErrorCode.NOT_FOUND, has_body=False)},
    )
    def delete(self, request: Request, session_id: UUID) -> Response:
        """Signs out one device."""
        revoke_session(user=get_user(request), session_id=session_id)
        return Response(status=HTTPStatus.NO_CONTENT)
