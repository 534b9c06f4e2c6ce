"""One month in a metal workshop, through the API. Each test checks the figures after one event."""

import pytest

from tests.support.api import create_company
from tests.support.metal_workshop import MetalWorkshop as Workshop

# In order. A positive balance is owed to the workshop.
EXPECTED_FIGURES = {
    Workshop.record_opening_figures: {"HM-001": "300", "HM-002": "1000", "customer": "10000.00"},
    Workshop.order_200_cabinets: {"order": "open"},
    Workshop.receive_460_kg_after_a_typing_error: {
        "HM-001": "760",
        "supplier": "-13087.00",
        "purchase": "partial",
    },
    Workshop.attempt_to_receive_more_than_ordered: {"HM-001": "760", "supplier": "-13087.00"},
    Workshop.raise_the_line_and_receive_the_second_delivery: {
        "HM-001": "1343.5",
        "supplier": "-29687.58",
        "purchase": "received",
    },
    Workshop.produce_200_bodies: {
        "YM-001": "200",
        "HM-001": "927.5",
        "body_work_order": "done",
        "critical_alert_count": 0,
    },
    Workshop.send_bodies_to_coating: {"YM-001": "0", "at_subcontractor_qty": "200"},
    Workshop.receive_196_coated_bodies_and_close: {
        "YM-002": "196",
        "subcontract": "closed",
        "subcontractor": "-6860.00",
        "at_subcontractor_qty": "0",
    },
    Workshop.assemble_196_cabinets_and_close_short: {
        "MM-001": "196",
        "YM-002": "0",
        "HM-002": "216",
        "cabinet_work_order": "done",
    },
    Workshop.ship_120_cabinets: {"order": "partially_shipped", "customer": "100000.00"},
    Workshop.ship_76_cabinets_after_a_price_error: {"MM-001": "0", "customer": "157000.00"},
    Workshop.collect_and_pay: {"customer": "57000.00", "supplier": "-9687.58"},
    Workshop.waive_the_last_4_cabinets: {"order": "completed", "customer": "57000.00"},
    Workshop.count_921_kg: {"HM-001": "921", "count_movement_qtys": ["-6.5"]},
}


@pytest.fixture(scope="module")
def figures_by_event(app):
    """Run the events once, and return the figures that followed each."""
    workshop = Workshop(create_company(app))
    figures = {}
    for run_event in EXPECTED_FIGURES:
        run_event(workshop)
        figures[run_event] = workshop.read_figures()
    return figures


@pytest.mark.parametrize("event", EXPECTED_FIGURES)
def test_figures_match_the_expected_values_after_each_event(figures_by_event, event):
    expected = EXPECTED_FIGURES[event]

    assert {name: figures_by_event[event][name] for name in expected} == expected
