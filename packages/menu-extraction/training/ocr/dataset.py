"""Reads the shards that generate.py writes and groups their samples into batches."""

import json
from collections import defaultdict
from collections.abc import Iterable, Iterator
from itertools import chain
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


def group_samples[T: tuple](
    samples: Iterable[T], batch_frame_count: int, random: Random
) -> list[list[T]]:
    """Returns shuffled groups of equally long `samples`, whose first field has a row per frame."""
    samples_by_length = defaultdict(list)
    for sample in samples:
        samples_by_length[len(sample[0])].append(sample)
    groups = []
    for frame_count, members in samples_by_length.items():
        random.shuffle(members)
        size = max(1, batch_frame_count // frame_count)
        groups += [members[start : start + size] for start in range(0, len(members), size)]
    random.shuffle(groups)
    return groups


def iterate_batches(root: Path, random: Random) -> Iterator[Batch]:
    """Yields batches of equally long samples without end. Each epoch picks up new shards."""
    while True:
        samples = chain.from_iterable(map(read_shard, sorted(root.glob("shards/*.json"))))
        yield from map(stack_samples, group_samples(samples, BATCH_FRAME_COUNT, random))
