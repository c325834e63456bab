"""Cuts samples out of real photos, labelled with the text that OCR found in them."""

import json
import re
from collections import Counter
from collections.abc import Callable, Iterator
from pathlib import Path
from random import Random

import cv2
import numpy as np

from alphabet import RAISED_MARK, is_encodable
from corpus import read_food_names
from samples import CROP_HEIGHT_PX, Sample, resize_crop

MIN_CONFIDENCE = 0.9
WORD_PATTERN = re.compile(r"[A-Za-zÀ-ÿ]{4,}")
RAISED_DIGITS = {ord(raised): f"{digit}{RAISED_MARK}" for digit, raised in enumerate("⁰¹²³⁴⁵⁶⁷⁸⁹")}


def create_label_corrector(texts: list[str]) -> Callable[[str], str]:
    """The head often merges double letters. Restores them where `texts` or food names have them."""
    names = [name for names in read_food_names().values() for name in names]
    food_words = set(WORD_PATTERN.findall(" ".join(names).lower()))
    counts = Counter(WORD_PATTERN.findall(" ".join(texts + names).lower()))

    def correct_word(match: re.Match[str]) -> str:
        word = match[0]
        if word.lower() in food_words:
            return word
        variants = [word[:index] + word[index - 1 :] for index in range(2, len(word) + 1)]
        return max([word, *variants], key=lambda variant: counts[variant.lower()])

    return lambda text: WORD_PATTERN.sub(correct_word, text)


def crop_photo_line(photo: np.ndarray, corners: np.ndarray, random: Random) -> np.ndarray:
    """Crops the rectangle `corners` with random margins, shear, width, tone and blur."""
    along, across = corners[1] - corners[0], corners[3] - corners[0]
    thickness = np.linalg.norm(across)
    unit = along * thickness / np.linalg.norm(along)
    start = corners[0] - random.uniform(0.15, 0.45) * unit + random.gauss(0, 0.04) * across
    end = corners[1] + random.uniform(0.2, 0.45) * unit + random.gauss(0, 0.04) * across
    stretch = random.gauss(0, 0.06) * across + random.gauss(0, 0.06) * unit
    source = np.float32([start, end, start + across + stretch] - stretch / 2 - 0.5)
    width, height = round(2 * np.linalg.norm(end - start)), round(2 * thickness)
    matrix = cv2.getAffineTransform(source, np.float32([(0, 0), (width, 0), (0, height)]) - 0.5)
    levels = cv2.warpAffine(photo, matrix, (width, height), borderMode=cv2.BORDER_REPLICATE)
    if height > 2 * CROP_HEIGHT_PX:
        scale = 2 * CROP_HEIGHT_PX / height
        levels = cv2.resize(levels, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
    if random.random() < 0.25:
        levels = cv2.GaussianBlur(levels, (0, 0), random.uniform(0.5, 0.5 + len(levels) / 40))
    levels = cv2.normalize(levels, None, 0.01, 1, cv2.NORM_MINMAX, cv2.CV_32F)
    crop_width = random.triangular(0.85, 1.35, 1.08) * CROP_HEIGHT_PX * width / height
    return resize_crop(levels ** (1.5 ** random.uniform(-1, 1)), crop_width)


def iterate_photo_samples(
    photo_directory: Path, ocr_directory: Path, variant_count: int, random: Random
) -> Iterator[Sample]:
    """Yields `variant_count` crops of each confident line. NAME.json is NAME.jpg's TextPage."""
    pages = {
        path: json.loads((ocr_directory / f"{path.stem}.json").read_text())["lines"]
        for path in sorted(photo_directory.glob("*.jpg"))
    }
    texts = [line["text"] for lines in pages.values() for line in lines]
    correct_label = create_label_corrector(texts)
    for path, lines in pages.items():
        photo = cv2.imread(str(path), cv2.IMREAD_GRAYSCALE)
        for line in lines:
            text = correct_label(line["text"]).translate(RAISED_DIGITS)
            if line["confidence"] < MIN_CONFIDENCE or line["isVertical"] or not is_encodable(text):
                continue
            corners = np.array([(corner["x"], corner["y"]) for corner in line["sourceCorners"]])
            polarity = 1 if sum(line["inkColor"]) < sum(line["backgroundColor"]) else -1
            for _ in range(variant_count):
                yield Sample(polarity * crop_photo_line(photo, corners, random), text, 0)
