from typing import Any

from django import forms

MAX_COMMENT_LENGTH = 2000
RATING_VALUES = range(1, 6)


class CommentField(forms.CharField):
    def __init__(self) -> None:
        super().__init__(required=False, max_length=MAX_COMMENT_LENGTH)

    def to_python(self, value: Any) -> str:
        # A browser counts a line break as one character for `maxlength`, and submits two.
        return (super().to_python(value) or "").replace("\r\n", "\n")


class QuoteDecisionForm(forms.Form):
    revision = forms.IntegerField()
    comment = CommentField()


class RatingForm(forms.Form):
    rating = forms.IntegerField(min_value=min(RATING_VALUES), max_value=max(RATING_VALUES))
    comment = CommentField()


class PaymentReportForm(forms.Form):
    payment_request_id = forms.UUIDField()
