from django.core.mail import EmailMessage
from django.core.mail.backends import console


class SubjectConsoleBackend(console.EmailBackend):
    """Prints one line per message. The subject of a sign-in e-mail contains its code."""

    def write_message(self, message: EmailMessage) -> None:
        self.stream.write(f"E-mail to {', '.join(message.to)}: {message.subject}\n")
