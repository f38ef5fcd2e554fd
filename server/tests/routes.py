"""Lists the server's routes, each with the access rule that it declares.

A DRF view declares its rule through `permission_classes`. Any other view is listed in its app's
`tests/access_rules.py`, by route prefix: `ACCESS_RULES = {"l/": Rule.CREDENTIAL}`.
"""

import re
import runpy
from dataclasses import dataclass
from enum import Enum, auto
from functools import cache

from django.urls import URLResolver, get_resolver
from rest_framework.permissions import AllowAny

from config.env import BASE_DIRECTORY
from core.permissions import DenyAll
from workspaces.permissions import IsMember

HTTP_METHODS = ["get", "post", "put", "patch", "delete"]


class Rule(Enum):
    PUBLIC = auto()
    MEMBER = auto()
    # Another credential: a guest token, an API key, a link token, a board code, a signature.
    CREDENTIAL = auto()


@dataclass(frozen=True)
class Route:
    method: str
    pattern: str
    view: object

    def __str__(self):
        return f"{self.method.upper()} /{self.pattern}"

    def get_view_option(self, name):
        default = getattr(getattr(self.view, "cls", None), name, [])
        return getattr(self.view, "initkwargs", {}).get(name, default)

    def list_permissions(self, base_class):
        permissions = self.get_view_option("permission_classes")
        return [permission for permission in permissions if isinstance(permission(), base_class)]

    def accepts(self, authentication_class):
        return authentication_class in self.get_view_option("authentication_classes")

    def build_path(self, value):
        path = re.sub(r"<int:\w+>", "1", self.pattern)
        return "/" + re.sub(r"\(\?P<[^)]+\)|<[^>]+>", value, path).replace("^", "").rstrip("$")

    @property
    def rule(self):
        if self.list_permissions(IsMember):
            return Rule.MEMBER
        if prefixes := [prefix for prefix in load_rule_tables() if self.pattern.startswith(prefix)]:
            return load_rule_tables()[max(prefixes, key=len)]
        if self.list_permissions(DenyAll) or not self.list_permissions(object):
            return None
        return Rule.PUBLIC if self.list_permissions(AllowAny) else Rule.CREDENTIAL


@cache
def load_rule_tables():
    rules = {}
    for path in BASE_DIRECTORY.glob("*/tests/access_rules.py"):
        rules |= runpy.run_path(path)["ACCESS_RULES"]
    return rules


def list_methods(view):
    if actions := getattr(view, "actions", None):
        return [method for method in HTTP_METHODS if method in actions]
    if view_class := getattr(view, "view_class", None):
        return [method for method in HTTP_METHODS if hasattr(view_class, method)]
    return ["get", "post"]


def list_routes(resolver=None, prefix=""):
    routes = []
    for entry in (resolver or get_resolver()).url_patterns:
        pattern = prefix + str(entry.pattern)
        if isinstance(entry, URLResolver):
            routes += list_routes(entry, pattern)
        else:
            routes += [
                Route(method, pattern, entry.callback) for method in list_methods(entry.callback)
            ]
    return routes
