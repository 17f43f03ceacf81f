from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *

MIN_SECRET_KEY_LENGTH = 50
REDIS_CONNECT_TIMEOUT_SECONDS = 1


def get_required_variable(name: str) -> str:
    value: str = env.str(name, default="")
    if not value.strip():
        raise ImproperlyConfigured(f"Set the {name} environment variable.")
    return value


SECRET_KEY = get_required_variable("SECRET_KEY")
if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters.")

ALLOWED_HOSTS = [host.strip() for host in get_required_variable("ALLOWED_HOSTS").split(",")]
DATABASES = {"default": build_database_settings(get_required_variable("DATABASE_URL"))}
MEDIA_ROOT = get_required_variable("MEDIA_ROOT")

vars().update(env.email_url_config(get_required_variable("EMAIL_URL")))
EMAIL_TIMEOUT = 20
DEFAULT_FROM_EMAIL = get_required_variable("DEFAULT_FROM_EMAIL")

REDIS_URL = get_required_variable("REDIS_URL")
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            "hosts": [
                {
                    "address": REDIS_URL,
                    "socket_connect_timeout": REDIS_CONNECT_TIMEOUT_SECONDS,
                    # Must exceed the 5 seconds for which the layer blocks on a read.
                    "socket_timeout": 15,
                }
            ]
        },
    }
}

# A request that queues a task must fail quickly while Redis is down.
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_PUBLISH_RETRY_POLICY = {"max_retries": 1, "interval_start": 0}
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "max_retries": 0,
    "socket_connect_timeout": REDIS_CONNECT_TIMEOUT_SECONDS,
    "socket_timeout": 2,
}

# The reverse proxy terminates TLS, and sets X-Forwarded-Proto and X-Forwarded-For.
REST_FRAMEWORK = {**REST_FRAMEWORK, "NUM_PROXIES": env.int("PROXY_COUNT", default=1)}
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "common.log_formatting.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "INFO"},
    "loggers": {"django": {"handlers": [], "level": "INFO"}},
}
