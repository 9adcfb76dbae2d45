"""The proportions and colours of each genus. Lengths are relative to an unfed adult's body."""

from dataclasses import dataclass

from .canvas import Range, Rgb

Palette = tuple[Rgb, ...]


@dataclass(frozen=True)
class Morphology:
    body_width: Range
    body_taper: Range
    scutum_length: Range
    scutum_width: Range
    scutum_taper: float
    palp_length: Range
    palp_width: float
    capitulum_width: float
    leg_length: Range
    leg_width: Range
    leg_band_opacity: Range
    has_festoons: bool
    body_colors: Palette
    scutum_colors: Palette
    leg_colors: Palette


FED_COLORS: Palette = (
    (150, 145, 135),
    (120, 112, 85),
    (175, 155, 120),
    (85, 88, 92),
    (140, 105, 80),
    (190, 185, 175),
    (70, 55, 48),
)
NYMPH_COLORS: Palette = ((150, 110, 70), (110, 80, 55), (95, 80, 72), (135, 80, 45), (60, 42, 35))
ENAMEL_COLORS: Palette = ((225, 210, 175), (205, 195, 180), (200, 170, 120), (165, 155, 135))

MORPHOLOGIES = {
    "Ixodes": Morphology(
        body_width=(0.58, 0.74),
        body_taper=(0.06, 0.2),
        scutum_length=(0.48, 0.62),
        scutum_width=(0.42, 0.52),
        scutum_taper=0,
        palp_length=(0.18, 0.27),
        palp_width=0.06,
        capitulum_width=0.19,
        leg_length=(0.8, 1.05),
        leg_width=(0.05, 0.072),
        leg_band_opacity=(0, 0.08),
        has_festoons=False,
        body_colors=((170, 68, 26), (140, 45, 24), (185, 98, 42), (100, 34, 22), (130, 72, 38)),
        scutum_colors=((22, 16, 16), (38, 22, 20), (52, 28, 22), (28, 26, 32)),
        leg_colors=((26, 19, 18), (44, 26, 22), (34, 24, 24), (76, 42, 28)),
    ),
    "Dermacentor": Morphology(
        body_width=(0.57, 0.7),
        body_taper=(0.1, 0.26),
        scutum_length=(0.4, 0.5),
        scutum_width=(0.38, 0.47),
        scutum_taper=-0.15,
        palp_length=(0.08, 0.13),
        palp_width=0.08,
        capitulum_width=0.19,
        leg_length=(0.72, 0.98),
        leg_width=(0.062, 0.088),
        leg_band_opacity=(0, 0.4),
        has_festoons=True,
        body_colors=((78, 36, 26), (50, 28, 22), (112, 48, 32), (36, 25, 22), (88, 55, 38)),
        scutum_colors=((72, 34, 25), (44, 26, 22), (104, 48, 30)),
        leg_colors=((108, 50, 30), (68, 35, 26), (140, 72, 42), (46, 29, 24)),
    ),
    "Amblyomma": Morphology(
        body_width=(0.76, 0.92),
        body_taper=(0.03, 0.17),
        scutum_length=(0.46, 0.56),
        scutum_width=(0.46, 0.56),
        scutum_taper=-0.4,
        palp_length=(0.2, 0.3),
        palp_width=0.05,
        capitulum_width=0.18,
        leg_length=(0.82, 1.12),
        leg_width=(0.042, 0.066),
        leg_band_opacity=(0, 0.35),
        has_festoons=True,
        body_colors=((104, 46, 26), (72, 35, 24), (135, 66, 36), (48, 27, 21), (100, 62, 42)),
        scutum_colors=((100, 42, 26), (68, 31, 23), (124, 58, 32)),
        leg_colors=((138, 72, 36), (104, 52, 30), (165, 100, 52), (72, 40, 27)),
    ),
    "Rhipicephalus": Morphology(
        body_width=(0.5, 0.62),
        body_taper=(0.16, 0.3),
        scutum_length=(0.42, 0.52),
        scutum_width=(0.36, 0.43),
        scutum_taper=-0.1,
        palp_length=(0.07, 0.11),
        palp_width=0.07,
        capitulum_width=0.26,
        leg_length=(0.68, 0.92),
        leg_width=(0.05, 0.075),
        leg_band_opacity=(0, 0.12),
        has_festoons=True,
        body_colors=((128, 62, 34), (98, 48, 30), (155, 92, 50), (80, 46, 34)),
        scutum_colors=((112, 48, 28), (80, 37, 26), (135, 68, 36)),
        leg_colors=((150, 82, 42), (118, 58, 32), (172, 110, 60)),
    ),
    "Haemaphysalis": Morphology(
        body_width=(0.66, 0.77),
        body_taper=(0.06, 0.18),
        scutum_length=(0.38, 0.46),
        scutum_width=(0.38, 0.46),
        scutum_taper=0,
        palp_length=(0.07, 0.1),
        palp_width=0.14,
        capitulum_width=0.2,
        leg_length=(0.62, 0.82),
        leg_width=(0.048, 0.066),
        leg_band_opacity=(0, 0.1),
        has_festoons=True,
        body_colors=((145, 88, 42), (118, 66, 36), (165, 115, 60), (92, 58, 38)),
        scutum_colors=((130, 72, 36), (100, 54, 30), (150, 95, 46)),
        leg_colors=((160, 105, 55), (128, 76, 40), (180, 130, 72)),
    ),
    "Hyalomma": Morphology(
        body_width=(0.58, 0.7),
        body_taper=(0.08, 0.2),
        scutum_length=(0.44, 0.54),
        scutum_width=(0.44, 0.52),
        scutum_taper=-0.15,
        palp_length=(0.17, 0.24),
        palp_width=0.06,
        capitulum_width=0.19,
        leg_length=(1, 1.25),
        leg_width=(0.068, 0.095),
        leg_band_opacity=(0.55, 0.95),
        has_festoons=True,
        body_colors=((48, 26, 22), (74, 36, 26), (32, 22, 22)),
        scutum_colors=((30, 19, 18), (52, 26, 22)),
        leg_colors=((150, 74, 32), (116, 52, 28), (175, 102, 44)),
    ),
}
