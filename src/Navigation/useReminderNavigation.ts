import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { selectActiveBites, selectAreBitesLoading } from '../data/bites/biteSelectors';
import { isCheckDue } from '../data/bites/watch';
import { selectToday } from '../data/device/deviceSlice';
import { resumeApp } from '../data/device/lifecycle';
import { selectAccess } from '../data/entitlement/entitlementSlice';
import type { RootState } from '../data/store';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import type { TabRoutes } from './routes';

/** Returns undefined for the list, which answers several checks but needs premium. */
function selectBiteIdToOpen(state: RootState): string | undefined {
  const activeBites = selectActiveBites(state);
  const dueBites = activeBites.filter((bite) => isCheckDue(bite, selectToday(state)));
  const candidates = dueBites.length > 0 ? dueBites : activeBites;
  const canOpenList = selectAccess(state) === 'granted';
  return candidates.length > 1 && canOpenList ? undefined : candidates[0]?.id;
}

/** Opens today's check when a reminder is tapped. */
export function useReminderNavigation(
  navigation: NavigationContainerRefWithCurrent<TabRoutes>,
): void {
  const dispatch = useAppDispatch();
  const { reminders } = useServices();
  const [tapCount, setTapCount] = useState(0);
  const isLoading = useAppSelector(selectAreBitesLoading);

  useEffect(
    () =>
      reminders.addOpenListener(() => {
        // The tap can arrive before the app state event that updates the date.
        dispatch(resumeApp());
        setTapCount((count) => count + 1);
      }),
    [dispatch, reminders],
  );

  useEffect(() => {
    if (tapCount === 0 || isLoading) return;
    const biteId = dispatch((_dispatch, getState) => selectBiteIdToOpen(getState()));
    navigation.navigate(
      'BitesTab',
      biteId
        ? { screen: 'BiteDetail', params: { biteId }, initial: false }
        : { screen: 'Bites', pop: true },
    );
  }, [dispatch, isLoading, navigation, tapCount]);
}
