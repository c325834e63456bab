"""Indexes font files by language and rasterizes single glyphs."""

import re
from collections import defaultdict
from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path
from random import Random
from typing import NamedTuple

import numpy as np
from fontTools.ttLib import TTFont
from PIL import Image, ImageDraw, ImageFont

from corpus import CJK_LANGUAGES, FUNCTION_WORDS

EM_PX = 40
REQUIRED_CHARACTERS = {
    "vi": "ệữ",
    "tr": "ğş",
    "ru": "жы",
    "el": "λά",
    "th": "ก",
    "ko": "찌",
    "ja": "あ焼込",
    "zh": "雞腿",
}
EXCLUDED_FILES = re.compile(
    r"D050000L|Symbols|Math|Initials|_[IK]\.otf|Sousyo|setofont-ex|Thin|Hairline|"
    r"Noto(?!(Sans|Serif|Looped)(CJK|Thai|Display)?-)"
)
THAI_TONES = "\u0e48\u0e49\u0e4a\u0e4b\u0e4c"


@dataclass(eq=False)
class Font:
    face: ImageFont.FreeTypeFont
    has_code_point: np.ndarray
    has_only_capitals: bool

    def can_render(self, text: str) -> bool:
        return all(self.has_code_point[ord(character)] for character in text)


class Bitmap(NamedTuple):
    """Coverage from 0 to 255, with the offset of its top left corner from the pen position."""

    pixels: np.ndarray
    left: int
    top: int
    advance: float


def load_font(path: Path) -> Font:
    has_code_point = np.zeros(0x10000, bool)
    with TTFont(path, fontNumber=0, lazy=True) as file:
        has_code_point[[code for code in file.getBestCmap() or {} if code < 0x10000]] = True
    face = ImageFont.truetype(path, EM_PX, layout_engine=ImageFont.Layout.BASIC)
    has_only_capitals = abs(face.getbbox("h")[1] - face.getbbox("n")[1]) < 0.06 * EM_PX
    return Font(face, has_code_point, has_only_capitals)


@lru_cache(maxsize=100_000)
def rasterize_cluster(font: Font, cluster: str) -> Bitmap:
    """Draws `cluster`. Basic layout does not position Thai tones, so they are stacked here."""
    pen_x, pen_y = EM_PX, 2 * EM_PX
    image = Image.new("L", (3 * EM_PX, 3 * EM_PX))
    draw = ImageDraw.Draw(image)
    body = "".join(character for character in cluster if character not in THAI_TONES)
    draw.text((pen_x, pen_y), body, 255, font.face, anchor="ls")
    advance = font.face.getlength(body)
    for tone in set(cluster) - set(body):
        mask, (_, mask_top) = font.face.getmask2(tone, "L", anchor="ls")
        tone_bottom = mask_top + (mask.getbbox() or (0, 0, 0, 0))[3]
        body_top = (image.getbbox() or (0, pen_y))[1]
        draw.text((pen_x + advance, body_top - 2 - tone_bottom), tone, 255, font.face, anchor="ls")
    box = image.getbbox() or (pen_x, pen_y - 1, pen_x + 1, pen_y)
    return Bitmap(np.asarray(image.crop(box)), box[0] - pen_x, box[1] - pen_y, advance)


class FontIndex:
    """Groups fonts by directory, so that a family with many files does not dominate."""

    def __init__(self, root: Path) -> None:
        self.families: dict[str, list[list[Font]]] = defaultdict(list)
        patterns = ["usr/share/fonts/*/*", "node_modules/@expo-google-fonts/*"]
        for directory in sorted(path for pattern in patterns for path in root.glob(pattern)):
            paths = sorted(path for path in directory.rglob("*.[ot]t[fc]") if path.is_file())
            fonts = [load_font(path) for path in paths if not EXCLUDED_FILES.search(path.name)]
            for language in FUNCTION_WORDS:
                family = [font for font in fonts if supports_language(font, language)]
                if family:
                    self.families[language].append(family)

    def choose_font(self, language: str, random: Random) -> Font:
        families = self.families[language]
        weights = [min(len(family), 16) ** 0.6 for family in families]
        return random.choice(random.choices(families, weights)[0])


def supports_language(font: Font, language: str) -> bool:
    if language not in CJK_LANGUAGES and (font.can_render("肉") or font.can_render("찌")):
        return False
    return font.can_render(REQUIRED_CHARACTERS.get(language, "a"))
