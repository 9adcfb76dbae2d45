export type Range = readonly [min: number, max: number];
export type Figure = number | Range;

/**
 * Every figure that the prose quotes, by placeholder name. The name ends in the unit, which the
 * prose spells out. After changing a value, check the grammar around it in each language.
 */
export const FIGURES = {
  activeAboveCelsius: 5,
  alphaGalReactionHours: [2, 6],
  anaplasmosisTypicalWeeks: [1, 2],
  babesiosisTypicalWeeks: [1, 3],
  biteReactionHours: 48,
  cchfMaxDeathPercent: 40,
  cchfTypicalDays: [1, 3],
  cchfWatchWeeks: 2,
  dutchGardenBitePercent: 30,
  finnishFreeVaccineAge: 3,
  lymeRashCentimetres: 5,
  lymeRashMaxMonths: 3,
  lymeRashWeeks: [1, 4],
  mediterraneanSpottedFeverTypicalDays: [5, 7],
  paralysisObservationHours: 48,
  paralysisTickInlandKilometres: 30,
  powassanEncephalitisDeathPercent: 10,
  prophylaxisCanadaAttachedHours: 24,
  prophylaxisNetherlandsAttachedHours: 24,
  prophylaxisUsAttachedHours: 36,
  prophylaxisWindowHours: 72,
  relapsingFeverEpisodeDays: 3,
  relapsingFeverTypicalDays: 7,
  relapsingFeverUntreatedDeathPercent: [5, 10],
  rmsfFatalDays: 8,
  rmsfRashDelayDays: [2, 5],
  rmsfUntreatedDeathPercent: 25,
  sftsDeathPercent: [10, 30],
  sftsWatchWeeks: 2,
  tbeMaxGapWeeks: 3,
  tbeSecondPhasePercent: [20, 30],
  tbeTypicalDays: [7, 14],
  tbeVaccineDoses: 3,
  tularaemiaTypicalDays: [3, 5],
  watchDays: 30,
} as const satisfies Record<string, Figure>;
