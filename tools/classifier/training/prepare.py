"""Renders sprites, cuts the animals out of a dataset, and writes data.pt and cut-outs.jpg."""

import argparse
import logging
from pathlib import Path

import torch
from torchvision.utils import save_image

from .dataset import Photo, find_scarce_genera, read_photos
from .image_ops import resize_images
from .labels import NOT_A_TICK
from .networks import Segmenter
from .runtime import initialize_runtime
from .scenes import SceneSources
from .segmentation import Subject, extract_subjects, train_segmenter
from .sources import TrainingData, mix_surfaces, render_images

SPRITE_COUNT_PER_LABEL = 600
SEGMENTER_STEP_COUNT = 600

logger = logging.getLogger(__name__)


def prepare_data(photos: list[Photo], seed: int, device: torch.device) -> TrainingData:
    scarce_genera = find_scarce_genera(photos)
    logger.info("%d photos; scarce genera: %s", len(photos), scarce_genera)
    rendered = render_images(SPRITE_COUNT_PER_LABEL, scarce_genera, seed, device)

    segmenter = Segmenter().to(device)
    sources = SceneSources(rendered.sprites, mix_surfaces(rendered, photos))
    train_segmenter(segmenter, sources, SEGMENTER_STEP_COUNT)
    animal_photos = [photo for photo in photos if not photo.is_surface]
    subjects = extract_subjects(segmenter, animal_photos, device)
    cut_out_count = sum(subject.cut_out is not None for subject in subjects)
    logger.info("Cut out %d of %d animals", cut_out_count, len(subjects))
    return TrainingData(photos, subjects, rendered, scarce_genera)


def write_contact_sheet(subjects: list[Subject], path: Path) -> None:
    ticks = [subject for subject in subjects if subject.label != NOT_A_TICK]
    sprites = torch.stack([tick.cut_out for tick in ticks if tick.cut_out is not None]) / 255
    save_image(resize_images(sprites[:, :3] + 0.8 * (1 - sprites[:, 3:]), 112), path, nrow=18)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("dataset_directory", type=Path)
    parser.add_argument("--output-directory", type=Path, required=True)
    parser.add_argument("--open-licences-only", action="store_true")
    parser.add_argument("--seed", type=int, default=0)
    arguments = parser.parse_args()
    device = initialize_runtime(arguments.seed)

    photos = read_photos(arguments.dataset_directory, arguments.open_licences_only)
    data = prepare_data(photos, arguments.seed, device)
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    torch.save(data, arguments.output_directory / "data.pt")
    write_contact_sheet(data.subjects, arguments.output_directory / "cut-outs.jpg")


if __name__ == "__main__":
    main()
