from django.urls import path

from accounts.views import account, auth

urlpatterns = [
    path("auth/code/request", auth.CodeRequestView.as_view()),
    path("auth/code/verify", auth.CodeSignInView.as_view()),
    path("auth/password", auth.PasswordSignInView.as_view()),
    path("auth/refresh", auth.RefreshView.as_view()),
    path("auth/sign-out", auth.SignOutView.as_view()),
    path("account", account.AccountView.as_view()),
    path("account/password", account.PasswordView.as_view()),
    path("account/entitlement", account.EntitlementView.as_view()),
    path("account/sessions", account.SessionListView.as_view()),
    path("account/sessions/<uuid:session_id>", account.SessionView.as_view()),
]
