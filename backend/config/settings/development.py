from config.settings.base import *

DEBUG = True
SECRET_KEY = "development-only-secret-key-which-protects-no-real-account"
# A phone reaches the development server by the computer's LAN address.
ALLOWED_HOSTS = ["*"]

DATABASE_URL = env.str("DATABASE_URL", default="postgresql:///rillbook")
DATABASES = {"default": build_database_settings(DATABASE_URL)}
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))

CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True
EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"
DEFAULT_FROM_EMAIL = "Rillbook <rillbook@localhost>"

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"]
CORS_EXPOSE_HEADERS = ["Retry-After"]

# Browser tests sign up many accounts from one address.
REST_FRAMEWORK = {
    **REST_FRAMEWORK,
    "DEFAULT_THROTTLE_RATES": dict.fromkeys(THROTTLE_RATES, "100/second"),
}
