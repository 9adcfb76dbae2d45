import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { AdviceRow } from '../../components/guide/AdviceRow';
import { CallButton } from '../../components/guide/CallButton';
import { Footnote } from '../../components/Footnote';
import { LinkRow } from '../../components/guide/LinkRow';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { spacing } from '../../data/theme/layout';
import { useContentPack } from '../../hooks/useContentPack';
import { useCurrentCountry } from '../../hooks/useCurrentCountry';
import { useRegion } from '../../hooks/useRegion';
import type { ScreenProps } from '../../Navigation/routes';
import { EarlySigns } from './EarlySigns';
import { IncubationCard } from './IncubationCard';
import { Occurrence } from './Occurrence';

export function DiseaseDetailScreen({ route }: ScreenProps<'DiseaseDetail'>): ReactElement {
  const { t } = useTranslation('guide');
  const region = useRegion();
  const country = useCurrentCountry();
  const disease = useContentPack().getDisease(route.params.diseaseId);
  const isEmergency = disease.urgency === 'emergency';
  const emergencyNotice = (
    <Notice
      tone="danger"
      icon="ambulance"
      title={t('diseases.emergencyWhen')}
      message={disease.emergencyWhen}
    >
      <CallButton country={country} line="emergency" />
    </Notice>
  );

  return (
    <Screen header={<ScreenHeader />}>
      <View style={styles.introduction}>
        <Text role="heading" variant="largeTitle">
          {disease.name}
        </Text>
        <View style={styles.badges}>
          {region.diseaseIds.includes(disease.id) && (
            <Badge icon="map-marker-outline" label={t('diseases.occursInRegion')} />
          )}
          {region.rareDiseaseIds.includes(disease.id) && (
            <Badge icon="map-marker-outline" label={t('diseases.rareInRegion')} />
          )}
          <Badge
            tone="danger"
            icon="clock-alert-outline"
            label={t(`diseases.urgency.${disease.urgency}`)}
          />
        </View>
        <Occurrence text={disease.occurrence} />
      </View>
      {isEmergency && emergencyNotice}
      <IncubationCard disease={disease} />
      <Notice
        tone="danger"
        icon="stethoscope"
        title={t('diseases.seekCareWhen')}
        message={disease.seekCareWhen}
      />

      <SectionHeading title={t('diseases.earlySigns')} />
      <EarlySigns disease={disease} />
      {!isEmergency && emergencyNotice}

      <SectionHeading title={t('diseases.untreated')} />
      <Card>
        <Text>{disease.untreated}</Text>
      </Card>

      <SectionHeading title={t('diseases.vaccine')} />
      <Card isFlush>
        <AdviceRow
          icon={disease.vaccineId === 'none' ? 'needle-off' : 'needle'}
          text={disease.vaccine}
        />
      </Card>

      <SectionHeading title={t('diseases.sources')} />
      <ListGroup>
        {disease.sources.map(({ publisher, url }) => (
          <LinkRow key={url} title={publisher} url={url} />
        ))}
      </ListGroup>
      <Footnote text={t('diseases.note')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.md, paddingHorizontal: 2, paddingBottom: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
