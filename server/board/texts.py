from typing import Any

from workspaces.models import Locale

TEXTS: dict[str, dict[str, Any]] = {
    Locale.PT_BR: {
        "title": "Painel de serviços",
        "updated": "Atualizado às",
        "stale": "Sem conexão. Dados de {time}",
        "columns": {
            "no_stage": "Sem etapa",
            "quote": "Orçamentos",
            "approved": "Aprovadas",
            "in_progress": "Em andamento",
            "completed": "Concluídas hoje",
        },
        "statuses": {
            "quote": "Orçamento",
            "approved": "Aprovada",
            "in_progress": "Em andamento",
            "completed": "Concluída",
        },
        "ages": ["hoje", "ontem", "{days} dias"],
        "order": "OS {number}",
        "more": "+{count} no app",
        "empty_column": "Nenhuma OS",
        "empty": {
            "title": "Tudo em dia",
            "message": "As novas ordens de serviço aparecem aqui sozinhas.",
        },
        "connect": {
            "title": "Digite o código do painel",
            "message": "Ele fica no app Ditofeito, em Ajustes › Painel de TV.",
            "label": "Código de 12 números",
            "action": "Abrir painel",
        },
        "errors": {
            "wrong_code": "Código não encontrado. Confira os 12 números no app.",
            "revoked": "O código desta TV foi trocado ou desativado. Digite o código atual.",
            "throttled": "Muitas tentativas. Espere uma hora e tente de novo.",
        },
        "paused": {
            "title": "Painel pausado",
            "message": "O painel faz parte do plano Pro. Ele volta sozinho quando o plano voltar.",
        },
    },
    Locale.EN: {
        "title": "Job board",
        "updated": "Updated at",
        "stale": "No connection. Data from {time}",
        "columns": {
            "no_stage": "No stage",
            "quote": "Quotes",
            "approved": "Approved",
            "in_progress": "In progress",
            "completed": "Completed today",
        },
        "statuses": {
            "quote": "Quote",
            "approved": "Approved",
            "in_progress": "In progress",
            "completed": "Completed",
        },
        "ages": ["today", "yesterday", "{days} days"],
        "order": "Order {number}",
        "more": "+{count} in the app",
        "empty_column": "No orders",
        "empty": {"title": "All caught up", "message": "New orders show up here by themselves."},
        "connect": {
            "title": "Enter the board code",
            "message": "It is in the Ditofeito app, under Settings › TV board.",
            "label": "12-digit code",
            "action": "Open board",
        },
        "errors": {
            "wrong_code": "Code not found. Check the 12 digits in the app.",
            "revoked": "This TV's code was replaced or turned off. Enter the current code.",
            "throttled": "Too many attempts. Wait an hour and try again.",
        },
        "paused": {
            "title": "Board paused",
            "message": "The board is part of the Pro plan. It comes back when the plan does.",
        },
    },
}
