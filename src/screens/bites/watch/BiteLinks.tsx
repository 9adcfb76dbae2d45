import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import type { Bite } from '../../../data/bites/bite';
import type { AppNavigation } from '../../../Navigation/routes';

export function BiteLinks({ bite }: { bite: Bite }): ReactElement {
  const { t } = useTranslation('bites');
  const { navigate } = useNavigation<AppNavigation>();
  const biteId = bite.id;
  const isPerson = bite.subject.kind !== 'pet';
  const hasTimeline = bite.observations.length > 0 || bite.photoFileName !== null;
  return (
    <>
      <ListGroup>
        <ListRow
          icon="camera-plus-outline"
          title={t('links.addObservation')}
          onPress={() => navigate('ObservationEditor', { biteId })}
        />
        {hasTimeline && (
          <ListRow
            icon="image-multiple-outline"
            title={t('links.timeline')}
            onPress={() => navigate('BiteTimeline', { biteId })}
          />
        )}
        <ListRow
          icon="file-document-outline"
          title={isPerson ? t('links.doctorSummary') : t('links.vetSummary')}
          onPress={() => navigate('BiteSummary', { biteId })}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="medical-bag"
          title={t('links.aftercare')}
          onPress={() => navigate('BiteAftercare', { biteId })}
        />
        {isPerson && (
          <ListRow
            icon="bullseye"
            title={t('links.rashGuide')}
            onPress={() => navigate('RashGuide')}
          />
        )}
        {isPerson && (
          <ListRow
            icon="alert-circle-outline"
            tone="danger"
            title={t('seekCare.warningSigns')}
            onPress={() => navigate('WarningSigns')}
          />
        )}
      </ListGroup>
    </>
  );
}
