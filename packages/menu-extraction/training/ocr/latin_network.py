"""A small recognizer for printed Latin text, which reads pixels and needs no backbone."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from alphabet import BASES, HAN_BASE, INNER_MARKS, OUTER_MARKS, encode_cluster, split_clusters
from network import HeadOutput, create_perceptron

CLASS_COUNTS = [BASES.index("、"), INNER_MARKS.index("\u3099"), OUTER_MARKS.index("\u0e48")]
"""The Latin classes come first in each factor, so both recognizers use the same indices."""
HIDDEN_SIZE = 128
DILATIONS = (1, 2, 4, 1)


def mask_other_scripts(text: str) -> str:
    """Replaces each glyph outside `CLASS_COUNTS` with `HAN_BASE`."""
    return "".join(
        cluster if encode_cluster(cluster).base < CLASS_COUNTS[0] else HAN_BASE
        for cluster in split_clusters(text)
    )


class WindowBlock(nn.Module):
    """A residual perceptron over each step and the two steps at a distance of `dilation`."""

    def __init__(self, dilation: int) -> None:
        super().__init__()
        self.dilation = dilation
        self.norm = nn.LayerNorm(HIDDEN_SIZE)
        self.perceptron = create_perceptron(3 * HIDDEN_SIZE, HIDDEN_SIZE, HIDDEN_SIZE)

    def forward(self, hidden: Tensor) -> Tensor:
        center, span = self.norm(hidden), 2 * self.dilation
        padded = functional.pad(center, (0, 0, self.dilation, self.dilation))
        return hidden + self.perceptron(torch.cat([padded[:, :-span], center, padded[:, span:]], 2))


class LatinRecognizer(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.convolutions = nn.ModuleList(
            [
                nn.Conv2d(1, 32, (6, 4), (4, 2), 1),
                nn.Conv2d(32, 48, 3, (1, 2), 1),
                nn.Conv2d(48, 64, 3, (2, 1), 1),
                nn.Conv2d(64, 96, 3, 1, (0, 1)),
            ]
        )
        for convolution in self.convolutions:
            nn.init.kaiming_normal_(convolution.weight)
            convolution.weight.data -= convolution.weight.data.mean((1, 2, 3), keepdim=True)
        self.column_layer = nn.Linear(2 * self.convolutions[-1].out_channels, HIDDEN_SIZE)
        self.blocks = nn.Sequential(*map(WindowBlock, DILATIONS), nn.LayerNorm(HIDDEN_SIZE))
        self.step_output = nn.Linear(HIDDEN_SIZE, sum(CLASS_COUNTS))
        self.orientation_output = nn.Linear(HIDDEN_SIZE, 4)

    def forward(self, pixels: Tensor) -> HeadOutput:
        features = pixels
        for convolution in self.convolutions:
            features = convolution(features).relu_()
        steps = self.blocks(self.column_layer(features.permute(0, 3, 2, 1).flatten(2)))
        factors = self.step_output(steps).split(CLASS_COUNTS, dim=2)
        return HeadOutput(
            *(factor.log_softmax(2) for factor in factors),
            han_frames=torch.zeros(0, dtype=torch.long),
            han=torch.zeros(0, 1),
            orientations=self.orientation_output(steps.mean(1)).log_softmax(1),
        )
