from django.db import models


def build_choice_constraint(field: str, choices: type[models.Choices]) -> models.CheckConstraint:
    """Returns a CHECK constraint that limits the column `field` to the values of `choices`."""
    return models.CheckConstraint(
        name=f"%(class)s_{field}_valid", condition=models.Q(**{f"{field}__in": choices.values})
    )
