import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Footnote } from '../../../components/Footnote';
import type { IconName } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import type { Bite } from '../../../data/bites/bite';
import { selectActiveBites } from '../../../data/bites/biteSelectors';
import { filterSiblings, type CheckAnswer } from '../../../data/bites/checks';
import { getAskedSymptoms, sortSymptoms, type Symptom } from '../../../data/bites/symptoms';
import { findCheck } from '../../../data/bites/watch';
import type { CalendarDate } from '../../../data/dates/calendarDate';
import { spacing } from '../../../data/theme/layout';
import { useAppSelector } from '../../../hooks/useStore';
import { AnswerTile, useTileLayout, type TileLayout } from './AnswerTile';

const SYMPTOM_ICONS: Record<Symptom, IconName> = {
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

interface SymptomTileProps {
  symptom: Symptom;
  layout: TileLayout;
  isSelected: boolean;
  onAnswer(answer: CheckAnswer): void;
}

const SymptomTile = memo(function SymptomTile({
  symptom,
  layout,
  isSelected,
  onAnswer,
}: SymptomTileProps): ReactElement {
  const { t } = useTranslation('bites');
  return (
    <AnswerTile
      label={t(`symptoms.${symptom}`)}
      icon={SYMPTOM_ICONS[symptom]}
      layout={layout}
      selectedTone="danger"
      isSelected={isSelected}
      onPress={() => onAnswer({ type: isSelected ? 'symptomRemoved' : 'symptomAdded', symptom })}
    />
  );
});

interface SymptomChecklistProps {
  bite: Bite;
  date: CalendarDate;
  onAnswer(answer: CheckAnswer): void;
}

/** Shows only what is stored. Until the day is answered, `CheckFooter` offers "No symptoms". */
export function SymptomChecklist({ bite, date, onAnswer }: SymptomChecklistProps): ReactElement {
  const { t } = useTranslation('bites');
  const hasSiblings = useAppSelector(
    (state) => filterSiblings(bite, selectActiveBites(state)).length > 0,
  );
  const check = findCheck(bite, date);
  const recorded = check?.symptoms ?? [];
  // A bite that was changed between a person and a pet still shows what was recorded before.
  const symptoms = sortSymptoms([...getAskedSymptoms(bite.subject.kind === 'pet'), ...recorded]);
  const layout = useTileLayout(symptoms.map((symptom) => t(`symptoms.${symptom}`)));
  return (
    <>
      <View style={styles.tiles}>
        {symptoms.map((symptom) => (
          <SymptomTile
            key={symptom}
            symptom={symptom}
            layout={layout}
            isSelected={recorded.includes(symptom)}
            onAnswer={onAnswer}
          />
        ))}
        {check?.isSkinChecked && (
          <AnswerTile
            label={t('check.noSymptoms')}
            icon="circle-outline"
            layout="fullWidth"
            selectedTone="primary"
            isSelected={recorded.length === 0}
            onPress={() => onAnswer({ type: 'noSymptoms' })}
          />
        )}
      </View>
      {check?.isSkinChecked === false ? (
        <Notice message={t('check.skinOnly')} />
      ) : (
        hasSiblings && <Footnote text={t('check.shared')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
