"""Converts head.pt or latin.pt to the files that the package loads."""

import argparse
import io
import json
from pathlib import Path

import numpy as np
import onnx
import torch
from onnx import helper, numpy_helper
from torch import Tensor, nn

from alphabet import BASES, HAN_BASE, INNER_MARKS, OUTER_MARKS, RAISED_MARK
from backbone import OUTPUT_NAMES, flatten_feature_maps, read_pretrained_classifier
from latin_network import LatinRecognizer
from network import STEPS_PER_FRAME, Head, HeadOutput
from samples import CROP_HEIGHT_PX
from train import create_head

MIN_QUANTIZED_SIZE = 20_000
CANDIDATE_COUNTS = {"base": 6, "innerMark": 3, "outerMark": 3, "han": 8, "pretrained": 1}
HEAD_OUTPUT_NAMES = [
    *(factor + suffix for factor in CANDIDATE_COUNTS for suffix in ("Probabilities", "Classes")),
    "hanFrames",
    "orientations",
]


def select_candidates(output: HeadOutput, pretrained: Tensor) -> tuple[Tensor, ...]:
    """Returns the tensors of `HEAD_OUTPUT_NAMES`."""
    factors = [output.bases, output.inner_marks, output.outer_marks, output.han, pretrained]
    tensors: list[Tensor] = []
    for factor, candidate_count in zip(factors, CANDIDATE_COUNTS.values()):
        log_probabilities, classes = factor.topk(candidate_count)
        tensors += [log_probabilities.exp(), classes.float()]
    return (*tensors, output.han_frames.float(), output.orientations.exp())


class InferenceHead(nn.Module):
    """Reads one crop's feature maps and returns float tensors of probabilities and indices."""

    def __init__(self, head: Head) -> None:
        super().__init__()
        self.head = head

    def forward(
        self,
        early: Tensor,
        middle: Tensor,
        late: Tensor,
        embedding: Tensor,
        weights: Tensor,
        biases: Tensor,
    ) -> tuple[Tensor, ...]:
        output = self.head(
            flatten_feature_maps(early, middle, late)[None], embedding, weights, biases
        )
        pretrained = self.head.calculate_pretrained_logits(embedding, weights, biases).log_softmax(
            2
        )
        return select_candidates(output, pretrained)


class InferenceLatinRecognizer(LatinRecognizer):
    """Reads one crop and returns the outputs of `InferenceHead`."""

    def forward(self, pixels: Tensor) -> tuple[Tensor, ...]:
        output = super().forward(pixels)._replace(han=torch.zeros(0, CANDIDATE_COUNTS["han"]))
        return select_candidates(output, torch.zeros_like(output.bases[:, ::STEPS_PER_FRAME, :1]))


def fold_projection(layer: nn.Linear, weights: Tensor, biases: Tensor) -> None:
    layer.bias = nn.Parameter(layer(biases))
    layer.weight = nn.Parameter(layer.weight @ weights.T)


def quantize_weights(graph: onnx.GraphProto) -> None:
    """Stores large matrices as int8 with a scale per row. onnxruntime expands them on loading."""
    for tensor in list(graph.initializer):
        values, name = numpy_helper.to_array(tensor), tensor.name
        if values.size < MIN_QUANTIZED_SIZE:
            continue
        scales = np.abs(values).max(-1, keepdims=True) / 127 + 1e-12
        tensor.CopyFrom(
            numpy_helper.from_array((values / scales).round().astype(np.int8), f"{name}.int8")
        )
        graph.initializer.append(numpy_helper.from_array(scales, f"{name}.scales"))
        graph.node.insert(0, helper.make_node("Mul", [f"{name}.float", f"{name}.scales"], [name]))
        graph.node.insert(
            0, helper.make_node("Cast", [tensor.name], [f"{name}.float"], to=onnx.TensorProto.FLOAT)
        )


def write_model(
    path: Path, network: nn.Module, inputs: dict[str, Tensor], width_axes: dict[str, int]
) -> None:
    """Traces `network` on the example `inputs`, whose `width_axes` become dynamic."""
    buffer = io.BytesIO()
    torch.onnx.export(
        network.eval(),
        tuple(inputs.values()),
        buffer,
        input_names=list(inputs),
        output_names=HEAD_OUTPUT_NAMES,
        dynamic_axes={name: {axis: f"{name}_width"} for name, axis in width_axes.items()},
        opset_version=17,
        dynamo=False,
    )
    model = onnx.load_from_string(buffer.getvalue())
    quantize_weights(model.graph)
    onnx.save(model, path)


def export_latin_recognizer(root: Path, output_directory: Path) -> None:
    network = InferenceLatinRecognizer()
    network.load_state_dict(torch.load(root / "latin.pt"))
    inputs = {"x": torch.zeros(1, 1, CROP_HEIGHT_PX, 64)}
    write_model(output_directory / "latin-recognizer.onnx", network, inputs, {"x": 3})


def export_head(root: Path, output_directory: Path) -> None:
    state, han_characters = torch.load(root / "head.pt")
    head = create_head(root, han_characters)
    head.load_state_dict(state)
    fold_projection(head.feature_layer, *torch.load(root / "projection.pt"))
    example_shapes = [(1, 240, 4, 8), (1, 480, 2, 16), (1, 480, 1, 8), (1, 8, 120)]
    inputs = dict(zip(OUTPUT_NAMES, map(torch.zeros, example_shapes)))
    inputs["pretrained_weights"], inputs["pretrained_biases"] = read_pretrained_classifier(root)
    width_axes = dict(zip(OUTPUT_NAMES, [3, 3, 3, 1]))
    write_model(output_directory / "recognizer-head.onnx", InferenceHead(head), inputs, width_axes)
    alphabet = {
        "bases": "".join(BASES),
        "innerMarks": "".join(INNER_MARKS),
        "outerMarks": "".join(OUTER_MARKS),
        "hanCharacters": han_characters,
        "hanBase": HAN_BASE,
        "raisedMark": RAISED_MARK,
    }
    text = json.dumps(alphabet, ensure_ascii=False, indent=2)
    (output_directory / "recognizer-alphabet.json").write_text(f"{text}\n")


def main() -> None:
    exporters = {"head": export_head, "latin": export_latin_recognizer}
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("model", choices=exporters)
    parser.add_argument("root", type=Path, help="the work directory")
    parser.add_argument("output_directory", type=Path)
    arguments = parser.parse_args()
    exporters[arguments.model](arguments.root, arguments.output_directory)


if __name__ == "__main__":
    main()
