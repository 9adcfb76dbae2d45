import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TOUCH_SIZE, spacing } from '../../data/theme/layout';
import type { AppNavigation } from '../../Navigation/routes';

/** Keeps first aid above the fold on every screen size. A pushed paywall has a back button. */
export function PaywallToolbar(): ReactElement {
  const { t } = useTranslation(['paywall', 'settings', 'common']);
  const { colors } = useTheme();
  const navigation = useNavigation<AppNavigation>();
  const route = useRoute();
  const isPushed = useNavigationState((state) => state.routes[0]?.key !== route.key);
  return (
    <>
      {isPushed ? (
        <IconButton
          icon="chevron-left"
          iconSize={32}
          color="onHero"
          background="heroControl"
          label={t('common:actions.back')}
          onPress={navigation.goBack}
        />
      ) : (
        <Touchable
          label={t('firstAid.shortcut')}
          onPress={() => navigation.navigate('RemovalGuide')}
          style={[styles.shortcut, { backgroundColor: colors.heroControl }]}
        >
          <Icon name="medical-bag" size={20} color="onHero" />
          <Text variant="calloutStrong" color="onHero" maxScale={1.4} style={styles.label}>
            {t('firstAid.shortcut')}
          </Text>
        </Touchable>
      )}
      <IconButton
        icon="cog-outline"
        color="onHero"
        background="heroControl"
        label={t('settings:title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  label: { flexShrink: 1 },
});
