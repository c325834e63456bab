"""Renders lines, trains the Latin recognizer on them and writes latin.pt to the work directory."""

import argparse
from collections.abc import Iterator
from pathlib import Path
from random import Random
from typing import NamedTuple

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from dataset import group_samples
from latin_network import LatinRecognizer, mask_other_scripts
from loss import calculate_loss
from optimizer import optimize_network
from photo_lines import iterate_photo_samples
from samples import CROP_HEIGHT_PX, FRAME_WIDTH_PX, Sample, SampleGenerator

LATIN_WEIGHTS = {"en": 52, "es": 7, "fr": 7, "de": 7, "it": 4, "pt": 4, "nl": 2, "tr": 3, "vi": 3}
OTHER_SCRIPT_WEIGHTS = {"ru": 1.5, "el": 1, "th": 1, "ko": 1.5, "ja": 3, "zh": 3}
BATCH_FRAME_COUNT = 320
INVERSION_PROBABILITY = 0.01
PHOTO_VARIANT_COUNT = 6
PIXEL_SCALE = 127


class StoredLine(NamedTuple):
    frames: np.ndarray
    """int8 levels, indexed by frame, column and row."""
    text: str
    orientation: int


def encode_sample(sample: Sample) -> StoredLine:
    levels = (PIXEL_SCALE * sample.pixels.T).round().astype(np.int8)
    frames = levels.reshape(-1, FRAME_WIDTH_PX, CROP_HEIGHT_PX)
    return StoredLine(frames, mask_other_scripts(sample.text), sample.orientation)


def render_samples(root: Path, line_count: int, random: Random) -> Iterator[Sample]:
    generator = SampleGenerator(root, set(), random)
    weights = LATIN_WEIGHTS | OTHER_SCRIPT_WEIGHTS
    for language in random.choices(list(weights), list(weights.values()), k=line_count):
        yield generator.generate_sample(language, INVERSION_PROBABILITY)


def distort_pixels(pixels: Tensor) -> Tensor:
    """Varies the position, height, shear and tone of each line, which is seen several times."""
    count, _, height, width = pixels.shape
    shift_x, shift_y, stretch, shear, tone = 2 * torch.rand(5, count, 1, 1) - 1
    x, y = torch.linspace(-1, 1, width), torch.linspace(-1, 1, height)[:, None]
    source_x = x + (4 * shift_x + 3 * shear * y) / width
    source_y = (0.95 + 0.14 * stretch) * y + 0.1 * shift_y
    grid = torch.stack([source_x, source_y.expand_as(source_x)], dim=3)
    pixels = functional.grid_sample(pixels, grid, padding_mode="border", align_corners=True)
    return pixels + 0.25 * tone[:, None] * (1 - pixels * pixels)


def iterate_losses(
    network: LatinRecognizer, lines: list[StoredLine], random: Random
) -> Iterator[Tensor]:
    """Yields the loss per frame of each batch, without end."""
    while True:
        for group in group_samples(lines, BATCH_FRAME_COUNT, random):
            frames, texts, orientations = zip(*group)
            pixels = torch.from_numpy(np.stack(frames)).flatten(1, 2).mT[:, None] / PIXEL_SCALE
            output = network(distort_pixels(pixels))
            losses = calculate_loss(output, texts, torch.tensor(orientations), {})
            # The logarithm discounts mislabelled lines, and hard ones that the head will read.
            lengths = torch.tensor([len(text) + 2 for text in texts])
            yield (lengths * (losses / lengths).log1p()).sum() / BATCH_FRAME_COUNT


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("root", type=Path, help="the work directory")
    parser.add_argument("--photos", type=Path, nargs=2, metavar=("DIRECTORY", "OCR_DIRECTORY"))
    parser.add_argument("--line-count", type=int, default=80_000)
    parser.add_argument("--step-count", type=int, default=12_000)
    arguments = parser.parse_args()
    torch.manual_seed(0)
    torch.set_flush_denormal(True)
    random = Random(0)
    lines = list(map(encode_sample, render_samples(arguments.root, arguments.line_count, random)))
    if arguments.photos:
        samples = iterate_photo_samples(*arguments.photos, PHOTO_VARIANT_COUNT, random)
        lines += map(encode_sample, samples)
    network = LatinRecognizer().to(memory_format=torch.channels_last)
    optimize_network(network, iterate_losses(network, lines, random), arguments.step_count)
    torch.save(network.state_dict(), arguments.root / "latin.pt")


if __name__ == "__main__":
    main()
