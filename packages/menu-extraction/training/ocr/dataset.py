"""Reads the shards that generate.py writes and groups their samples into batches."""

import json
from collections import defaultdict
from collections.abc import Iterator
from pathlib import Path
from random import Random
from typing import NamedTuple

import numpy as np
import torch
from torch import Tensor

from generate import QUANTIZATION_SCALE

BATCH_FRAME_COUNT = 800


class StoredSample(NamedTuple):
    components: np.ndarray
    embeddings: np.ndarray
    text: str
    orientation: int


class Batch(NamedTuple):
    components: Tensor
    embeddings: Tensor
    texts: tuple[str, ...]
    orientations: Tensor


def read_shard(labels_path: Path) -> Iterator[StoredSample]:
    components, embeddings = (
        np.asarray(np.load(labels_path.with_suffix(f".{name}.npy"), mmap_mode="r"))
        for name in ("components", "embeddings")
    )
    end = 0
    for text, orientation, frame_count in json.loads(labels_path.read_text()):
        start, end = end, end + frame_count
        yield StoredSample(components[start:end], embeddings[start:end], text, orientation)


def stack_samples(samples: list[StoredSample]) -> Batch:
    components, embeddings, texts, orientations = zip(*samples)
    return Batch(
        torch.from_numpy(np.stack(components)) / QUANTIZATION_SCALE,
        torch.from_numpy(np.stack(embeddings)).float(),
        texts,
        torch.tensor(orientations),
    )


def iterate_batches(root: Path, random: Random) -> Iterator[Batch]:
    """Yields batches of equally long samples without end. Each epoch picks up new shards."""
    while True:
        samples_by_length = defaultdict(list)
        for path in sorted(root.glob("shards/*.json")):
            for sample in read_shard(path):
                samples_by_length[len(sample.components)].append(sample)
        groups = []
        for frame_count, samples in samples_by_length.items():
            random.shuffle(samples)
            size = max(1, BATCH_FRAME_COUNT // frame_count)
            groups += [samples[start : start + size] for start in range(0, len(samples), size)]
        random.shuffle(groups)
        yield from map(stack_samples, groups)
