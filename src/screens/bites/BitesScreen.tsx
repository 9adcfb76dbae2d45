import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { ReminderNotice } from '../../components/bites/ReminderNotice';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { EmptyStateIllustration } from '../../components/illustrations/EmptyStateIllustration';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { Screen, screenStyles } from '../../components/Screen';
import { LargeTitle } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { UnreadableDataNotice } from '../../components/UnreadableDataNotice';
import type { Bite } from '../../data/bites/bite';
import { BITE_KEY_PREFIX } from '../../data/bites/biteRecords';
import { selectAllBites, selectAreBitesLoading } from '../../data/bites/biteSelectors';
import { WATCH_DAY_COUNT } from '../../data/bites/watch';
import { selectToday } from '../../data/device/deviceSlice';
import { spacing } from '../../data/theme/layout';
import { useDeferredWhileCovered } from '../../hooks/useDeferredWhileCovered';
import { useAppSelector } from '../../hooks/useStore';
import type { AppNavigation, ScreenProps } from '../../Navigation/routes';
import { BiteListFooter } from './list/BiteListFooter';
import { createListItems, type BiteListItem } from './list/createListItems';
import { EndedBiteRow } from './list/EndedBiteRow';
import { SubjectCard } from './list/SubjectCard';

interface BiteListProps {
  bites: Bite[];
  isLoading: boolean;
  navigation: AppNavigation;
}

function BiteList({ bites, isLoading, navigation }: BiteListProps): ReactElement {
  const { t } = useTranslation('bites');
  const today = useAppSelector(selectToday);
  const items = createListItems(bites, today);

  const openEditor = (): void => navigation.navigate('BiteEditor');
  const openRemovalGuide = (): void => navigation.navigate('RemovalGuide');
  const openBite = (biteId: string): void => navigation.navigate('BiteDetail', { biteId });

  function renderItem({ item }: { item: BiteListItem }): ReactElement {
    switch (item.type) {
      case 'heading':
        return (
          <View style={styles.heading}>
            <SectionHeading title={t(`list.${item.key}`)} />
          </View>
        );
      case 'subject':
        return <SubjectCard bites={item.bites} onOpen={openBite} />;
      case 'ended':
        return (
          <EndedBiteRow
            bite={item.bite}
            isFirst={item.isFirst}
            isLast={item.isLast}
            onOpen={openBite}
          />
        );
    }
  }

  if (bites.length === 0) {
    return (
      <Screen>
        <LargeTitle title={t('list.title')} />
        <UnreadableDataNotice keyPrefix={BITE_KEY_PREFIX} />
        {isLoading ? (
          <LoadingIndicator />
        ) : (
          <EmptyState
            illustration={<EmptyStateIllustration scene="noBites" width={260} />}
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage', { dayCount: WATCH_DAY_COUNT })}
          >
            <Button icon="plus" label={t('list.add')} onPress={openEditor} />
            <Button variant="plain" label={t('list.removalGuide')} onPress={openRemovalGuide} />
          </EmptyState>
        )}
      </Screen>
    );
  }

  return (
    <Screen isScrollable={false}>
      <FlatList
        data={items}
        renderItem={renderItem}
        initialNumToRender={8}
        windowSize={5}
        contentContainerStyle={[screenStyles.content, styles.list]}
        ListHeaderComponent={
          <View style={styles.header}>
            <LargeTitle
              title={t('list.title')}
              action={
                <Button
                  isCompact
                  icon="plus"
                  label={t('list.add')}
                  onPress={openEditor}
                  style={styles.addButton}
                />
              }
            />
            <UnreadableDataNotice keyPrefix={BITE_KEY_PREFIX} />
            {items[0]?.key === 'watching' && <ReminderNotice />}
          </View>
        }
        ListFooterComponent={<BiteListFooter onOpenRemovalGuide={openRemovalGuide} />}
      />
    </Screen>
  );
}

export function BitesScreen({ navigation }: ScreenProps<'Bites'>): ReactElement {
  const bites = useDeferredWhileCovered(useAppSelector(selectAllBites));
  const isLoading = useDeferredWhileCovered(useAppSelector(selectAreBitesLoading));
  return <BiteList bites={bites} isLoading={isLoading} navigation={navigation} />;
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  header: { gap: spacing.md, marginBottom: spacing.sm },
  heading: { marginBottom: spacing.md },
  addButton: { borderRadius: spacing.xl, paddingRight: spacing.lg + 2 },
});
