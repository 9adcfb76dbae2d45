import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { EmptyStateIllustration } from '../../components/illustrations/EmptyStateIllustration';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeading } from '../../components/SectionHeading';
import type { Bite } from '../../data/bites/bite';
import { filterPhotoEntries, listTimelineEntries } from '../../data/care/timeline';
import type { AppNavigation } from '../../Navigation/routes';
import { PhotoComparison } from './PhotoComparison';
import { TimelineRow } from './TimelineRow';

/** Two photos side by side, then every entry in order. */
export function TimelineEntries({ bite }: { bite: Bite }): ReactElement {
  const { t } = useTranslation('care');
  const navigation = useNavigation<AppNavigation>();
  const biteId = bite.id;
  const entries = listTimelineEntries(bite);
  const maxWidth = Math.max(...entries.map((entry) => entry.widthMillimetres ?? 0));
  return (
    <>
      <PhotoComparison photos={filterPhotoEntries(entries)} />
      {entries.length === 0 ? (
        <EmptyState
          illustration={<EmptyStateIllustration scene="photos" width={220} />}
          title={t('timeline.emptyTitle')}
          message={t('timeline.emptyMessage')}
        />
      ) : (
        <>
          <SectionHeading title={t('timeline.entries')} />
          <ListGroup>
            {entries.map((entry) => (
              <TimelineRow
                key={entry.id}
                entry={entry}
                maxWidthMillimetres={maxWidth}
                onPress={() =>
                  entry.isFromBite
                    ? navigation.navigate('BiteEditor', { biteId })
                    : navigation.navigate('ObservationEditor', { biteId, observationId: entry.id })
                }
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
