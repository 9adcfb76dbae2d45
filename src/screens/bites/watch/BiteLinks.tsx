import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PermethrinWarning } from '../../../components/bites/PermethrinWarning';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import type { Bite } from '../../../data/bites/bite';
import type { AppNavigation } from '../../../Navigation/routes';

export function ObservationLinks({ bite }: { bite: Bite }): ReactElement {
  const { t } = useTranslation('care');
  const { navigate } = useNavigation<AppNavigation>();
  const biteId = bite.id;
  const hasTimeline = bite.observations.length > 0 || bite.photoFileName !== null;
  return (
    <ListGroup>
      <ListRow
        icon="camera-plus-outline"
        title={t('timeline.add')}
        onPress={() => navigate('ObservationEditor', { biteId })}
      />
      {hasTimeline && (
        <ListRow
          icon="image-multiple-outline"
          title={t('timeline.title')}
          onPress={() => navigate('BiteTimeline', { biteId })}
        />
      )}
    </ListGroup>
  );
}

export function AdviceLinks({ bite }: { bite: Bite }): ReactElement {
  const { t } = useTranslation(['bites', 'care', 'guide']);
  const { navigate } = useNavigation<AppNavigation>();
  const isPerson = bite.subject.kind !== 'pet';
  return (
    <>
      <SectionHeading title={t('watch.advice')} />
      <ListGroup>
        <ListRow
          icon="medical-bag"
          title={t('care:aftercare.title')}
          onPress={() => navigate('BiteAftercare', { biteId: bite.id })}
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
            title={t('guide:warningSigns.title')}
            onPress={() => navigate('WarningSigns')}
          />
        )}
      </ListGroup>
      {!isPerson && <PermethrinWarning />}
    </>
  );
}

export function RecordLinks({ bite, isActive }: { bite: Bite; isActive: boolean }): ReactElement {
  const { t } = useTranslation('care');
  const { navigate } = useNavigation<AppNavigation>();
  const biteId = bite.id;
  return (
    <ListGroup>
      <ListRow
        icon="file-document-outline"
        title={bite.subject.kind === 'pet' ? t('summary.petTitle') : t('summary.personTitle')}
        onPress={() => navigate('BiteSummary', { biteId })}
      />
      {isActive && (
        <ListRow
          icon="plus"
          title={t('aftercare.addAnother')}
          onPress={() => navigate('BiteEditor', { copyFromBiteId: biteId })}
        />
      )}
    </ListGroup>
  );
}
