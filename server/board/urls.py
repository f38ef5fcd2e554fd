from django.urls import path
from django.views.generic import RedirectView

from board.pages import BOARD_PATH, BoardLogoView, BoardView
from board.views import BoardCodeView

urlpatterns = [
    # The shortest address to type with a remote.
    path("tv", RedirectView.as_view(url=BOARD_PATH)),
    path("board", BoardView.as_view()),
    path("board/logo/<uuid:logo_id>", BoardLogoView.as_view()),
    path("board/code", BoardCodeView.as_view()),
]
