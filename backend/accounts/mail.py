from django.core.mail import send_mail

from accounts.reset_codes import CODE_LIFETIME_MINUTES

DEFAULT_LANGUAGE = "en"

RESET_MAIL_BY_LANGUAGE = {
    "en": {
        "subject": "Your Rillbook code",
        "body": (
            "Enter this code in Rillbook to choose a new password:\n\n"
            "{code}\n\n"
            "It works once, for {minutes} minutes.\n"
            "If you did not ask for it, ignore this message. Your password stays the same.\n"
        ),
    },
    "es": {
        "subject": "Tu código de Rillbook",
        "body": (
            "Escribe este código en Rillbook para elegir una contraseña nueva:\n\n"
            "{code}\n\n"
            "Sirve una sola vez, durante {minutes} minutos.\n"
            "Si no lo has pedido, ignora este mensaje. Tu contraseña no cambia.\n"
        ),
    },
}


def send_reset_mail(*, email: str, code: str, language: str) -> None:
    language_code = language.partition("-")[0].lower()
    template = RESET_MAIL_BY_LANGUAGE.get(language_code, RESET_MAIL_BY_LANGUAGE[DEFAULT_LANGUAGE])
    send_mail(
        subject=template["subject"],
        message=template["body"].format(code=code, minutes=CODE_LIFETIME_MINUTES),
        from_email=None,
        recipient_list=[email],
    )
