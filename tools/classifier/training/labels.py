"""Class labels. The order matches LABELS in src/data/identification/pipeline/model.ts."""

GENERA = ("Ixodes", "Dermacentor", "Amblyomma", "Rhipicephalus", "Haemaphysalis", "Hyalomma")
NOT_A_TICK = "not_a_tick"
UNLABELLED_TICK = "tick_unlabelled"

OUTPUT_LABELS = (*GENERA, NOT_A_TICK)
DATASET_LABELS = (*OUTPUT_LABELS, UNLABELLED_TICK)

NOT_A_TICK_INDEX = DATASET_LABELS.index(NOT_A_TICK)
