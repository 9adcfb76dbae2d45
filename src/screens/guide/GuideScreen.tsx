import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../components/Card';
import { WarningSignsCard } from '../../components/guide/WarningSignsCard';
import { LightStatusBar } from '../../components/LightStatusBar';
import { ListRow } from '../../components/ListRow';
import { screenStyles } from '../../components/Screen';
import { UnreadableDataNotice } from '../../components/UnreadableDataNotice';
import { useTheme } from '../../context/ThemeContext';
import { selectToday } from '../../data/device/deviceSlice';
import { useRegion } from '../../hooks/useRegion';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../Navigation/routes';
import { ActivityCard } from './ActivityCard';
import { GuideHero } from './GuideHero';
import { HealthServiceLinks } from './HealthServiceLinks';
import { LocationNotice } from './LocationNotice';
import { Precautions } from './Precautions';
import { RegionDiseases } from './RegionDiseases';
import { RiskAreas } from './RiskAreas';
import { SpeciesCarousel } from './SpeciesCarousel';

export function GuideScreen({ navigation }: ScreenProps<'Guide'>): ReactElement {
  const { t } = useTranslation('guide');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const region = useRegion();
  const monthIndex = Number(useAppSelector(selectToday).slice(5, 7)) - 1;
  const openRegionPicker = (): void => navigation.navigate('RegionPicker');

  return (
    // The hero's colour shows behind the status bar, and above the content when it bounces.
    <View style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors.hero }]}>
      <LightStatusBar />
      <View style={[styles.lowerHalf, { backgroundColor: colors.background }]} />
      <ScrollView contentContainerStyle={{ backgroundColor: colors.background }}>
        <GuideHero
          region={region}
          monthIndex={monthIndex}
          onOpenRegionPicker={openRegionPicker}
          onOpenSettings={() => navigation.navigate('Settings')}
        />
        <View style={screenStyles.content}>
          <UnreadableDataNotice />
          <LocationNotice onOpenRegionPicker={openRegionPicker} />
          {region.activity && <ActivityCard activity={region.activity} monthIndex={monthIndex} />}
          <Card isFlush>
            <ListRow
              icon="medical-bag"
              title={t('home.foundTick')}
              subtitle={t('home.foundTickHint')}
              onPress={() => navigation.navigate('RemovalGuide')}
            />
          </Card>
          <SpeciesCarousel
            key={region.id}
            region={region}
            onOpen={(speciesId) => navigation.navigate('SpeciesDetail', { speciesId })}
          />
          <RegionDiseases
            region={region}
            onOpen={(diseaseId) => navigation.navigate('DiseaseDetail', { diseaseId })}
          />
          <WarningSignsCard onPress={() => navigation.navigate('WarningSigns')} />
          <RiskAreas region={region} />
          <Precautions region={region} />
          <HealthServiceLinks region={region} />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  lowerHalf: { position: 'absolute', top: '50%', right: 0, bottom: 0, left: 0 },
});
