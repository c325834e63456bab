"""The training loss of both recognizers."""

from collections.abc import Sequence

import torch
from torch import Tensor
from torch.nn import functional

from alphabet import encode_cluster, split_clusters
from network import STEPS_PER_FRAME, HeadOutput

UNSELECTED_HAN_LOG_PROBABILITY = -9.0


def calculate_ctc_loss(log_probabilities: Tensor, targets: Tensor, lengths: Tensor) -> Tensor:
    """Returns the loss of each sample; 0 without a target. Columns need not be normalized."""
    step_counts = torch.full_like(lengths, log_probabilities.shape[1])
    losses = functional.ctc_loss(
        log_probabilities.transpose(0, 1),
        targets,
        step_counts,
        lengths,
        reduction="none",
        zero_infinity=True,
    )
    # PyTorch's CTC gradient includes a softmax term, which this zero-valued term cancels.
    mass = log_probabilities.exp().sum((1, 2))
    return (losses - mass + mass.detach()) * ((lengths > 0) & (losses > 0))


def calculate_loss(
    output: HeadOutput, texts: Sequence[str], orientations: Tensor, han_indices: dict[str, int]
) -> Tensor:
    """Per sample, sums CTC over glyphs, CTC over bases, and the orientation's cross entropy."""
    lines = [
        [
            (*encode_cluster(cluster), han_indices.get(cluster, -1))
            for cluster in split_clusters(text)
        ]
        for text in texts
    ]
    lengths = torch.tensor([len(line) for line in lines])
    max_length = max(1, int(lengths.max()))
    labels = torch.tensor([line + [(0, 0, 0, -1)] * (max_length - len(line)) for line in lines])
    sample_count, frame_count = len(texts), output.bases.shape[1] // STEPS_PER_FRAME
    glyphs = sum(
        factor.gather(2, labels[:, None, :, index].expand(-1, factor.shape[1], -1))
        for index, factor in enumerate([output.bases, output.inner_marks, output.outer_marks])
    )
    han_labels = labels[:, :, 3]
    han = torch.full((sample_count * frame_count, max_length), UNSELECTED_HAN_LOG_PROBABILITY)
    han[output.han_frames] = output.han.gather(
        1, han_labels[output.han_frames // frame_count].clamp(min=0)
    )
    han = han.view(sample_count, frame_count, -1) * (han_labels[:, None] >= 0)
    columns = torch.cat(
        [output.bases[:, :, :1], glyphs + han.repeat_interleave(STEPS_PER_FRAME, 1)], dim=2
    )
    positions = torch.arange(1, max_length + 1).expand(sample_count, -1)
    return (
        calculate_ctc_loss(columns, positions, lengths)
        + 0.3 * calculate_ctc_loss(output.bases, labels[:, :, 0], lengths)
        + 0.5 * functional.nll_loss(output.orientations, orientations, reduction="none")
    )
