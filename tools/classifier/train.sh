#!/usr/bin/env bash
# Trains the classifier and replaces assets/models/tick-genus.tflite.
# Usage: [SEED=0] train.sh DATASET_DIRECTORY [--open-licences-only]
set -euo pipefail
tool_directory=$(cd "$(dirname "$0")" && pwd)
output_directory=$tool_directory/../../build/classifier
seed=${SEED:-0}

python3 -m venv "$tool_directory/.venv/train"
source "$tool_directory/.venv/train/bin/activate"
pip install --quiet --disable-pip-version-check --requirement "$tool_directory/requirements.txt"

export PYTHONPATH=$tool_directory
python -m training.prepare --seed "$seed" --output-directory "$output_directory" "$@"
python -m training.train --seed "$seed" "$output_directory/data.pt"
python -m training.export "$output_directory/checkpoint.pt" \
  "$tool_directory/../../assets/models/tick-genus.tflite"
