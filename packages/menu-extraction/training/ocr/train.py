"""Trains the head on the generated shards and writes head.pt to the work directory."""

import argparse
from collections.abc import Iterator
from itertools import chain
from pathlib import Path
from random import Random

import torch
from torch import Tensor
from torch.nn import functional

from alphabet import is_han
from backbone import read_pretrained_alphabet, read_pretrained_classifier
from corpus import FUNCTION_WORDS, Corpus
from dataset import BATCH_FRAME_COUNT, iterate_batches
from generate import COMPONENT_COUNT
from loss import calculate_loss
from network import Head
from optimizer import optimize_network

DROPOUT_RATE = 0.08


def list_han_characters(root: Path) -> str:
    corpus = Corpus(root, set(), Random(0))
    sources = [read_pretrained_alphabet(root), FUNCTION_WORDS.values(), corpus.words["ja"]]
    text = "".join(chain(*sources, *corpus.food_names.values()))
    return "".join(sorted(filter(is_han, set(text))))


def create_head(root: Path, han_characters: str) -> Head:
    embedding_size = len(read_pretrained_classifier(root)[0])
    return Head(COMPONENT_COUNT, embedding_size, han_characters, read_pretrained_alphabet(root))


def iterate_losses(head: Head, root: Path, han_characters: str) -> Iterator[Tensor]:
    """Yields the loss per frame of each batch."""
    classifier = read_pretrained_classifier(root)
    han_indices = {character: index for index, character in enumerate(han_characters)}
    for batch in iterate_batches(root, Random(0)):
        has_han = torch.tensor([any(map(is_han, text)) for text in batch.texts])
        components = functional.dropout(batch.components, DROPOUT_RATE)
        output = head(components, batch.embeddings, *classifier, has_han)
        losses = calculate_loss(output, batch.texts, batch.orientations, han_indices)
        yield losses.sum() / BATCH_FRAME_COUNT


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("root", type=Path, help="the work directory")
    parser.add_argument("--step-count", type=int, default=4000)
    arguments = parser.parse_args()
    torch.manual_seed(0)
    torch.set_flush_denormal(True)
    han_characters = list_han_characters(arguments.root)
    head = create_head(arguments.root, han_characters)
    losses = iterate_losses(head, arguments.root, han_characters)
    optimize_network(head, losses, arguments.step_count)
    torch.save((head.state_dict(), han_characters), arguments.root / "head.pt")


if __name__ == "__main__":
    main()
