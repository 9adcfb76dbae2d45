import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHeadlineWidth } from '../../components/HeroScreen';
import { Text } from '../../components/Text';
import { ACTIVITY_NAMES } from '../../data/regions/activity';
import type { ActivityLevel } from '../../data/regions/regions';
import { estimateTextWidth } from '../../data/theme/textWidth';
import { useMonthFormatter } from '../../hooks/guide/useMonthFormatter';

const MIN_FONT_SIZE = 22;
const MAX_FONT_SIZE = 62;
const LINE_HEIGHT_RATIO = 1.22;

interface ActivityHeadlineProps {
  /** Undefined for a region without one season. */
  level?: ActivityLevel;
  monthIndex: number;
}

/** This month's tick activity, as large as fits on one line. */
export function ActivityHeadline({ level, monthIndex }: ActivityHeadlineProps): ReactElement {
  const { t } = useTranslation('guide');
  const formatMonth = useMonthFormatter();
  const levelName = level === undefined ? undefined : ACTIVITY_NAMES[level];
  const label = levelName ? t(`activity.${levelName}.label`) : t('home.noSeason');
  const advice = levelName ? t(`activity.${levelName}.advice`) : t('home.noSeasonAdvice');
  // One point less than the exact fit, which rounding could wrap.
  const fittingSize = useHeadlineWidth() / estimateTextWidth(label) - 1;
  const fontSize = Math.max(MIN_FONT_SIZE, Math.min(fittingSize, MAX_FONT_SIZE));
  return (
    <>
      <Text variant="callout" color="onHero" maxScale={1.5}>
        {t('home.activityIn', { month: formatMonth(monthIndex) })}
      </Text>
      <Text
        role="heading"
        variant="display"
        color="onHero"
        style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
      >
        {label}
      </Text>
      <Text color="onHero">{advice}</Text>
    </>
  );
}
