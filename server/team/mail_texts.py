from accounts.mail import MailContent
from workspaces.models import Locale, Member


def build_invitation_mail(invitation: Member, inviter_name: str) -> MailContent:
    workspace = invitation.workspace
    team_name = workspace.name or inviter_name
    if workspace.locale == Locale.PT_BR:
        return MailContent(
            locale=workspace.locale,
            subject=f"{inviter_name} convidou você para a equipe no Ditofeito",
            heading=f"Convite de {team_name}",
            introduction=(
                f"{inviter_name} chamou você para cuidar das ordens de serviço com a equipe. "
                "Instale o app Ditofeito no celular e entre com este e-mail:"
            ),
            highlight=invitation.email,
            instructions="O convite aparece assim que você entrar. Não precisa de senha.",
            footer="Não conhece quem convidou? Pode ignorar este e-mail.",
        )
    return MailContent(
        locale=workspace.locale,
        subject=f"{inviter_name} invited you to their team on Ditofeito",
        heading=f"An invitation from {team_name}",
        introduction=(
            f"{inviter_name} asked you to handle work orders with the team. "
            "Install the Ditofeito app on your phone and sign in with this email:"
        ),
        highlight=invitation.email,
        instructions="The invitation appears as soon as you sign in. You need no password.",
        footer="Don't know the sender? You can ignore this email.",
    )
