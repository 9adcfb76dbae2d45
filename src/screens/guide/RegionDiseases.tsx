import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipGroup } from '../../components/Chip';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import type { Region } from '../../data/content/contentPack';
import type { DiseaseId } from '../../data/content/diseaseIds';

interface RegionDiseasesProps {
  region: Region;
  onOpen(diseaseId: DiseaseId): void;
}

export function RegionDiseases({ region, onOpen }: RegionDiseasesProps): ReactElement {
  const { t } = useTranslation(['guide', 'diseases']);

  function renderChips(diseaseIds: DiseaseId[]): ReactElement {
    return (
      <ChipGroup>
        {diseaseIds.map((id) => (
          <Chip key={id} label={t(`diseases:${id}.name`)} onPress={() => onOpen(id)} />
        ))}
      </ChipGroup>
    );
  }

  return (
    <>
      <SectionHeading title={t('home.diseases')} />
      <Text style={styles.text}>{region.summary}</Text>
      {region.diseaseIds.length > 0 && renderChips(region.diseaseIds)}
      {region.rareDiseaseIds.length > 0 && (
        <>
          <Text variant="calloutStrong" color="textSecondary" style={styles.text}>
            {t('home.rareDiseases')}
          </Text>
          {renderChips(region.rareDiseaseIds)}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ text: { paddingHorizontal: 2 } });
