"""The week's shift plan, for the notice board."""

from datetime import date, timedelta
from decimal import Decimal

from tezgah.core.clock import BUSINESS_TIME_ZONE
from tezgah.core.decimals import format_quantity, round_half_up
from tezgah.documents import blocks
from tezgah.documents.blocks import TableColumn, Text, TextStyle
from tezgah.documents.formats import format_date
from tezgah.documents.rendering import render_document
from tezgah.exports.files import GeneratedFile
from tezgah.shifts.models import ShiftAssignment
from tezgah.shifts.queries import PlanRow, list_all_plan_rows

_WEEKDAY_NAMES = ("Pazartesi", "Salı", "Çarşamba", "Perşembe", "Cuma", "Cumartesi", "Pazar")


def render_shift_plan(week_start: date) -> GeneratedFile:
    days = [week_start + timedelta(days=offset) for offset in range(7)]
    columns = [
        TableColumn("Personel", 48),
        *(TableColumn(f"{_WEEKDAY_NAMES[day.weekday()]} {day:%d.%m}") for day in days),
        TableColumn("Saat", 14, is_numeric=True),
    ]
    rows = [_build_row(row, days) for row in list_all_plan_rows(week_start)]
    table = blocks.Table(columns, rows, has_grid=True)
    period = f"{format_date(days[0])} – {format_date(days[-1])}"
    return render_document("Vardiya Planı", period, [table], is_landscape=True)


def _build_row(row: PlanRow, days: list[date]) -> list[blocks.Cell]:
    return [
        blocks.build_named_cell(row.person.name, row.person.role),
        *(
            [part for shift in row.assignments if shift.date == day for part in _build_shift(shift)]
            for day in days
        ),
        format_quantity(round_half_up(Decimal(row.minute_count) / 60, 2)),
    ]


def _build_shift(shift: ShiftAssignment) -> list[Text]:
    start, end = (time.astimezone(BUSINESS_TIME_ZONE) for time in (shift.starts_at, shift.ends_at))
    return [
        *blocks.build_named_cell(shift.template.name, f"{start:%H:%M}–{end:%H:%M}"),
        Text(shift.machine.code if shift.machine else None, TextStyle.CAPTION),
    ]
