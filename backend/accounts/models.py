import uuid

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.utils import timezone


class User(AbstractBaseUser):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    email = models.EmailField(unique=True, help_text="In lower case.")
    display_name = models.TextField(blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    objects = BaseUserManager["User"]()

    USERNAME_FIELD = "email"


class PasswordResetCode(models.Model):
    user = models.OneToOneField(User, primary_key=True, on_delete=models.CASCADE)
    code_hash = models.TextField()
    expires_at = models.DateTimeField()
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
