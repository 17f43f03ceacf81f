from config.settings.development import *

DEBUG = False

DATABASES["default"]["TEST"] = {"NAME": f"{DATABASES['default']['NAME']}_pytest"}

CELERY_TASK_EAGER_PROPAGATES = True
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
REST_FRAMEWORK = {
    **REST_FRAMEWORK,
    "DEFAULT_THROTTLE_RATES": THROTTLE_RATES,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}
