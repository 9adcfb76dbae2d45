import { Fragment, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { BiteRow } from '../../../components/bites/BiteRow';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { SaveFailedNotice } from '../../../components/SaveFailedNotice';
import type { Bite } from '../../../data/bites/bite';
import { completeTodaysChecks } from '../../../data/bites/checkThunks';
import { describeSubject } from '../../../data/bites/describeBite';
import { findCheck, isCheckDue } from '../../../data/bites/watch';
import { selectToday } from '../../../data/device/deviceSlice';
import { spacing } from '../../../data/theme/layout';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';

interface SubjectCardProps {
  /** The running watches of one person or pet. */
  bites: Bite[];
  onOpen(biteId: string): void;
}

/** The list builds new `bites` arrays whenever any bite changes. */
function arePropsEqual(previous: SubjectCardProps, next: SubjectCardProps): boolean {
  return previous.onOpen === next.onOpen && shallowEqual(previous.bites, next.bites);
}

/** One tap answers today's check for every bite in the card. */
export const SubjectCard = memo(function SubjectCard({
  bites,
  onOpen,
}: SubjectCardProps): ReactElement {
  const { t } = useTranslation('bites');
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const dueBites = bites.filter((bite) => isCheckDue(bite, today));
  const [firstDueBite] = dueBites;
  const hasSymptomsToday = bites.some((bite) => findCheck(bite, today)?.symptoms.length);
  const openLabel = hasSymptomsToday ? t('list.finishCheck') : t('list.addSymptom');
  const answer = useAsyncAction(() => dispatch(completeTodaysChecks(dueBites.map(({ id }) => id))));

  return (
    <Card isFlush style={styles.card}>
      {bites.map((bite, index) => (
        <Fragment key={bite.id}>
          {index > 0 && <Divider inset={spacing.lg} />}
          <BiteRow bite={bite} onPress={() => onOpen(bite.id)} />
        </Fragment>
      ))}
      {firstDueBite && (
        <View style={styles.actions}>
          {answer.hasFailed && <SaveFailedNotice />}
          <ButtonRow>
            {!hasSymptomsToday && (
              <Button
                isCompact
                label={t('check.noSymptoms')}
                spokenLabel={`${t('check.noSymptoms')}, ${describeSubject(t, firstDueBite.subject)}`}
                onPress={answer.run}
              />
            )}
            <Button
              isCompact
              variant="tonal"
              label={openLabel}
              spokenLabel={`${openLabel}, ${describeSubject(t, firstDueBite.subject)}`}
              onPress={() => onOpen(firstDueBite.id)}
            />
          </ButtonRow>
        </View>
      )}
    </Card>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
