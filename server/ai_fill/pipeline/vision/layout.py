"""Puts text boxes in reading order."""

from collections.abc import Collection, Sequence
from dataclasses import replace

from ai_fill.pipeline.vision.geometry import TextBox, average_angles

# Distances in line heights.
MAX_ROW_OFFSET = 0.55
MAX_AMOUNT_ROW_OFFSET = 1.0
MIN_MERGE_OVERLAP = 0.1
MAX_MERGE_OFFSET = 0.3
MAX_HORIZONTAL_OVERLAP = 1.5
MAX_OVERLAP_FRACTION = 0.8
# Makes a box link to its nearest neighbor in a row of three or more.
GAP_COST = 0.05


def merge_overlapping_boxes(boxes: Sequence[TextBox]) -> list[TextBox]:
    """Merge the boxes that overlap within a line, so that no character is read twice."""
    merged_boxes: list[TextBox] = []
    for box in boxes:
        for other in [other for other in merged_boxes if _overlap_in_line(other, box)]:
            merged_boxes.remove(other)
            box = other.extend(box) if other.width >= box.width else box.extend(other)
        merged_boxes.append(box)
    return merged_boxes


def group_rows(boxes: Sequence[TextBox], amount_boxes: Collection[TextBox]) -> list[list[TextBox]]:
    """Return rows from top to bottom, each from left to right.

    A box of `amount_boxes` may lie further from its row, because a handwritten price column drifts.
    """
    rows = {box: [box] for box in boxes}
    for left, right in _rank_links(boxes, amount_boxes):
        left_row, right_row = rows[left], rows[right]
        if not any(_are_stacked(first, second) for first in left_row for second in right_row):
            merged_row = left_row + right_row
            rows.update(dict.fromkeys(merged_row, merged_row))

    page = TextBox(0, 0, 1, 1, average_angles((box.width**2, box.angle) for box in boxes))
    distinct_rows = [
        sorted(row, key=lambda box: page.get_offset(box)[0])
        for box, row in rows.items()
        if box == row[0]
    ]
    return sorted(distinct_rows, key=lambda row: page.get_offset(row[0])[1])


def _rank_links(
    boxes: Sequence[TextBox], amount_boxes: Collection[TextBox]
) -> list[tuple[TextBox, TextBox]]:
    """Return the (left, right) pairs that may share a row, best aligned first."""
    costs = {}
    for left in boxes:
        baseline = replace(left, angle=_estimate_local_angle(left, boxes))
        for right in boxes:
            line_height = (left.height + right.height) / 2
            along, below = baseline.get_offset(right)
            offset = abs(below) / line_height
            max_offset = MAX_AMOUNT_ROW_OFFSET if right in amount_boxes else MAX_ROW_OFFSET
            if along > 0 and offset <= max_offset:
                costs[left, right] = offset + GAP_COST * left.get_gap(right) / line_height
    return sorted(costs, key=costs.__getitem__)


def _estimate_local_angle(box: TextBox, boxes: Sequence[TextBox]) -> float:
    """Average the angles of long lines near `box`. Perspective varies the angle over a page."""
    return average_angles(
        (other.width**2 / (1 + (box.get_offset(other)[1] / box.height / 2) ** 2), other.angle)
        for other in boxes
    )


def _overlap_in_line(first: TextBox, second: TextBox) -> bool:
    line_height = min(first.height, second.height)
    return (
        -first.get_gap(second) > MIN_MERGE_OVERLAP * line_height
        and abs(first.get_offset(second)[1]) <= MAX_MERGE_OFFSET * line_height
    )


def _are_stacked(first: TextBox, second: TextBox) -> bool:
    max_overlap = min(
        MAX_HORIZONTAL_OVERLAP * first.height, MAX_OVERLAP_FRACTION * min(first.width, second.width)
    )
    return -first.get_gap(second) > max_overlap
