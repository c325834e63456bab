"""Generates labelled line crops in the format that the recognizer receives."""

from pathlib import Path
from random import Random
from typing import NamedTuple

import cv2
import numpy as np

from alphabet import RAISED_MARK, is_encodable, split_clusters
from corpus import CJK_LANGUAGES, UNSPACED_LANGUAGES, Corpus
from fonts import Font, FontIndex, rasterize_cluster
from render import apply_lighting, crop_line, draw_line, simulate_camera

CROP_HEIGHT_PX = 32
FRAME_WIDTH_PX = 8
MIN_FRAME_COUNT = 4
LANGUAGE_WEIGHTS = {
    "en": 16,
    "es": 3,
    "fr": 3,
    "de": 3,
    "it": 1.5,
    "pt": 2.5,
    "nl": 1,
    "tr": 3,
    "vi": 5,
    "ru": 6,
    "el": 5,
    "th": 8,
    "ko": 12,
    "ja": 17,
    "zh": 13,
}


class Sample(NamedTuple):
    pixels: np.ndarray
    """Gray levels from -1 to 1."""
    text: str
    """Empty when the crop runs against the reading direction."""
    orientation: int
    """Counterclockwise quarter turns of the glyphs: 0 for horizontal text and 1 for vertical."""


def resize_crop(levels: np.ndarray, width: float) -> np.ndarray:
    """Resizes to the whole number of frames nearest to `width`, with levels from -1 to 1."""
    frame_count = max(MIN_FRAME_COUNT, round(width / FRAME_WIDTH_PX))
    pixels = cv2.resize(levels, (frame_count * FRAME_WIDTH_PX, CROP_HEIGHT_PX))
    return cv2.normalize(pixels, None, -1, 1, cv2.NORM_MINMAX, cv2.CV_32F)


class SampleGenerator:
    def __init__(self, root: Path, pretrained_characters: set[str], random: Random) -> None:
        self.random = random
        self.corpus = Corpus(root, pretrained_characters, random)
        self.fonts = FontIndex(root)

    def choose_text_and_font(self, language: str) -> tuple[str, Font]:
        line = self.corpus.generate_line(language)
        for _ in range(20):
            font = self.fonts.choose_font(language, self.random)
            text = line.upper() if font.has_only_capitals else line
            clusters = split_clusters("".join(text.replace(RAISED_MARK, "").split()))
            if (
                is_encodable(text)
                and font.can_render("".join(clusters))
                and all(rasterize_cluster(font, cluster).pixels.size > 1 for cluster in clusters)
            ):
                return text, font
        return self.choose_text_and_font(language)

    def generate_sample(self, language: str, inversion_probability: float = 0.08) -> Sample:
        random = self.random
        text, font = self.choose_text_and_font(language)
        is_vertical = random.random() < {"ja": 0.25, "zh": 0.15, "ko": 0.03}.get(language, 0)
        prefix, suffix = random.choices([("", ""), ("\t", ""), ("", "\t")], [92, 4, 4])[0]
        canvas = draw_line(split_clusters(prefix + text + suffix), font, is_vertical, random)
        min_em_px = 12 if language in (*UNSPACED_LANGUAGES, "vi") else 9
        levels = simulate_camera(
            apply_lighting(crop_line(canvas, random), random), min_em_px, random
        )
        pixels = self.normalize_crop(levels, text, language)
        # The caller makes the ink dark, but misjudges the polarity of some crops.
        if random.random() < inversion_probability:
            pixels = -pixels
        if random.random() < 0.04:
            return Sample(pixels[::-1, ::-1], "", 2 + is_vertical)
        return Sample(pixels, " ".join(text.split()), int(is_vertical))

    def normalize_crop(self, levels: np.ndarray, text: str, language: str) -> np.ndarray:
        random = self.random
        natural_width = CROP_HEIGHT_PX * levels.shape[1] / len(levels)
        width = random.triangular(0.7, 1.5, 0.95) * natural_width
        if language not in CJK_LANGUAGES and "\t" not in text:
            # Lines of real menus have 9 to 18 crop pixels per character.
            dense_width = (len(text) + 2) * random.triangular(9, 20, 11)
            width = min(width, max(dense_width, 0.6 * natural_width))
        return resize_crop(levels, width)
