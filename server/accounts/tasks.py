"""Celery discovers this module: the imports register the app's tasks with a worker."""

from accounts.deletion import delete_media, revoke_apple_grant
from accounts.email_codes import delete_expired_challenges
from accounts.mail import deliver_mail
from accounts.oauth import delete_expired_attempts
from accounts.sessions import delete_expired_sessions
from core.periodic import register_periodic_job

__all__ = ["delete_media", "deliver_mail", "revoke_apple_grant"]

register_periodic_job(delete_expired_attempts)
register_periodic_job(delete_expired_challenges)
register_periodic_job(delete_expired_sessions)
