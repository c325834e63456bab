"""The multilingual CTC head that reads the frozen backbone's features."""

from typing import NamedTuple

import torch
from torch import Tensor, nn
from torch.nn import functional

from alphabet import BASES, HAN_BASE, INNER_MARKS, OUTER_MARKS

HIDDEN_SIZE = 320
STEP_SIZE = 224
STEPS_PER_FRAME = 2
PRIOR_RANGE = 9.0
"""PP-OCRv4's log probabilities are clipped at minus this value before they are added."""
MIN_HAN_PROBABILITY = 0.02
"""Han characters are classified only in frames where their base class is at least this likely."""


class HeadOutput(NamedTuple):
    """Log probabilities. `bases` and the marks are per step, and `han` is per selected frame."""

    bases: Tensor
    inner_marks: Tensor
    outer_marks: Tensor
    han_frames: Tensor
    han: Tensor
    orientations: Tensor


def create_perceptron(input_size: int, hidden_size: int, output_size: int) -> nn.Sequential:
    return nn.Sequential(
        nn.Linear(input_size, hidden_size), nn.SiLU(), nn.Linear(hidden_size, output_size)
    )


def calculate_prior(logits: Tensor) -> Tensor:
    return functional.relu(logits.log_softmax(-1) + PRIOR_RANGE)


class Head(nn.Module):
    """Adds learned logits to PP-OCRv4's gated prediction, which was trained on real photos."""

    def __init__(
        self,
        feature_size: int,
        embedding_size: int,
        han_characters: str,
        pretrained_alphabet: list[str],
    ) -> None:
        super().__init__()
        class_by_character = {
            character: index for index, character in enumerate(pretrained_alphabet)
        }
        for name, characters in (
            ("base", [None if c == HAN_BASE else c for c in BASES]),
            ("han", han_characters),
        ):
            classes = torch.tensor([class_by_character.get(c, -1) for c in characters])
            self.register_buffer(f"{name}_classes", classes.clamp(min=0), persistent=False)
            self.register_buffer(f"{name}_is_pretrained", (classes >= 0).float(), persistent=False)
        self.feature_layer = nn.Linear(feature_size, HIDDEN_SIZE)
        self.embedding_layer = nn.Sequential(
            nn.LayerNorm(embedding_size), nn.Linear(embedding_size, HIDDEN_SIZE)
        )
        self.norms = nn.ModuleList(nn.LayerNorm(HIDDEN_SIZE) for _ in range(3))
        self.window_layer = create_perceptron(3 * HIDDEN_SIZE, HIDDEN_SIZE, HIDDEN_SIZE)
        self.lstm = nn.LSTM(HIDDEN_SIZE, 80, batch_first=True, bidirectional=True)
        self.lstm_projection = nn.Linear(2 * self.lstm.hidden_size, HIDDEN_SIZE)
        self.step_layer = nn.Linear(HIDDEN_SIZE, STEPS_PER_FRAME * STEP_SIZE)
        self.output_sizes = [len(BASES), len(INNER_MARKS), len(OUTER_MARKS), 1]
        self.step_output = nn.Linear(STEP_SIZE, sum(self.output_sizes))
        self.han_layer = create_perceptron(HIDDEN_SIZE, 2 * HIDDEN_SIZE, embedding_size + 1)
        self.han_output = nn.Linear(embedding_size, len(han_characters))
        self.orientation_output = nn.Linear(STEP_SIZE, 4)
        nn.init.zeros_(self.han_output.weight)
        self.han_output.bias.data = 2 * (1 - self.han_is_pretrained)

    def encode_frames(self, features: Tensor, embeddings: Tensor) -> Tensor:
        hidden = self.feature_layer(features) + self.embedding_layer(embeddings)
        padded = functional.pad(self.norms[0](hidden), (0, 0, 1, 1))
        window = torch.cat([padded[:, :-2], padded[:, 1:-1], padded[:, 2:]], dim=2)
        hidden = hidden + self.window_layer(window)
        hidden = hidden + self.lstm_projection(self.lstm(self.norms[1](hidden))[0])
        return self.norms[2](hidden)

    def calculate_pretrained_logits(
        self, embeddings: Tensor, weights: Tensor, biases: Tensor
    ) -> Tensor:
        """Returns PP-OCRv4's own logits for the base classes."""
        base_biases = biases[self.base_classes] - 100 * (1 - self.base_is_pretrained)
        return embeddings @ weights[:, self.base_classes] + base_biases

    def classify_han(
        self, hidden: Tensor, embeddings: Tensor, weights: Tensor, biases: Tensor
    ) -> Tensor:
        weights = weights[:, self.han_classes] * self.han_is_pretrained
        biases = biases[self.han_classes] - 100 * (1 - self.han_is_pretrained)
        query, gate = self.han_layer(hidden).split([self.han_output.in_features, 1], dim=1)
        logits = query @ (self.han_output.weight.T + weights) + self.han_output.bias
        return (
            logits + gate.sigmoid() * calculate_prior(embeddings @ weights + biases)
        ).log_softmax(1)

    def forward(
        self,
        features: Tensor,
        embeddings: Tensor,
        weights: Tensor,
        biases: Tensor,
        has_han: Tensor | None = None,
    ) -> HeadOutput:
        """`weights` and `biases` are PP-OCRv4's output layer, which the head does not store.

        Training passes `has_han` to skip the large Han classifier for the other samples.
        """
        hidden = self.encode_frames(features, embeddings)
        steps = functional.silu(self.step_layer(hidden)).reshape(hidden.shape[0], -1, STEP_SIZE)
        logits, inner_marks, outer_marks, gate = self.step_output(steps).split(
            self.output_sizes, dim=2
        )
        prior = calculate_prior(self.calculate_pretrained_logits(embeddings, weights, biases))
        step_prior = torch.cat([prior] * STEPS_PER_FRAME, dim=2).reshape_as(logits)
        bases = (logits + gate.sigmoid() * step_prior).log_softmax(2)
        han_probabilities = bases[:, :, BASES.index(HAN_BASE)].exp()
        if has_han is not None:
            han_probabilities = han_probabilities * has_han[:, None]
        han_frames = (
            han_probabilities.reshape(-1, STEPS_PER_FRAME).sum(1) > MIN_HAN_PROBABILITY
        ).nonzero()[:, 0]
        han_inputs = (tensor.flatten(0, 1)[han_frames] for tensor in (hidden, embeddings))
        return HeadOutput(
            bases,
            inner_marks.log_softmax(2),
            outer_marks.log_softmax(2),
            han_frames,
            self.classify_han(*han_inputs, weights, biases),
            self.orientation_output(steps.mean(1)).log_softmax(1),
        )
