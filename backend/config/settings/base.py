from datetime import timedelta
from pathlib import Path
from typing import Any

import environ
from celery.schedules import crontab

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]


def build_database_settings(database_url: str) -> dict[str, Any]:
    database: dict[str, Any] = env.db_url_config(database_url)
    # Under ASGI each request has its own thread, so only a pool bounds the connection count.
    database.setdefault("OPTIONS", {})["pool"] = {
        "min_size": 1,
        "max_size": env.int("DATABASE_POOL_SIZE", default=8),
        "max_idle": 60,
        "timeout": 20,
    }
    database["CONN_HEALTH_CHECKS"] = True
    return database


INSTALLED_APPS = [
    "daphne",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework",
    "rest_framework_simplejwt.token_blacklist",
    "django_filters",
    "drf_spectacular",
    "accounts",
    "farms",
    "sync",
    "photos",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
APPEND_SLASH = False
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

# The limit of a JSON body. Photos are read as a stream and have their own.
DATA_UPLOAD_MAX_MEMORY_SIZE = 5 * 1024 * 1024

# Holds the throttle counters, which all processes share and which must work without Redis.
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.db.DatabaseCache",
        "LOCATION": "django_cache",
        "OPTIONS": {"MAX_ENTRIES": 100_000},
    }
}

# A retried upload replaces the file that an interrupted one left, instead of orphaning it.
STORAGES = {
    "default": {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {"allow_overwrite": True},
    }
}

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator",
        "OPTIONS": {"user_attributes": ["email", "display_name"]},
    },
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=180),
    # Binds each token to the password hash, so a new password revokes every earlier token.
    "CHECK_REVOKE_TOKEN": True,
}

THROTTLE_RATES = {
    "sign_up_by_address": "20/hour",
    "credentials_by_address": "30/minute",
    "token_by_address": "120/minute",
    "sign_in_by_email": "30/hour",
    "password_reset_by_email": "5/hour",
    "password_check_by_user": "10/hour",
}

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["rest_framework_simplejwt.authentication.JWTAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["common.parsers.DepthLimitedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "common.negotiation.IgnoreAcceptNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_THROTTLE_RATES": THROTTLE_RATES,
    "EXCEPTION_HANDLER": "common.errors.handle_exception",
    "NUM_PROXIES": 0,
    # An error message can quote a lone surrogate from the request, which UTF-8 cannot encode.
    "UNICODE_JSON": False,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Rillbook API",
    "DESCRIPTION": "Accounts, record sync and meter photos for the Rillbook app.",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        "ArchiveStatus": "farms.models.ArchiveStatus",
        "ChangeOperation": "sync.models.Operation",
        "ChangeOutcome": "sync.models.Outcome",
        "ChangeStatus": "sync.serializers.CHANGE_STATUSES",
        "TableName": "sync.tables.TABLE_NAMES",
    },
}

CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE = {
    "delete-expired-credentials": {
        "task": "accounts.tasks.delete_expired_credentials",
        "schedule": crontab(hour=3, minute=0),
    },
    "create-missing-thumbnails": {
        "task": "photos.tasks.create_missing_thumbnails",
        "schedule": crontab(hour=3, minute=15),
    },
    "delete-unreferenced-photos": {
        "task": "photos.tasks.delete_unreferenced_photos",
        "schedule": crontab(hour=3, minute=30),
    },
}
