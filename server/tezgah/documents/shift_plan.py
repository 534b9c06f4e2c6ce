"""The week's shift plan, for the notice board."""

from datetime import date, timedelta
from decimal import Decimal
from typing import Any

from babel.dates import format_date as format_localized_date
from reportlab.lib.pagesizes import A4, landscape
from reportlab.lib.units import mm
from reportlab.platypus import Flowable

from tezgah.core.clock import BUSINESS_TIME_ZONE
from tezgah.core.decimals import format_quantity, round_half_up
from tezgah.documents import blocks
from tezgah.documents.blocks import TableColumn
from tezgah.documents.page import MARGIN, render_document
from tezgah.documents.styles import CAPTION, build_text, format_date
from tezgah.exports.files import GeneratedFile
from tezgah.exports.workbook import iterate_pages
from tezgah.shifts.models import ShiftAssignment
from tezgah.shifts.queries import PlanRow, list_plan_rows


def render_shift_plan(week_start: date) -> GeneratedFile:
    days = [week_start + timedelta(days=offset) for offset in range(7)]
    columns = [
        TableColumn("Personel", 48 * mm),
        *(TableColumn(format_localized_date(day, "EEEE dd.MM", locale="tr")) for day in days),
        TableColumn("Saat", 14 * mm, is_numeric=True),
    ]
    rows = [_build_row(row, days) for row in iterate_pages(list_plan_rows, week_start=week_start)]
    page_size = landscape(A4)
    table = blocks.build_table(columns, rows, width=page_size[0] - 2 * MARGIN, has_grid=True)
    period = f"{format_date(days[0])} – {format_date(days[-1])}"
    return render_document("Vardiya Planı", period, [table], page_size=page_size)


def _build_row(row: PlanRow, days: list[date]) -> list[Any]:
    return [
        blocks.build_named_cell(row.person.name, row.person.role),
        *(
            [part for shift in row.assignments if shift.date == day for part in _build_shift(shift)]
            or None
            for day in days
        ),
        format_quantity(round_half_up(Decimal(row.minute_count) / 60, 2)),
    ]


def _build_shift(shift: ShiftAssignment) -> list[Flowable]:
    start, end = (time.astimezone(BUSINESS_TIME_ZONE) for time in (shift.starts_at, shift.ends_at))
    return [
        *blocks.build_named_cell(shift.template.name, f"{start:%H:%M}–{end:%H:%M}"),
        build_text(shift.machine.code if shift.machine else None, CAPTION),
    ]
