"""Lays the summary out on one A4 page."""

import logging

import font_roboto
from fpdf import FPDF, XPos, YPos
from fpdf.fonts import TTFFont

from ringwell.config import get_settings
from ringwell.services.health_summary.document import Entry, HealthSummary, Section, format_date

# The first size that fits one page is used. Nothing is left out if even the last does not.
FONT_SIZES = (10.5, 8.5, 7, 6)
MARGIN_MM = 16
LABEL_WIDTH_MM = 52
PRIMARY_COLOR = "#006657"
TEXT_COLOR = "#212121"
SECONDARY_TEXT_COLOR = "#5C5346"
ALLERGY_COLOR = "#9F2241"
RULE_COLOR = "#DDC9A3"
NOTICE = (
    "From a consumer smart ring and the patient’s own entries. For reference only: this is not a "
    "diagnosis or a basis for treatment, and does not replace seeing a doctor in person."
)
MISSING_GLYPH_NOTICE = "“?” stands for a character that cannot be printed. The app shows it."

# fontTools logs each step of font subsetting at the INFO level.
logging.getLogger("fontTools").setLevel(logging.ERROR)


class SummaryPdf(FPDF):
    def __init__(self, base_size: float) -> None:
        super().__init__(format="A4")
        self.base_size = base_size
        self.has_missing_glyphs = False
        self.set_margin(MARGIN_MM)
        self.set_title("Health summary")
        self.add_font("body", fname=font_roboto.font_files["Roboto"])
        self.add_font("body", "B", font_roboto.font_files["RobotoBold"])
        if fallback_font := get_settings().pdf_fallback_font:
            self.add_font("fallback", fname=fallback_font)
            self.set_fallback_fonts(["fallback"], exact_match=False)

    def add_summary(self, summary: HealthSummary) -> None:
        period = f"{format_date(summary.first_date)} to {format_date(summary.last_date)}"
        self.add_page()
        self.add_text("Ringwell health summary", scale=1.1, style="B", color=PRIMARY_COLOR)
        self.add_text(summary.patient_name, scale=2, style="B")
        self.add_text(
            " · ".join(filter(None, [summary.patient_details, f"Readings from {period}"]))
        )
        for section in summary.sections:
            self.add_section(section)
        self.ln(self.base_size / 2)
        if self.has_missing_glyphs:
            self.add_text(MISSING_GLYPH_NOTICE, style="B")
        self.add_text(NOTICE, scale=0.85, color=SECONDARY_TEXT_COLOR)

    def add_section(self, section: Section) -> None:
        self.ln(self.base_size / 2.5)
        self.add_text(section.title, scale=1.2, style="B", color=PRIMARY_COLOR)
        self.set_draw_color(RULE_COLOR)
        self.line(self.l_margin + self.c_margin, self.y, self.w - self.r_margin, self.y)
        self.ln(1)
        if not section.entries:
            self.add_text(section.empty_text, color=SECONDARY_TEXT_COLOR)
        elif any(entry.value for entry in section.entries):
            for entry in section.entries:
                self.add_entry(entry)
        else:
            labels = "; ".join(entry.label for entry in section.entries)
            if section.key == "allergies":
                self.add_text(labels, style="B", color=ALLERGY_COLOR)
            else:
                self.add_text(labels)

    def add_entry(self, entry: Entry) -> None:
        if self.will_page_break(self.base_size * 2):
            self.add_page()
        top = self.y
        self.add_text(entry.label, style="B", width=LABEL_WIDTH_MM)
        label_bottom = self.y
        self.set_y(top)
        for text, color in ((entry.value, TEXT_COLOR), (entry.detail, SECONDARY_TEXT_COLOR)):
            if text:
                self.set_x(self.l_margin + LABEL_WIDTH_MM)
                self.add_text(text, color=color)
        self.set_y(max(self.y, label_bottom) + self.base_size / 10)

    def add_text(
        self, text: str, scale: float = 1, style: str = "", color: str = TEXT_COLOR, width: int = 0
    ) -> None:
        self.set_font("body", style, self.base_size * scale)
        self.set_text_color(color)
        line_height = self.font_size * 1.35
        text = "".join(map(self.replace_missing_glyph, text))
        self.multi_cell(width, line_height, text, align="L", new_x=XPos.LMARGIN, new_y=YPos.NEXT)

    def replace_missing_glyph(self, character: str) -> str:
        """fpdf2 omits a character that no font has, which could hide an allergy."""
        fonts = [font for font in self.fonts.values() if isinstance(font, TTFFont)]
        if character.isspace() or any(ord(character) in font.cmap for font in fonts):
            return character
        self.has_missing_glyphs = True
        return "?"


def render_pdf(summary: HealthSummary) -> bytes:
    for font_size in FONT_SIZES:
        pdf = SummaryPdf(font_size)
        pdf.add_summary(summary)
        if pdf.pages_count == 1:
            break
    return bytes(pdf.output())
