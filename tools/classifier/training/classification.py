"""Trains the classifier and calibrates its scores."""

import logging

import torch
from torch import Tensor
from torch.nn import functional

from .labels import DATASET_LABELS, GENERA, NOT_A_TICK_INDEX
from .networks import BACKBONE_STRIDE, Classifier
from .optimization import enable_mixed_precision, fine_tune_network
from .scenes import Scenes, SceneSources, compose_scenes

RESOLUTIONS = (48, 80, 128, 128)
"""The camera resolutions of a scene. Low values stand for a crop around a distant tick."""
BATCH_SIZE = 32
PHOTO_SHARE = 0.25
"""The share of scenes that show a photo's own background instead of a pasted sprite."""
LABEL_SMOOTHING = 0.04
SCARCE_LABEL_SMOOTHING = 0.35
"""Holds the score of a scarce genus near 0.7, below the app's high-confidence threshold."""
ATTENTION_LOSS_WEIGHT = 0.15
CALIBRATION_BATCH_COUNT = 48

logger = logging.getLogger(__name__)


def create_genus_targets(scarce_genera: list[str]) -> Tensor:
    """Return a genus distribution for each dataset label; all zero if it names no genus."""
    targets = torch.zeros(len(DATASET_LABELS), len(GENERA))
    for index, genus in enumerate(GENERA):
        smoothing = SCARCE_LABEL_SMOOTHING if genus in scarce_genera else LABEL_SMOOTHING
        targets[index] = smoothing / len(GENERA)
        targets[index, index] += 1 - smoothing
    return targets


def compute_label_loss(logits: Tensor, label_indices: Tensor, genus_targets: Tensor) -> Tensor:
    """Split the cross-entropy into tick or not, and genus, so that unlabelled ticks count too."""
    genus_logits = logits[:, : len(GENERA)]
    tick_logits = genus_logits.logsumexp(1) - logits[:, NOT_A_TICK_INDEX]
    is_tick = (label_indices != NOT_A_TICK_INDEX).float()
    tick_loss = functional.binary_cross_entropy_with_logits(tick_logits, is_tick * 0.98 + 0.01)
    return tick_loss + functional.cross_entropy(genus_logits, genus_targets[label_indices])


def compute_attention_loss(attention_logits: Tensor, scenes: Scenes) -> Tensor:
    coverage = functional.avg_pool2d(scenes.masks, BACKBONE_STRIDE).flatten(1) ** 2
    targets = coverage / coverage.sum(1, keepdim=True).clamp(min=1e-4)
    return functional.cross_entropy(attention_logits, targets)


def train_classifier(
    classifier: Classifier,
    sources: SceneSources,
    scarce_genera: list[str],
    step_count: int,
    backbone_learning_rate: float,
) -> None:
    device = sources.sprites.images.device
    genus_targets = create_genus_targets(scarce_genera).to(device)

    def compute_loss() -> Tensor:
        scenes = compose_scenes(sources, BATCH_SIZE, PHOTO_SHARE, RESOLUTIONS)
        with enable_mixed_precision(device):
            logits, attention_logits = classifier(scenes.images)
        label_loss = compute_label_loss(logits, scenes.label_indices, genus_targets)
        return label_loss + ATTENTION_LOSS_WEIGHT * compute_attention_loss(attention_logits, scenes)

    fine_tune_network(
        classifier,
        compute_loss,
        step_count,
        backbone_learning_rate,
        head_learning_rate=3 * backbone_learning_rate,
    )


@torch.no_grad()
def fit_temperature(classifier: Classifier, held_out: SceneSources) -> float:
    """Return the temperature of at least 1 that minimizes the loss on scenes from `held_out`."""
    batches = [
        compose_scenes(held_out, BATCH_SIZE, photo_share=0.5, resolutions=RESOLUTIONS)
        for _ in range(CALIBRATION_BATCH_COUNT)
    ]
    logits = torch.cat([classifier(scenes.images)[0] for scenes in batches])
    label_indices = torch.cat([scenes.label_indices for scenes in batches])
    targets = torch.eye(len(DATASET_LABELS), len(GENERA), device=logits.device)
    losses = {
        temperature: compute_label_loss(logits / temperature, label_indices, targets).item()
        for temperature in torch.linspace(1, 3, 41).tolist()
    }
    for index, label in enumerate(DATASET_LABELS[: NOT_A_TICK_INDEX + 1]):
        accuracy = (logits[label_indices == index].argmax(1) == index).float().mean()
        logger.info("Held-out top-1 for %s: %.2f", label, accuracy.item())
    return min(losses, key=losses.__getitem__)


@torch.no_grad()
def apply_temperature(classifier: Classifier, temperature: float) -> None:
    for parameter in classifier.output.parameters():
        parameter.div_(temperature)
