from django.urls import path

from accounts import views

urlpatterns = [
    path("signup", views.SignUpView.as_view()),
    path("signin", views.SignInView.as_view()),
    path("refresh", views.RefreshView.as_view()),
    path("signout", views.SignOutView.as_view()),
    path("password-reset", views.PasswordResetView.as_view()),
    path("password-reset/confirm", views.PasswordResetConfirmView.as_view()),
    path("password-change", views.PasswordChangeView.as_view()),
    path("delete-account", views.DeleteAccountView.as_view()),
]
