from django.urls import path

from accounts import account_views, auth_views

urlpatterns = [
    path("auth/signup", auth_views.SignUpView.as_view()),
    path("auth/resend-code", auth_views.ResendCodeView.as_view()),
    path("auth/verify", auth_views.VerifyView.as_view()),
    path("auth/login", auth_views.LoginView.as_view()),
    path("auth/logout", auth_views.LogoutView.as_view()),
    path("auth/forgot-password", auth_views.ForgotPasswordView.as_view()),
    path("auth/reset-password", auth_views.ResetPasswordView.as_view()),
    path("account", account_views.AccountView.as_view()),
    path("account/deletion-preview", account_views.AccountDeletionPreviewView.as_view()),
    path("account/password", account_views.PasswordView.as_view()),
]
