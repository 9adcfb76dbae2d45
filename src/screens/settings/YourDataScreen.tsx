import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { EmptyStateIllustration } from '../../components/illustrations/EmptyStateIllustration';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { Notice } from '../../components/Notice';
import { Screen, screenStyles } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { UnreadableDataNotice } from '../../components/UnreadableDataNotice';
import { BITE_KEY_PREFIX } from '../../data/bites/biteRecords';
import { selectAllBites, selectAreBitesLoading } from '../../data/bites/biteSelectors';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../Navigation/routes';
import { DeletionSheet, type Deletion } from './DeletionSheet';
import { StoredBiteRow } from './StoredBiteRow';

function NoStoredBites(): ReactElement {
  const { t } = useTranslation('settings');
  const isLoading = useAppSelector(selectAreBitesLoading);
  if (isLoading) return <LoadingIndicator />;
  return (
    <EmptyState
      illustration={<EmptyStateIllustration scene="privacy" width={220} />}
      title={t('data.emptyTitle')}
      message={t('data.emptyMessage')}
    />
  );
}

export function YourDataScreen({ navigation }: ScreenProps<'YourData'>): ReactElement {
  const { t } = useTranslation('settings');
  const bites = useAppSelector(selectAllBites);
  const [deletion, setDeletion] = useState<Deletion | null>(null);
  const hasBites = bites.length > 0;

  function renderDeleteButton(scope: 'allBites' | 'everything'): ReactElement {
    return (
      <Button
        isCompact
        variant="dangerPlain"
        label={t(`data.deletions.${scope}.action`)}
        onPress={() => setDeletion({ scope })}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('data.title')} />}
      footer={
        <ButtonRow>
          {hasBites && renderDeleteButton('allBites')}
          {renderDeleteButton('everything')}
        </ButtonRow>
      }
    >
      <FlatList
        data={bites}
        initialNumToRender={8}
        keyExtractor={({ id }) => id}
        contentContainerStyle={screenStyles.content}
        ListHeaderComponentStyle={{ gap: screenStyles.content.gap }}
        ListHeaderComponent={
          <>
            <UnreadableDataNotice keyPrefix={BITE_KEY_PREFIX} />
            {hasBites && <Notice icon="lock-outline" message={t('data.message')} />}
          </>
        }
        ListEmptyComponent={NoStoredBites}
        renderItem={({ item: bite }) => (
          <StoredBiteRow
            bite={bite}
            onOpen={() => navigation.navigate('BiteSummary', { biteId: bite.id })}
            onDelete={(description) => setDeletion({ scope: 'bite', biteId: bite.id, description })}
          />
        )}
      />
      {deletion && <DeletionSheet deletion={deletion} onHidden={() => setDeletion(null)} />}
    </Screen>
  );
}
