"""The public web pages that the app stores require."""

import json
from pathlib import Path

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views import View
from django.views.decorators.http import require_safe

from accounts.serializers import CodeSignInSerializer, SendCodeSerializer
from accounts.services.account import delete_account_by_code
from accounts.services.sign_in import request_code
from core.error_handlers import convert_exception
from core.errors import ApiError, ErrorCode
from core.serializers import validate_data

# Written by `npm run generate:legal-text`, so that the app and these pages show the same text.
LEGAL_TEXT = json.loads((Path(__file__).parent / "generated/legal_text.json").read_bytes())

OUTAGE_MESSAGE = "The service is unavailable right now, and nothing was deleted. Try again soon."
MESSAGE_BY_ERROR_CODE = {
    ErrorCode.INVALID_CODE: "That code is not right. Check the newest e-mail and try again.",
    ErrorCode.CODE_EXPIRED: "That code has expired or was already used. Ask for a new one.",
    ErrorCode.CODE_ATTEMPTS_EXCEEDED: "That code was tried too often. Ask for a new one.",
    ErrorCode.TOO_MANY_CODE_FAILURES: "There were too many wrong codes. Try again in an hour.",
    ErrorCode.TOO_MANY_CODE_REQUESTS: "Too many codes were requested. Try again in an hour.",
    ErrorCode.MAIL_UNAVAILABLE: "E-mail cannot be sent right now. Try again in a few minutes.",
}


@require_safe
def show_document(request: HttpRequest, name: str) -> HttpResponse:
    return render(request, f"pages/{name}.html", {"document": LEGAL_TEXT[name]})


class AccountDeletionView(View):
    """Two forms: the first mails a code, and the second, which has a `code` field, deletes."""

    def get(self, request: HttpRequest) -> HttpResponse:
        return render(request, "pages/deletion_request.html")

    def post(self, request: HttpRequest) -> HttpResponse:
        has_code = "code" in request.POST
        try:
            return _confirm_deletion(request) if has_code else _send_code(request)
        except Exception as exception:
            error = convert_exception(exception)
            if error is None:
                raise
        template_name = "deletion_confirmation" if has_code else "deletion_request"
        context = {"email": request.POST.get("email", ""), "error": _describe_error(error)}
        return render(request, f"pages/{template_name}.html", context, status=error.code.status)


def _send_code(request: HttpRequest) -> HttpResponse:
    email = validate_data(SendCodeSerializer, request.POST)["email"]
    request_code(email=email)
    return render(request, "pages/deletion_confirmation.html", {"email": email})


def _confirm_deletion(request: HttpRequest) -> HttpResponse:
    form = validate_data(CodeSignInSerializer, request.POST)
    had_account = delete_account_by_code(email=form["email"], code=form["code"])
    context = {"email": form["email"], "had_account": had_account}
    return render(request, "pages/deletion_result.html", context)


def _describe_error(error: ApiError) -> str:
    if error.fields is None:
        return MESSAGE_BY_ERROR_CODE.get(error.code, OUTAGE_MESSAGE)
    if "email" in error.fields:
        return "Enter an e-mail address, such as name@example.com."
    return "Enter the six digits from the e-mail."
