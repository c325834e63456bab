"""Renders a line of text as it would appear in a detected region of a photo."""

from random import Random

import cv2
import numpy as np

from alphabet import RAISED_MARK
from fonts import EM_PX, Bitmap, Font, rasterize_cluster

CANVAS_HEIGHT_PX = 4 * EM_PX
BASELINE_PX = round(2.4 * EM_PX)
SIDEWAYS_IN_VERTICAL_TEXT = "ー()「」【】~-"
TYPOGRAPHIC_VARIANTS = {"'": "’", '"': "”", "·": "•", "-": "–"}


def scale_bitmap(bitmap: Bitmap, scale: float, rise_px: float = 0) -> Bitmap:
    height, width = (max(1, round(side * scale)) for side in bitmap.pixels.shape)
    pixels = cv2.resize(bitmap.pixels, (width, height), interpolation=cv2.INTER_AREA)
    left, top = round(bitmap.left * scale), round(bitmap.top * scale - rise_px)
    return Bitmap(pixels, left, top, bitmap.advance * scale)


def turn_bitmap(bitmap: Bitmap) -> Bitmap:
    """Rotates counterclockwise, as a glyph of a vertical line appears in its horizontal crop."""
    pixels = np.rot90(bitmap.pixels)
    height, width = pixels.shape
    advance = max(width + 0.1 * EM_PX, 0.8 * EM_PX)
    return Bitmap(pixels, round((advance - width) / 2), round(-0.4 * EM_PX - height / 2), advance)


def draw_line(clusters: list[str], font: Font, is_vertical: bool, random: Random) -> np.ndarray:
    """Returns the ink coverage of `clusters`, with random spacing, jitter and leader dots."""
    tracking_px = (
        EM_PX
        * random.choices(
            [random.uniform(-0.05, 0.04), random.uniform(0.04, 0.2), random.uniform(0.2, 0.6)],
            [84, 12, 4],
        )[0]
    )
    space_px = EM_PX * random.uniform(0.18, 0.42) + max(0, tracking_px)
    space_px = max(space_px, 0.8 * font.face.getlength(" "))
    jitter = random.uniform(0.02, 0.09) if random.random() < 0.15 else 0
    has_small_capitals = random.random() < 0.12
    canvas = np.zeros((CANVAS_HEIGHT_PX, (3 * len(clusters) + 20) * EM_PX), np.uint8)
    pen_x = 2.0 * EM_PX

    def draw_bitmap(bitmap: Bitmap, x: float) -> None:
        height, width = bitmap.pixels.shape
        target = canvas[BASELINE_PX + bitmap.top :, round(x) + bitmap.left :][:height, :width]
        np.maximum(target, bitmap.pixels, out=target)

    for previous, cluster in zip([" ", *clusters], clusters):
        if cluster == " ":
            pen_x += space_px
        elif cluster == "\t":
            gap_px = EM_PX * random.uniform(0.7, 3)
            leader = rasterize_cluster(font, random.choice("......-_  "))
            for offset in np.arange(
                0, gap_px - 10, max(6, leader.advance) * random.uniform(0.8, 1.6)
            ):
                draw_bitmap(leader, pen_x + offset)
            pen_x += gap_px
        else:
            variant = TYPOGRAPHIC_VARIANTS.get(cluster)
            if variant and not is_vertical and font.can_render(variant):
                cluster = random.choice([cluster, variant])
            bitmap = rasterize_cluster(font, cluster.removesuffix(RAISED_MARK))
            if cluster.endswith(RAISED_MARK) or (cluster == "$" and has_small_capitals):
                bitmap = scale_bitmap(bitmap, 0.6, 0.32 * EM_PX)
            elif has_small_capitals and cluster.isupper() and previous != " ":
                bitmap = scale_bitmap(bitmap, 0.8)
            if is_vertical and cluster not in SIDEWAYS_IN_VERTICAL_TEXT:
                bitmap = turn_bitmap(bitmap)
            if jitter:
                scale = 1 + 2 * random.uniform(-jitter, jitter)
                bitmap = scale_bitmap(bitmap, scale, EM_PX * random.uniform(-jitter, jitter))
            draw_bitmap(bitmap, pen_x)
            pen_x += bitmap.advance + tracking_px
    return canvas[:, : round(pen_x) + 2 * EM_PX]


def generate_noise(shape: tuple[int, ...], cell_px: float, random: Random) -> np.ndarray:
    height, width = shape
    grid_shape = (int(height / cell_px) + 2, int(width / cell_px) + 2)
    grid = np.random.default_rng(random.getrandbits(32)).standard_normal(grid_shape, np.float32)
    return cv2.resize(grid, (width, height), interpolation=cv2.INTER_CUBIC)


def add_clutter(canvas: np.ndarray, random: Random) -> np.ndarray:
    """Adds parts of the adjacent lines, an underline or a table border."""
    left, top, width, height = cv2.boundingRect(canvas)
    result = canvas.copy()
    for direction in (-1, 1):
        if random.random() < 0.25:
            shift = (
                round(direction * height * random.uniform(1.05, 1.35)),
                random.randrange(width),
            )
            np.maximum(result, np.roll(canvas, shift, (0, 1)), out=result)
    if random.random() < 0.07:
        result[top + height + random.randint(-3, 6) :][: random.randint(1, 3)] = 255
    if random.random() < 0.03:
        result[:, random.choice([left - 8, left + width + 6]) :][:, :2] = 255
    return result


def crop_line(canvas: np.ndarray, random: Random) -> np.ndarray:
    """Crops with the detector's range of margins, with shear, tilt, curvature and warping."""
    left, top, width, height = cv2.boundingRect(canvas)
    size = max(height, 0.7 * EM_PX)
    margin = random.triangular(0, 0.38, 0.12) * min(size, EM_PX) + (size - height) / 2
    top_margin, bottom_margin = (margin + size * random.uniform(-0.08, 0.08) for _ in range(2))
    left_margin, right_margin = (size * random.uniform(0.05, 0.55) for _ in range(2))
    y, x = np.mgrid[
        top - top_margin : top + height + bottom_margin,
        left - left_margin : left + width + right_margin,
    ].astype(np.float32)
    x += (y - top - height / 2) * (0.2 if random.random() < 0.06 else random.gauss(0, 0.05))
    position = np.linspace(-1, 1, x.shape[1], dtype=np.float32)
    y += size * (position * random.gauss(0, 0.04) + (position**2 - 0.4) * random.gauss(0, 0.04))
    if random.random() < 0.2:
        amplitude_px = random.uniform(0.5, 1.6)
        x += amplitude_px * generate_noise(x.shape, 16, random)
        y += amplitude_px * generate_noise(x.shape, 16, random)
    coverage = cv2.remap(add_clutter(canvas, random), x, y, cv2.INTER_LINEAR)
    if random.random() < 0.15:
        coverage = cv2.dilate(coverage, np.ones((2, 2), np.uint8))
    return coverage.astype(np.float32) / 255


def apply_lighting(coverage: np.ndarray, random: Random) -> np.ndarray:
    """Returns gray levels, with worn ink, outlines, background texture and uneven light."""
    ink = coverage
    if random.random() < 0.25:
        wear = generate_noise(ink.shape, random.choice([2, 5, 60]), random)
        ink = ink * np.clip(0.85 + 0.2 * wear, 0.35, 1)
    if random.random() < 0.08:
        outline = np.roll(cv2.dilate(coverage, np.ones((5, 5))), random.choice([0, 0, 2]), (0, 1))
        ink = ink - random.uniform(0.2, 0.8) * outline * (1 - coverage)
    if random.random() < 0.3:
        ink = ink + random.uniform(0, 0.12) * generate_noise(
            ink.shape, random.uniform(4, 30), random
        )
    ink = ink + random.uniform(0, 0.12) * generate_noise(ink.shape, 200, random)
    return 190 - random.uniform(45, 170) * ink


def simulate_camera(levels: np.ndarray, min_em_px: int, random: Random) -> np.ndarray:
    """Applies blur, downsampling, sharpening, sensor noise and JPEG compression."""
    scale = (min_em_px / EM_PX) ** random.random()
    levels = cv2.GaussianBlur(levels, (0, 0), random.triangular(0.3, 18 / min_em_px, 0.5))
    levels = cv2.resize(levels, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
    if random.random() < 0.3:
        levels += random.uniform(0.3, 1.2) * (levels - cv2.GaussianBlur(levels, (0, 0), 1.2))
    levels += random.triangular(0, 5, 0) * generate_noise(levels.shape, 1, random)
    options = [cv2.IMWRITE_JPEG_QUALITY, random.randint(45, 92)]
    _, jpeg = cv2.imencode(".jpg", levels.clip(0, 255).astype(np.uint8), options)
    return cv2.imdecode(jpeg, cv2.IMREAD_GRAYSCALE)
