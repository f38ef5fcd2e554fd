from accounts.mail import MailContent
from workspaces.models import Locale


def build_code_mail(code: str, locale: str) -> MailContent:
    if locale == Locale.PT_BR:
        return MailContent(
            locale=locale,
            subject=f"{code} é o seu código do Ditofeito",
            heading="Seu código de acesso",
            introduction="Digite este código no Ditofeito para entrar:",
            highlight=code,
            instructions="Ele vale por 10 minutos e funciona uma vez só. Não passe para ninguém.",
            footer="Não pediu este código? Pode ignorar este e-mail. Sem o código, ninguém entra.",
        )
    return MailContent(
        locale=locale,
        subject=f"{code} is your Ditofeito code",
        heading="Your sign-in code",
        introduction="Enter this code in Ditofeito to sign in:",
        highlight=code,
        instructions="It is valid for 10 minutes and works once. Don't share it with anyone.",
        footer="Didn't ask for this code? Ignore this email. No one signs in without the code.",
    )
