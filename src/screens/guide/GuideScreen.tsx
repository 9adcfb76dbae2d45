import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { Deferred } from '../../components/Deferred';
import { HeroScreen } from '../../components/HeroScreen';
import { ListRow } from '../../components/ListRow';
import { screenStyles } from '../../components/Screen';
import { UnreadableDataNotice } from '../../components/UnreadableDataNotice';
import { useTheme } from '../../context/ThemeContext';
import { selectToday } from '../../data/device/deviceSlice';
import { useRegion } from '../../hooks/useRegion';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../Navigation/routes';
import { ActivityCard } from './ActivityCard';
import { ActivityHeadline } from './ActivityHeadline';
import { GuideToolbar } from './GuideToolbar';
import { LocationNotice } from './LocationNotice';
import { RegionNotes } from './RegionNotes';

const HERO_HEIGHT = 260;
/** In a shorter window, or with larger text, the year would push first aid below the fold. */
const MIN_HEIGHT_FOR_YEAR_FIRST = 700;

export function GuideScreen({ navigation }: ScreenProps<'Guide'>): ReactElement {
  const region = useRegion();
  const { t } = useTranslation('guide');
  const { fontScale } = useTheme();
  const isFirstAidOnTop = useWindowDimensions().height / fontScale < MIN_HEIGHT_FOR_YEAR_FIRST;
  const monthIndex = Number(useAppSelector(selectToday).slice(5, 7)) - 1;
  const openRegionPicker = (): void => navigation.navigate('RegionPicker');
  const removalCard = (
    <Card isFlush>
      <ListRow
        icon="medical-bag"
        title={t('home.foundTick')}
        subtitle={t('home.foundTickHint')}
        onPress={() => navigation.navigate('RemovalGuide')}
      />
    </Card>
  );

  return (
    <HeroScreen
      heroHeight={HERO_HEIGHT}
      toolbar={
        <GuideToolbar
          regionName={region.name}
          onOpenRegionPicker={openRegionPicker}
          onOpenSettings={() => navigation.navigate('Settings')}
        />
      }
      headline={<ActivityHeadline level={region.activity?.[monthIndex]} monthIndex={monthIndex} />}
    >
      <View style={screenStyles.content}>
        {isFirstAidOnTop && removalCard}
        <UnreadableDataNotice />
        <LocationNotice onOpenRegionPicker={openRegionPicker} />
        {region.activity && <ActivityCard activity={region.activity} monthIndex={monthIndex} />}
        {!isFirstAidOnTop && removalCard}
        <Deferred key={region.id}>
          <RegionNotes region={region} navigation={navigation} />
        </Deferred>
      </View>
    </HeroScreen>
  );
}
