from dataclasses import replace

from hypothesis import given
from hypothesis import strategies as st

from ai_fill.pipeline.vision.geometry import TextBox
from ai_fill.pipeline.vision.layout import group_rows, merge_overlapping_boxes


def build_table(angle=0.0, price_offset=0):
    """Return three rows of quantity, name and price boxes, 70 pixels apart."""
    origin = TextBox(0, 0, 60, 40, angle)
    return [
        [
            origin.translate(0, y),
            replace(origin.translate(250, y), width=380),
            origin.translate(900, y + price_offset),
        ]
        for y in (0, 70, 140)
    ]


@given(angle=st.floats(-3.14, 3.14), order=st.permutations(range(9)))
def test_orders_a_table_at_any_angle(angle, order):
    table = build_table(angle)
    assert group_rows([table[index // 3][index % 3] for index in order], set()) == table


def test_keeps_a_drifting_price_column_with_its_rows():
    table = build_table(price_offset=30)
    boxes = [box for row in table for box in row]
    assert group_rows(boxes, {row[-1] for row in table}) == table


def test_merges_boxes_that_share_characters():
    boxes = [TextBox(50, 0, 100, 40), TextBox(110, 0, 60, 40)]
    assert merge_overlapping_boxes(boxes) == [TextBox(70, 0, 140, 40)]


def test_keeps_crowded_lines_apart():
    upper, lower = TextBox(200, 0, 400, 40), TextBox(220, 20, 400, 40)
    assert group_rows([lower, upper], set()) == [[upper], [lower]]
