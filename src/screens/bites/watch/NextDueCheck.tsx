import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BiteRow } from '../../../components/bites/BiteRow';
import { Card } from '../../../components/Card';
import { ScaleIn } from '../../../components/ScaleIn';
import type { Bite } from '../../../data/bites/bite';
import { selectActiveBites } from '../../../data/bites/biteSelectors';
import { filterSiblings } from '../../../data/bites/checks';
import { isCheckDue } from '../../../data/bites/watch';
import { selectToday } from '../../../data/device/deviceSlice';
import { useAppSelector } from '../../../hooks/useStore';
import type { AppNavigation } from '../../../Navigation/routes';

/** Leads from an answered check to the next one that is due. Otherwise renders nothing. */
export function NextDueCheck({ bite }: { bite: Bite }): ReactElement | null {
  const navigation = useNavigation<AppNavigation>();
  const today = useAppSelector(selectToday);
  const dueBites = useAppSelector(selectActiveBites).filter((other) => isCheckDue(other, today));
  const nextBite = filterSiblings(bite, dueBites)[0] ?? dueBites[0];
  if (!nextBite || isCheckDue(bite, today)) return null;

  return (
    <ScaleIn initialScale={0.95}>
      <Card isFlush>
        <BiteRow
          bite={nextBite}
          onPress={() => navigation.replace('BiteDetail', { biteId: nextBite.id })}
        />
      </Card>
    </ScaleIn>
  );
}
