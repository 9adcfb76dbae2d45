import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import type { Bite } from '../../../data/bites/bite';
import { selectActiveBites } from '../../../data/bites/biteSelectors';
import { filterSiblings, type CheckAnswer } from '../../../data/bites/checks';
import { getAskedSymptoms, sortSymptoms, type Symptom } from '../../../data/bites/symptoms';
import { findCheck } from '../../../data/bites/watch';
import type { CalendarDate } from '../../../data/dates/calendarDate';
import { radius, spacing } from '../../../data/theme/layout';
import { useContentWidth } from '../../../hooks/useContentWidth';
import { useAppSelector } from '../../../hooks/useStore';

const symptomIcons: Record<Symptom, IconName> = {
  rash: 'dots-hexagon',
  fever: 'thermometer',
  headache: 'head-alert-outline',
  fatigue: 'sleep',
  jointPain: 'bone',
  expandingRedness: 'bullseye',
  lethargy: 'sleep',
  appetiteLoss: 'bowl-outline',
  limping: 'paw',
  unsteadiness: 'sine-wave',
  darkUrine: 'water',
  biteSwelling: 'bullseye',
};

/** The width that a tile's margin, padding and icon take from its label. */
const TILE_INSET = 62;
const AVERAGE_CHARACTER_WIDTH = 8.5;

/** Returns false if a word of `labels` would have to break in a tile of half the width. */
function useFitsTwoColumns(labels: string[]): boolean {
  const { fontScale, isLargeText } = useTheme();
  const labelWidth = useContentWidth() / 2 - TILE_INSET;
  const maxWordLength = labelWidth / (AVERAGE_CHARACTER_WIDTH * fontScale);
  const words = labels.flatMap((label) => label.split(' '));
  return !isLargeText && words.every((word) => word.length <= maxWordLength);
}

interface AnswerTileProps {
  label: string;
  icon: IconName;
  selectedColor: 'danger' | 'primary';
  isSelected: boolean;
  isHalfWidth?: boolean;
  onPress(): void;
}

function AnswerTile({
  label,
  icon,
  selectedColor,
  isSelected,
  isHalfWidth = false,
  onPress,
}: AnswerTileProps): ReactElement {
  const { colors } = useTheme();
  const color = isSelected ? selectedColor : 'text';
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        {
          flexBasis: isHalfWidth ? '45%' : '100%',
          backgroundColor: colors.surface,
          borderColor: isSelected ? colors[selectedColor] : colors.border,
        },
      ]}
    >
      <Icon name={isSelected ? 'check-circle' : icon} color={color} />
      <Text variant={isSelected ? 'calloutStrong' : 'callout'} color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface SymptomChecklistProps {
  bite: Bite;
  date: CalendarDate;
  onAnswer(answer: CheckAnswer): void;
}

/** Shows only what is stored. Until the day is answered, `CheckFooter` offers "No symptoms". */
export function SymptomChecklist({ bite, date, onAnswer }: SymptomChecklistProps): ReactElement {
  const { t } = useTranslation('bites');
  const hasSiblings = filterSiblings(bite, useAppSelector(selectActiveBites)).length > 0;
  const check = findCheck(bite, date);
  const recorded = check?.symptoms ?? [];
  // A bite that was changed between a person and a pet still shows what was recorded before.
  const symptoms = sortSymptoms([...getAskedSymptoms(bite.subject.kind === 'pet'), ...recorded]);
  const hasTwoColumns = useFitsTwoColumns(symptoms.map((symptom) => t(`symptoms.${symptom}`)));
  return (
    <>
      {check?.isSkinChecked === false && <Notice message={t('check.skinOnly')} />}
      <View style={styles.tiles}>
        {symptoms.map((symptom) => {
          const isSelected = recorded.includes(symptom);
          return (
            <AnswerTile
              key={symptom}
              label={t(`symptoms.${symptom}`)}
              icon={symptomIcons[symptom]}
              selectedColor="danger"
              isHalfWidth={hasTwoColumns}
              isSelected={isSelected}
              onPress={() =>
                onAnswer({ type: isSelected ? 'symptomRemoved' : 'symptomAdded', symptom })
              }
            />
          );
        })}
        {check?.isSkinChecked && (
          <AnswerTile
            label={t('check.noSymptoms')}
            icon="circle-outline"
            selectedColor="primary"
            isSelected={recorded.length === 0}
            onPress={() => onAnswer({ type: 'noSymptoms' })}
          />
        )}
      </View>
      {hasSiblings && (
        <Text variant="caption" color="textSecondary">
          {t('check.shared')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderWidth: 1.5,
    borderRadius: radius.control,
  },
  label: { flex: 1 },
});
