"""Trains the classifier on data.pt and writes checkpoint.pt beside it."""

import argparse
import logging
from pathlib import Path

import torch

from .classification import apply_temperature, fit_temperature, train_classifier
from .dataset import Photo, split_by_group
from .image_bank import ImageBank
from .networks import Classifier
from .runtime import initialize_runtime
from .segmentation import Subject
from .sources import RenderedImages, TrainingData, create_sources

HELD_OUT_FRACTION = 0.25
RENDERED_SHARE = 0.55
FIRST_STAGE_STEP_COUNT = 1200
FIRST_STAGE_LEARNING_RATE = 5e-4
SECOND_STAGE_STEP_COUNT = 1500
SECOND_STAGE_LEARNING_RATE = 3e-4

logger = logging.getLogger(__name__)


def train_calibrated_classifier(data: TrainingData, seed: int, device: torch.device) -> Classifier:
    """Train with some photos held out, fit the temperature on those, then continue on all."""
    classifier = Classifier().to(device)
    training_photos, held_out_photos = split_by_group(data.photos, HELD_OUT_FRACTION, seed)
    sources = create_sources(data, training_photos, RENDERED_SHARE)
    train_classifier(
        classifier, sources, data.scarce_genera, FIRST_STAGE_STEP_COUNT, FIRST_STAGE_LEARNING_RATE
    )

    temperature = fit_temperature(classifier, create_sources(data, held_out_photos, 0))
    logger.info("Temperature: %.2f", temperature)

    sources = create_sources(data, data.photos, RENDERED_SHARE)
    train_classifier(
        classifier, sources, data.scarce_genera, SECOND_STAGE_STEP_COUNT, SECOND_STAGE_LEARNING_RATE
    )
    apply_temperature(classifier, temperature)
    return classifier


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_path", type=Path)
    parser.add_argument("--seed", type=int, default=0)
    arguments = parser.parse_args()
    device = initialize_runtime(arguments.seed)

    with torch.serialization.safe_globals(
        [TrainingData, Photo, Subject, RenderedImages, ImageBank]
    ):
        data = torch.load(arguments.data_path, device, weights_only=True)
    classifier = train_calibrated_classifier(data, arguments.seed, device)
    torch.save(classifier.cpu().state_dict(), arguments.data_path.with_name("checkpoint.pt"))


if __name__ == "__main__":
    main()
