/** The translation key of each `ActivityLevel`, by index. */
export const ACTIVITY_NAMES = ['minimal', 'low', 'moderate', 'high'] as const;
