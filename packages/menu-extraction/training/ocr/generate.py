"""Renders samples and stores their backbone features, so that training never runs the backbone."""

import argparse
import json
from pathlib import Path
from random import Random

import cv2
import numpy as np
import torch
from torch import Tensor

from backbone import Backbone, read_pretrained_alphabet
from samples import LANGUAGE_WEIGHTS, Sample, SampleGenerator

SHARD_SAMPLE_COUNT = 4000
PROJECTION_SAMPLE_COUNT = 1000
COMPONENT_COUNT = 896
QUANTIZATION_SCALE = 20
"""int8 steps per standard deviation of a stored component."""


def fit_projection(features: Tensor) -> tuple[Tensor, Tensor]:
    """Returns the weights and biases that map `features` to whitened principal components."""
    mean, deviation = features.mean(0), features.std(0)
    deviation += 0.1 * deviation.median()
    eigenvalues, eigenvectors = torch.linalg.eigh(((features - mean) / deviation).T.cov())
    components = eigenvectors[:, -COMPONENT_COUNT:] / eigenvalues[-COMPONENT_COUNT:].sqrt()
    weights = components / deviation[:, None]
    return weights, -mean @ weights


def write_shard(
    path: Path, samples: list[Sample], backbone: Backbone, projection: tuple[Tensor, Tensor]
) -> None:
    weights, biases = projection
    components, embeddings = [], []
    for start in range(0, len(samples), 50):
        outputs = [
            backbone.extract_features(sample.pixels) for sample in samples[start : start + 50]
        ]
        projected = torch.cat([features for features, _ in outputs]) @ weights + biases
        components.append((projected * QUANTIZATION_SCALE).round().clamp(-127, 127).to(torch.int8))
        embeddings += [embedding.half() for _, embedding in outputs]
    np.save(path.with_suffix(".components.npy"), torch.cat(components).numpy())
    np.save(path.with_suffix(".embeddings.npy"), torch.cat(embeddings).numpy())
    labels = [
        (sample.text, sample.orientation, len(embedding))
        for sample, embedding in zip(samples, embeddings)
    ]
    path.with_suffix(".json").write_text(json.dumps(labels))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("root", type=Path, help="the work directory")
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument("--shard-count", type=int, default=35)
    parser.add_argument("--languages", nargs="+", default=list(LANGUAGE_WEIGHTS))
    arguments = parser.parse_args()
    cv2.setNumThreads(1)
    torch.set_num_threads(1)
    root, random = arguments.root, Random(arguments.seed)
    generator = SampleGenerator(root, set(read_pretrained_alphabet(root)), random)
    backbone = Backbone(root)

    def generate_samples(count: int) -> list[Sample]:
        weights = [LANGUAGE_WEIGHTS[language] for language in arguments.languages]
        return list(
            map(generator.generate_sample, random.choices(arguments.languages, weights, k=count))
        )

    projection_path = root / "projection.pt"
    if not projection_path.exists():
        samples = generate_samples(PROJECTION_SAMPLE_COUNT)
        features = torch.cat([backbone.extract_features(sample.pixels)[0] for sample in samples])
        torch.save(fit_projection(features), projection_path)
    (root / "shards").mkdir(exist_ok=True)
    for index in range(arguments.shard_count):
        path = root / "shards" / f"{arguments.seed}-{index}"
        write_shard(
            path, generate_samples(SHARD_SAMPLE_COUNT), backbone, torch.load(projection_path)
        )
        print(f"Wrote {path}", flush=True)


if __name__ == "__main__":
    main()
