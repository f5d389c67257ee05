"""Draws sample medical documents as they look when photographed on a table."""

from dataclasses import dataclass
from datetime import date
from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

PAGE_SIZE = (1000, 1340)
MARGIN = 70
INK = "#26323a"
FADED_INK = "#66737c"
LETTERHEAD = "#1d5d8c"


@dataclass(frozen=True)
class SampleDocument:
    organisation: str
    title: str
    column_titles: tuple[str, str, str]
    rows: list[tuple[str, str, str]]
    remark: str


def draw_document_photo(document: SampleDocument, patient_name: str, issued_on: date) -> bytes:
    """Return a JPEG of `document`, slightly rotated on a brown background."""
    page = Image.new("RGBA", PAGE_SIZE, "#fdfcf8")
    canvas = ImageDraw.Draw(page)
    right = PAGE_SIZE[0] - MARGIN

    def draw_text(x: int, y: int, text: str, size: int, color: str = INK) -> None:
        canvas.text((x, y), text, fill=color, font=ImageFont.load_default(size))

    canvas.rectangle((0, 0, PAGE_SIZE[0], 170), fill=LETTERHEAD)
    draw_text(MARGIN, 55, document.organisation, 52, "white")
    draw_text(MARGIN, 220, document.title, 48)
    draw_text(MARGIN, 295, f"{patient_name}   |   {issued_on:%d %B %Y}", 30, FADED_INK)
    for index, row in enumerate([document.column_titles, *document.rows]):
        top = 400 + index * 84
        for left, cell in zip((MARGIN, 460, 720), row, strict=True):
            draw_text(left, top, cell, 30, INK if index else LETTERHEAD)
        canvas.line((MARGIN, top + 58, right, top + 58), fill="#d3d8dc", width=2)
    draw_text(MARGIN, 1090, document.remark, 28)
    draw_text(MARGIN, 1240, "Sample document. Not a real patient.", 24, FADED_INK)

    rotated = page.rotate(1.2, Image.Resampling.BICUBIC, expand=True)
    photo = Image.new("RGB", (rotated.width + 70, rotated.height + 70), "#8b7259")
    photo.paste(rotated, (35, 35), rotated)
    output = BytesIO()
    photo.save(output, "JPEG", quality=85)
    return output.getvalue()
