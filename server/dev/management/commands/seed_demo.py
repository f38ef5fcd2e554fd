from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from accounts.models import User
from dev.demo.seeding import add_demo_records, add_demo_technician, create_demo_workspace
from workspaces.models import Locale, list_all_permissions
from workspaces.plans import Plan


class Command(BaseCommand):
    help = "Creates a demo shop on the Business plan."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--email", default="demo@ditofeito.example")
        parser.add_argument("--locale", choices=Locale.values, default=Locale.PT_BR.value)

    def handle(self, *args: Any, email: str, locale: str, **options: Any) -> None:
        if User.objects.filter(email=email).exists():
            raise CommandError(f"{email} already exists. Sign in with it, or pass another --email.")
        owner = create_demo_workspace(email=email, locale=locale, plan=Plan.BUSINESS)
        add_demo_technician(owner=owner, permissions=list_all_permissions())
        add_demo_records(owner=owner)
        self.stdout.write(f"Sign in as {email}. The terminal of `npm run dev` prints the code.")
