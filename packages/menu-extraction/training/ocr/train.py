"""Trains the head on the generated shards and writes head.pt to the work directory."""

import argparse
from collections.abc import Iterator
from itertools import chain, islice
from pathlib import Path
from random import Random

import torch
from torch import Tensor
from torch.nn import functional

from alphabet import encode_cluster, is_han, split_clusters
from backbone import read_pretrained_alphabet, read_pretrained_classifier
from corpus import FUNCTION_WORDS, Corpus
from dataset import BATCH_FRAME_COUNT, Batch, iterate_batches
from generate import COMPONENT_COUNT
from network import STEPS_PER_FRAME, Head, HeadOutput
from optimizer import Muon

LEARNING_RATE = 3e-3
WARMUP_STEP_COUNT = 30
BATCHES_PER_STEP = 4
DROPOUT_RATE = 0.08
UNSELECTED_HAN_LOG_PROBABILITY = -9.0


def list_han_characters(root: Path) -> str:
    corpus = Corpus(root, set(), Random(0))
    sources = [read_pretrained_alphabet(root), FUNCTION_WORDS.values(), corpus.words["ja"]]
    text = "".join(chain(*sources, *corpus.food_names.values()))
    return "".join(sorted(filter(is_han, set(text))))


def create_head(root: Path, han_characters: str) -> Head:
    embedding_size = len(read_pretrained_classifier(root)[0])
    return Head(COMPONENT_COUNT, embedding_size, han_characters, read_pretrained_alphabet(root))


def calculate_ctc_loss(log_probabilities: Tensor, targets: Tensor, lengths: Tensor) -> Tensor:
    """Returns the summed loss of the samples with a target. Columns need not be normalized."""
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
    return ((losses - mass + mass.detach()) * ((lengths > 0) & (losses > 0))).sum()


def calculate_loss(output: HeadOutput, batch: Batch, han_indices: dict[str, int]) -> Tensor:
    """Sums CTC over whole glyphs, CTC over bases, and the cross entropy of the orientation."""
    lines = [
        [
            (*encode_cluster(cluster), han_indices.get(cluster, -1))
            for cluster in split_clusters(text)
        ]
        for text in batch.texts
    ]
    lengths = torch.tensor([len(line) for line in lines])
    max_length = max(1, int(lengths.max()))
    labels = torch.tensor([line + [(0, 0, 0, -1)] * (max_length - len(line)) for line in lines])
    sample_count, frame_count, _ = batch.components.shape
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
        + 0.5 * functional.nll_loss(output.orientations, batch.orientations, reduction="sum")
    )


def calculate_learning_rate(step: int, step_count: int) -> float:
    return LEARNING_RATE * min((step + 1) / WARMUP_STEP_COUNT, 1 - step / step_count)


def train_head(head: Head, root: Path, han_characters: str, step_count: int) -> Iterator[float]:
    """Updates `head` `step_count` times and yields the loss per frame of each step."""
    classifier = read_pretrained_classifier(root)
    han_indices = {character: index for index, character in enumerate(han_characters)}
    parameters = dict(head.named_parameters())
    matrices = [
        parameters.pop(name)
        for name in list(parameters)
        if parameters[name].ndim == 2 and "output" not in name
    ]
    optimizers = [
        Muon(matrices, LEARNING_RATE),
        torch.optim.AdamW(
            parameters.values(), LEARNING_RATE, (0.9, 0.99), weight_decay=0.05, fused=True
        ),
    ]
    batches = iterate_batches(root, Random(0))
    for step in range(step_count):
        step_loss = 0.0
        for batch in islice(batches, BATCHES_PER_STEP):
            has_han = torch.tensor([any(map(is_han, text)) for text in batch.texts])
            output = head(
                functional.dropout(batch.components, DROPOUT_RATE),
                batch.embeddings,
                *classifier,
                has_han,
            )
            loss = calculate_loss(output, batch, han_indices) / (
                BATCHES_PER_STEP * BATCH_FRAME_COUNT
            )
            loss.backward()
            step_loss += loss.item()
        torch.nn.utils.clip_grad_norm_(head.parameters(), 1)
        for optimizer in optimizers:
            optimizer.param_groups[0]["lr"] = calculate_learning_rate(step, step_count)
            optimizer.step()
        head.zero_grad()
        yield step_loss


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("root", type=Path, help="the work directory")
    parser.add_argument("--step-count", type=int, default=4000)
    arguments = parser.parse_args()
    torch.manual_seed(0)
    torch.set_flush_denormal(True)
    han_characters = list_han_characters(arguments.root)
    head = create_head(arguments.root, han_characters)
    for step, loss in enumerate(
        train_head(head, arguments.root, han_characters, arguments.step_count)
    ):
        if step % 100 == 0:
            print(f"step {step}: loss {loss:.4f}", flush=True)
    torch.save((head.state_dict(), han_characters), arguments.root / "head.pt")


if __name__ == "__main__":
    main()
