import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { DisclaimerNotice } from '../../components/DisclaimerNotice';
import { IconParagraph } from '../../components/IconParagraph';
import { Text } from '../../components/Text';
import { acceptDisclaimer } from '../../data/settings/acceptDisclaimer';
import { spacing } from '../../data/theme/layout';
import { useAppDispatch } from '../../hooks/useStore';
import { GateLayout } from './GateLayout';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('paywall');
  const dispatch = useAppDispatch();
  return (
    <GateLayout isHeroFlexible>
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
      <Button label={t('welcome.accept')} onPress={() => void dispatch(acceptDisclaimer())} />
    </GateLayout>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.lg, padding: spacing.xs },
});
