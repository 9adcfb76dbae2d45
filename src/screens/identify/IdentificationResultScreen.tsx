import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { AttachButton } from '../../components/identify/AttachButton';
import { ResultHeadline } from '../../components/identify/ResultHeadline';
import { ResultNote } from '../../components/identify/ResultNote';
import { ResultPhoto } from '../../components/identify/ResultPhoto';
import { ScoreBars } from '../../components/identify/ScoreBars';
import { LightStatusBar } from '../../components/LightStatusBar';
import { ListRow } from '../../components/ListRow';
import { screenStyles } from '../../components/Screen';
import { useTheme } from '../../context/ThemeContext';
import { toIdentifiedTick } from '../../data/identification/resultSummary';
import { radius, spacing } from '../../data/theme/layout';
import { useRegion } from '../../hooks/useRegion';
import type { ScreenProps } from '../../Navigation/routes';
import { createAttachHandlers } from './createAttachHandlers';

export function IdentificationResultScreen({
  navigation,
  route,
}: ScreenProps<'IdentificationResult'>): ReactElement {
  const { t } = useTranslation(['identify', 'guide']);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const region = useRegion();
  const { identification, photo } = route.params;
  const { outcome, isLowConfidence, downweightedGenera } = identification;
  const hasGenus = outcome === 'genus';
  const attachHandlers = createAttachHandlers(navigation);

  const attachButton = (
    <AttachButton
      tick={toIdentifiedTick(route.params)}
      variant={hasGenus ? 'filled' : 'plain'}
      {...attachHandlers}
    />
  );
  const compareButton = (
    <Button
      variant={hasGenus ? 'plain' : 'filled'}
      label={t('actions.compare')}
      onPress={() => navigation.navigate('TickKey', { photo })}
    />
  );

  return (
    <View style={[styles.screen, { backgroundColor: colors.surface }]}>
      <LightStatusBar />
      <ScrollView bounces={false}>
        <ResultPhoto photo={photo} onBack={navigation.goBack} />
        <View style={[styles.panel, { backgroundColor: colors.surface }]}>
          <View style={screenStyles.content}>
            <ResultHeadline identification={identification} />
            <ScoreBars identification={identification} />
            {hasGenus && isLowConfidence && (
              <ResultNote isWarning icon="alert-outline" message={t('result.lowConfidence')} />
            )}
            <ResultNote icon="information-outline" message={t('result.mayBeWrong')} />
            <View>
              {hasGenus ? attachButton : compareButton}
              {hasGenus ? compareButton : attachButton}
            </View>
            <View style={[styles.removal, { borderColor: colors.border }]}>
              <ListRow
                icon="medical-bag"
                title={t('result.removalTitle')}
                subtitle={t('guide:home.foundTickHint')}
                onPress={() => navigation.navigate('RemovalGuide')}
              />
            </View>
            {downweightedGenera.length > 0 && (
              <Footnote
                icon="map-marker-outline"
                text={t('result.regionalWeighting', {
                  region: region.name,
                  genera: downweightedGenera.join(', '),
                })}
              />
            )}
          </View>
        </View>
      </ScrollView>
      <View style={[styles.statusBarScrim, { height: insets.top }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  panel: {
    marginTop: -radius.sheet,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },

  removal: { borderWidth: 1, borderRadius: radius.card },
  // Keeps the white status bar readable while the panel scrolls under it.
  statusBarScrim: { position: 'absolute', width: '100%', backgroundColor: '#0000008C' },
});
