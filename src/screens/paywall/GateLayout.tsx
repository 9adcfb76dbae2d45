import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { displayName } from '../../../app.json';
import { HeroButton, HeroIconButton } from '../../components/HeroButton';
import { HeroScreen, useHeadlineWidth } from '../../components/HeroScreen';
import { screenStyles } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { radius, spacing } from '../../data/theme/layout';
import type { AppNavigation } from '../../Navigation/routes';

const HERO_HEIGHT = 208;

/** Keeps first aid above the fold on every screen size. A pushed screen has a back button. */
function ExitButton(): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);
  const navigation = useNavigation<AppNavigation>();
  const route = useRoute();
  const isPushed = useNavigationState((state) => state.routes[0]?.key !== route.key);
  return isPushed ? (
    <HeroIconButton
      icon="chevron-left"
      label={t('common:actions.back')}
      onPress={navigation.goBack}
    />
  ) : (
    <HeroButton
      icon="medical-bag"
      label={t('firstAid.shortcut')}
      onPress={() => navigation.navigate('RemovalGuide')}
    />
  );
}

interface GateLayoutProps {
  /** A HeroIconButton, at the trailing edge of the toolbar. */
  action?: ReactNode;
  isHeroFlexible?: boolean;
  children: ReactNode;
}

/** The frame of the welcome screen and the paywall: the app's name, and a sheet of content. */
export function GateLayout({ action, isHeroFlexible, children }: GateLayoutProps): ReactElement {
  const { t } = useTranslation('paywall');
  const { colors } = useTheme();
  const headlineWidth = useHeadlineWidth();
  return (
    <HeroScreen
      isHeroFlexible={isHeroFlexible}
      heroHeight={HERO_HEIGHT}
      toolbar={
        <>
          <ExitButton />
          {action}
        </>
      }
      headline={
        <>
          <Text role="heading" variant="display" availableWidth={headlineWidth} color="onHero">
            {displayName}
          </Text>
          <Text variant="callout" color="onHero" maxScale={1.5}>
            {t('tagline')}
          </Text>
        </>
      }
    >
      <View style={[styles.sheet, { backgroundColor: colors.background }]}>
        <View style={[screenStyles.content, styles.content]}>{children}</View>
      </View>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  content: { paddingTop: spacing.lg + spacing.xs, paddingBottom: spacing.lg },
});
