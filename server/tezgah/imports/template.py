"""The empty workbook that a user fills in, with a second sheet that explains its columns."""

from tezgah.exports.files import GeneratedFile
from tezgah.exports.workbook import CellType, SheetColumn, SheetData, write_workbook
from tezgah.imports.columns import Column
from tezgah.imports.services import Importer

_HELP_COLUMNS = (
    SheetColumn("Sütun", lambda column: column.headers[0], width=20),
    SheetColumn("Nasıl doldurulur?", "hint", width=80),
)


def write_template(importer: Importer) -> GeneratedFile:
    columns = [column for column in importer.columns if column.hint]
    sheets = [
        SheetData(importer.title, [_build_sheet_column(column) for column in columns], []),
        SheetData("Açıklamalar", _HELP_COLUMNS, columns),
    ]
    return write_workbook(f"{importer.title} Şablonu", sheets)


def _build_sheet_column(column: Column) -> SheetColumn:
    header = column.headers[0] + (" *" if column.is_required else "")
    cell_type = CellType.QUANTITY if column.is_numeric else CellType.TEXT
    width = 40 if column.field == "name" else 18
    return SheetColumn(header, column.field, cell_type, width, column.options)
