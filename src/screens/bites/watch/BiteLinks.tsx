import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import type { Bite } from '../../../data/bites/bite';
import type { AppNavigation } from '../../../Navigation/routes';

export function BiteLinks({ bite, isActive }: { bite: Bite; isActive: boolean }): ReactElement {
  const { t } = useTranslation(['bites', 'care']);
  const { navigate } = useNavigation<AppNavigation>();
  const biteId = bite.id;
  const isPerson = bite.subject.kind !== 'pet';
  const hasTimeline = bite.observations.length > 0 || bite.photoFileName !== null;
  return (
    <>
      <ListGroup>
        <ListRow
          icon="camera-plus-outline"
          title={t('care:timeline.add')}
          onPress={() => navigate('ObservationEditor', { biteId })}
        />
        {hasTimeline && (
          <ListRow
            icon="image-multiple-outline"
            title={t('care:timeline.title')}
            onPress={() => navigate('BiteTimeline', { biteId })}
          />
        )}
        <ListRow
          icon="file-document-outline"
          title={isPerson ? t('care:summary.personTitle') : t('care:summary.petTitle')}
          onPress={() => navigate('BiteSummary', { biteId })}
        />
        {isActive && (
          <ListRow
            icon="plus"
            title={t('care:aftercare.addAnother')}
            onPress={() => navigate('BiteEditor', { copyFromBiteId: biteId })}
          />
        )}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="medical-bag"
          title={t('care:aftercare.title')}
          onPress={() => navigate('BiteAftercare', { biteId })}
        />
        {isPerson && (
          <ListRow
            icon="bullseye"
            title={t('care:rashGuide.title')}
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
