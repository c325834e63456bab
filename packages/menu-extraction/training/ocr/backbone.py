"""Loads the frozen PP-OCRv4 parts that exportBackbone.ts writes to the work directory."""

import os
from pathlib import Path

import numpy as np
import torch
from torch import Tensor

OUTPUT_NAMES = ["early", "middle", "late", "embedding"]


def read_pretrained_alphabet(root: Path) -> list[str]:
    return ["", *(root / "pretrained_alphabet.txt").read_text().strip("\n").split("\n"), " "]


def read_pretrained_classifier(root: Path) -> tuple[Tensor, Tensor]:
    weights, biases = (
        torch.from_numpy(np.fromfile(root / f"pretrained_{name}.bin", np.float32))
        for name in ("weights", "biases")
    )
    return weights.view(-1, len(biases)), biases


def flatten_feature_maps(early: Tensor, middle: Tensor, late: Tensor) -> Tensor:
    """Returns one row per frame for a single crop. `middle` has two columns per frame."""
    return torch.cat(
        [
            early.reshape(960, -1).T,
            middle.reshape(960, -1).T.reshape(-1, 1920),
            late.reshape(480, -1).T,
        ],
        dim=1,
    )


class Backbone:
    def __init__(self, root: Path) -> None:
        os.environ["ORT_DISABLE_TELEMETRY"] = "1"
        import onnxruntime

        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = 1
        self.session = onnxruntime.InferenceSession(root / "backbone.onnx", options)

    def extract_features(self, pixels: np.ndarray) -> tuple[Tensor, Tensor]:
        """Returns the convolutional features and PP-OCRv4's own embedding of each frame."""
        outputs = self.session.run(OUTPUT_NAMES, {"x": pixels[None, None].copy()})
        *feature_maps, embedding = map(torch.from_numpy, outputs)
        return flatten_feature_maps(*feature_maps), embedding[0]
