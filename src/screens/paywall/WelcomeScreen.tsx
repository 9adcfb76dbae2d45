import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { acceptDisclaimer } from '../../data/settings/acceptDisclaimer';
import { spacing } from '../../data/theme/layout';
import { useAppDispatch } from '../../hooks/useStore';
import { DisclaimerNotice } from '../../components/premium/DisclaimerNotice';
import { IconParagraph } from '../../components/premium/IconParagraph';
import { HeroLayout } from './HeroLayout';

const HERO_HEIGHT_RATIO = 0.33;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('paywall');
  const dispatch = useAppDispatch();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return (
    <HeroLayout heroHeight={height * HERO_HEIGHT_RATIO}>
      <StatusBar barStyle="light-content" />
      <View style={styles.introduction}>
        <Text role="heading" variant="heading">
          {t('welcome.title')}
        </Text>
        <IconParagraph
          icon="signal-off"
          title={t('welcome.offlineTitle')}
          message={t('welcome.offlineMessage')}
        />
        <IconParagraph
          icon="lock-outline"
          title={t('welcome.privateTitle')}
          message={t('welcome.privateMessage')}
        />
      </View>
      <DisclaimerNotice />
      <Button
        label={t('welcome.accept')}
        onPress={() => void dispatch(acceptDisclaimer())}
        style={{ marginBottom: insets.bottom }}
      />
    </HeroLayout>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, gap: spacing.lg, padding: spacing.xs },
});
