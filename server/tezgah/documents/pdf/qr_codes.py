from itertools import groupby
from typing import Any

from reportlab.platypus import Flowable
from zxingcpp import BarcodeFormat, create_barcode


class QrCodeFlowable(Flowable):
    """A QR code as vector graphics. size includes the quiet zone."""

    def __init__(self, value: str, size: float) -> None:
        super().__init__()
        self.width = self.height = size
        # Level M still reads with a part of the print smudged.
        self._barcode = create_barcode(value, BarcodeFormat.QRCode, ec_level="M")

    def draw(self) -> None:
        # The image has one pixel for each module, and 0 is black.
        image: Any = self._barcode.to_image()
        rows: list[Any] = memoryview(image).tolist()
        path = self.canv.beginPath()
        for y, row in enumerate(reversed(rows)):
            x = 0
            for brightness, modules in groupby(row):
                module_count = len(list(modules))
                if brightness == 0:
                    path.rect(x, y, module_count, 1)
                x += module_count
        self.canv.scale(self.width / len(rows), self.height / len(rows))
        self.canv.setFillGray(0)
        self.canv.drawPath(path, stroke=0, fill=1)
