import { useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { BiteLoader } from '../../components/bites/BiteLoader';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SpreadingPrompt } from '../../components/care/SpreadingPrompt';
import { RashIllustration } from '../../components/illustrations/RashIllustration';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import type { Bite } from '../../data/bites/bite';
import { findGrowth } from '../../data/care/growth';
import { useBiteTitle } from '../../hooks/bites/useBiteTitle';
import type { AppNavigation, ScreenProps } from '../../Navigation/routes';
import { TimelineEntries } from './TimelineEntries';

function Timeline({ bite, navigation }: { bite: Bite; navigation: AppNavigation }): ReactElement {
  const { t } = useTranslation('care');
  const biteId = bite.id;
  const biteTitle = useBiteTitle(bite);
  const deferredBite = useDeferredValue(bite);

  // A new growth brings its prompt into view.
  const scrollRef = useRef<ScrollView>(null);
  const grownId = findGrowth(bite.observations)?.later.id;
  useEffect(() => {
    if (grownId) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [grownId]);

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={t('timeline.title')} />}
      footer={
        <Button
          icon="camera-plus-outline"
          label={t('timeline.add')}
          onPress={() => navigation.navigate('ObservationEditor', { biteId })}
        />
      }
    >
      <Text variant="calloutStrong" color="textSecondary" align="center">
        {biteTitle}
      </Text>
      <SpreadingPrompt bite={bite} showsConfirmation />
      <TimelineEntries bite={deferredBite} />
      {bite.subject.kind !== 'pet' && (
        <Card isFlush>
          <ListRow
            leading={<RashIllustration pattern="ring" skinTone="medium" width={56} />}
            title={t('rashGuide.title')}
            subtitle={t('rashGuide.hint')}
            onPress={() => navigation.navigate('RashGuide')}
          />
        </Card>
      )}
    </Screen>
  );
}

export function BiteTimelineScreen({
  navigation,
  route,
}: ScreenProps<'BiteTimeline'>): ReactElement {
  return (
    <BiteLoader biteId={route.params.biteId}>
      {(bite) => <Timeline bite={bite} navigation={navigation} />}
    </BiteLoader>
  );
}
