"""Converts a checkpoint to a TFLite model with uint8 input, float16 weights and softmax output."""

import argparse
from pathlib import Path

import numpy as np
import tensorflow as tf
import torch
from ai_edge_litert.interpreter import Interpreter
from torch import nn

from .image_ops import SCENE_SIZE, resize_images
from .networks import FEATURE_COUNT, Classifier

INPUT_SIZE = 224
MAXIMUM_MODEL_BYTES = 8_000_000
MAXIMUM_SCORE_DIFFERENCE = 0.02


def apply_convolution(
    features: tf.Tensor, convolution: nn.Conv2d, norm: nn.BatchNorm2d
) -> tf.Tensor:
    """Apply `convolution` with `norm` folded into its weights."""
    fused = nn.utils.fuse_conv_bn_eval(convolution, norm)
    weight, bias = (parameter.detach().numpy() for parameter in fused.parameters())
    strides = [1, *convolution.stride, 1]
    if convolution.groups > 1:
        return (
            tf.nn.depthwise_conv2d(features, weight.transpose(2, 3, 0, 1), strides, "SAME") + bias
        )
    return tf.nn.conv2d(features, weight.transpose(2, 3, 1, 0), strides, "SAME") + bias


def apply_linear(features: tf.Tensor, layer: nn.Linear) -> tf.Tensor:
    return tf.matmul(features, layer.weight.detach().numpy().T) + layer.bias.detach().numpy()


def compute_scores(classifier: Classifier, pixels: tf.Tensor) -> tf.Tensor:
    """Repeat Classifier.forward in TensorFlow, whose converter writes the TFLite file."""
    backbone = classifier.backbone
    features = tf.image.resize(tf.cast(pixels, tf.float32), [SCENE_SIZE] * 2) * (2 / 255) - 1
    features = tf.nn.relu6(apply_convolution(features, *backbone.stem[:2]))
    for block in backbone.blocks:
        block_input = features
        if hasattr(block, "_expand_conv"):
            features = tf.nn.relu6(apply_convolution(features, block._expand_conv, block._bn0))
        features = tf.nn.relu6(apply_convolution(features, block._depthwise_conv, block._bn1))
        features = apply_convolution(features, block._project_conv, block._bn2)
        if features.shape == block_input.shape:
            features += block_input
    features = tf.nn.relu6(apply_convolution(features, *backbone.head[:2]))

    cells = tf.reshape(features, [-1, FEATURE_COUNT])
    attention = tf.nn.softmax(tf.reshape(apply_linear(cells, classifier.attention), [1, -1]))
    pooled = tf.reduce_sum(cells * tf.reshape(attention, [-1, 1]), axis=0, keepdims=True)
    return tf.nn.softmax(apply_linear(pooled, classifier.output))


def convert_classifier(classifier: Classifier) -> bytes:
    function = tf.function(lambda pixels: compute_scores(classifier, pixels), autograph=False)
    input_spec = tf.TensorSpec([1, INPUT_SIZE, INPUT_SIZE, 3], tf.uint8)
    converter = tf.lite.TFLiteConverter.from_concrete_functions(
        [function.get_concrete_function(input_spec)]
    )
    converter.optimizations = [tf.lite.Optimize.DEFAULT]
    converter.target_spec.supported_types = [tf.float16]
    return bytes(converter.convert())


@torch.no_grad()
def verify_model(model: bytes, classifier: Classifier) -> None:
    """Raise ValueError if `model` is too large or its scores differ from those of `classifier`."""
    if len(model) > MAXIMUM_MODEL_BYTES:
        raise ValueError(f"The model has {len(model)} bytes; the limit is {MAXIMUM_MODEL_BYTES}")
    interpreter = Interpreter(model_content=model)
    interpreter.allocate_tensors()
    generator = torch.Generator().manual_seed(0)
    for cell_count in (4, 8, 16, 32):
        noise = torch.rand(1, 3, cell_count, cell_count, generator=generator)
        pixels = (resize_images(noise, INPUT_SIZE) * 255).to(torch.uint8)
        input_index = interpreter.get_input_details()[0]["index"]
        interpreter.set_tensor(input_index, pixels.permute(0, 2, 3, 1).numpy())
        interpreter.invoke()
        scores = interpreter.get_tensor(interpreter.get_output_details()[0]["index"])
        images = nn.functional.interpolate(pixels / 255, SCENE_SIZE, mode="bilinear")
        expected_scores = classifier(images)[0].softmax(1).numpy()
        if np.abs(scores - expected_scores).max() > MAXIMUM_SCORE_DIFFERENCE:
            raise ValueError(f"TFLite returns {scores}; PyTorch returns {expected_scores}")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint_path", type=Path)
    parser.add_argument("model_path", type=Path)
    arguments = parser.parse_args()

    classifier = Classifier().eval()
    classifier.load_state_dict(torch.load(arguments.checkpoint_path, "cpu", weights_only=True))
    model = convert_classifier(classifier)
    verify_model(model, classifier)
    arguments.model_path.write_bytes(model)


if __name__ == "__main__":
    main()
