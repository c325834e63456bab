"""The optimization loop of both recognizers."""

from collections.abc import Iterator
from itertools import islice

import torch
from torch import Tensor, nn

LEARNING_RATE = 3e-3
WARMUP_STEP_COUNT = 30
BATCHES_PER_STEP = 4
LOG_INTERVAL = 100
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.775, 2.0315)
NEWTON_SCHULZ_STEP_COUNT = 4
MOMENTUM = 0.9
WEIGHT_DECAY = 0.1


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    if matrix.shape[0] > matrix.shape[1]:
        return orthogonalize_matrix(matrix.T).T
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (matrix.norm() + 1e-7)
    for _ in range(NEWTON_SCHULZ_STEP_COUNT):
        gram = matrix @ matrix.T
        matrix = torch.addmm(
            matrix, torch.addmm(gram, gram, gram, beta=cubic, alpha=quintic), matrix, beta=linear
        )
    return matrix


class Muon(torch.optim.Optimizer):
    """Muon (Jordan et al., 2024) in float32; torch.optim.Muon's bfloat16 is slow on AVX2."""

    def __init__(self, matrices: list[Tensor], learning_rate: float) -> None:
        super().__init__(matrices, {"lr": learning_rate})

    @torch.no_grad()
    def step(self) -> None:
        (group,) = self.param_groups
        for matrix in group["params"]:
            velocity = self.state[matrix].setdefault("velocity", torch.zeros_like(matrix))
            velocity.lerp_(matrix.grad, 1 - MOMENTUM)
            update = orthogonalize_matrix(matrix.grad.lerp(velocity, MOMENTUM).flatten(1))
            matrix.mul_(1 - group["lr"] * WEIGHT_DECAY)
            # This scale gives the update the magnitude of an AdamW update.
            matrix.sub_(update.view_as(matrix), alpha=0.2 * group["lr"] * max(update.shape) ** 0.5)


def calculate_learning_rate(step: int, step_count: int) -> float:
    return LEARNING_RATE * min((step + 1) / WARMUP_STEP_COUNT, 1 - step / step_count)


def optimize_network(network: nn.Module, losses: Iterator[Tensor], step_count: int) -> None:
    """Updates `network` `step_count` times. `losses` computes the loss of one batch on demand."""
    parameters = dict(network.named_parameters())
    matrices = [
        parameters.pop(name)
        for name in list(parameters)
        if parameters[name].ndim >= 2 and "output" not in name
    ]
    optimizers = [
        Muon(matrices, LEARNING_RATE),
        torch.optim.AdamW(
            parameters.values(), LEARNING_RATE, (0.9, 0.99), weight_decay=0.05, fused=True
        ),
    ]
    loss_sum = 0.0
    for step in range(step_count):
        for loss in islice(losses, BATCHES_PER_STEP):
            (loss / BATCHES_PER_STEP).backward()
            loss_sum += loss.item() / BATCHES_PER_STEP
        nn.utils.clip_grad_norm_(network.parameters(), 1)
        for optimizer in optimizers:
            optimizer.param_groups[0]["lr"] = calculate_learning_rate(step, step_count)
            optimizer.step()
        network.zero_grad()
        if (step + 1) % LOG_INTERVAL == 0:
            print(f"step {step + 1}: loss {loss_sum / LOG_INTERVAL:.4f}", flush=True)
            loss_sum = 0.0
