"""Three months of an invented metal workshop, played through the real API under a moved clock."""

from collections.abc import Callable
from datetime import datetime, timedelta

import time_machine
from flask import Flask

from demo_data import (
    accounts,
    catalog,
    machines,
    personnel,
    planning,
    production,
    purchasing,
    sales,
    stock,
    subcontracting,
)
from demo_data.workshop import HISTORY_DAY_COUNT, Workshop
from tezgah.core.clock import get_business_date, get_current_time, get_day_start

Step = Callable[[Workshop], None]

# The steps of a working day, in order. Each reads workshop.days_ago, which is 0 in the last round.
DAILY_STEPS: list[Step] = [
    purchasing.simulate_day,
    machines.simulate_day,
    personnel.simulate_day,
    production.simulate_day,
    subcontracting.simulate_day,
    stock.simulate_day,
    sales.simulate_day,
    accounts.simulate_day,
    planning.simulate_day,
]
SET_UP_STEPS: list[Step] = [machines.set_up, personnel.set_up, catalog.set_up, accounts.set_up]
STEP_INTERVAL = timedelta(minutes=47)
SUNDAY = 6


def load_demo_data(app: Flask) -> None:
    now, today = get_current_time(), get_business_date()
    workshop = Workshop(app)

    def get_start_time(days_ago: int) -> datetime:
        shift_start = get_day_start(today - timedelta(days=days_ago)) + timedelta(hours=8)
        return min(shift_start, now - STEP_INTERVAL * len(DAILY_STEPS))

    with time_machine.travel(get_start_time(HISTORY_DAY_COUNT + 1)) as clock:
        workshop.create_company()
        for step in SET_UP_STEPS:
            step(workshop)
        for days_ago in range(HISTORY_DAY_COUNT, -1, -1):
            if days_ago and (today - timedelta(days=days_ago)).weekday() == SUNDAY:
                continue
            workshop.days_ago = days_ago
            if days_ago == 0:
                workshop.mark_inboxes_read()
            for index, step in enumerate(DAILY_STEPS):
                clock.move_to(get_start_time(days_ago) + STEP_INTERVAL * index)
                step(workshop)
