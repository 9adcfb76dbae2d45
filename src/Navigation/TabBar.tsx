import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useTheme } from '../context/ThemeContext';
import { MAX_CONTENT_WIDTH, radius, spacing } from '../data/theme/layout';
import { useHasAcceptedDisclaimer } from '../hooks/useHasAcceptedDisclaimer';
import { tabs } from './tabs';

/** iOS has no trait for the role `tab`, so VoiceOver would not announce a control. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

type TabButtonProps = (typeof tabs)[number] & {
  index: number;
  isSelected: boolean;
  onSelect(index: number): void;
};

const TabButton = memo(function TabButton({
  rootName,
  icon,
  index,
  isSelected,
  onSelect,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = isSelected ? 'primary' : 'textSecondary';
  const label = t(`tabs.${rootName}`);
  return (
    <Touchable
      role={TAB_ROLE}
      label={label}
      aria-selected={isSelected}
      onPress={() => onSelect(index)}
      style={styles.tab}
    >
      <View style={[styles.pill, isSelected && { backgroundColor: colors.primaryContainer }]}>
        <Icon name={icon} size={23} color={color} />
      </View>
      {/* The size is fixed, as in the system's tab bars. So is the weight, or the tabs would move. */}
      <Text variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
});

/** Also keeps every screen clear of the home indicator. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const hasAcceptedDisclaimer = useHasAcceptedDisclaimer();

  function selectTab(index: number): void {
    const route = navigation.getState().routes[index];
    if (!route) return;
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== navigation.getState().index) navigation.navigate(route.name);
  }

  if (!hasAcceptedDisclaimer) return <View style={{ height: insets.bottom }} />;

  const barStyle = {
    paddingBottom: Math.max(insets.bottom, 6),
    backgroundColor: colors.surface,
    borderColor: colors.border,
  };
  return (
    <View style={[styles.bar, barStyle]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab, index) => (
          <TabButton
            key={tab.rootName}
            {...tab}
            isSelected={index === state.index}
            index={index}
            onSelect={selectTab}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', paddingTop: 6, paddingHorizontal: spacing.xs, borderTopWidth: 1 },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2 },
  pill: {
    width: 52,
    height: 30,
    // A tab with a short label gives room to one with a long label.
    marginHorizontal: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  label: { fontSize: 11, lineHeight: 16 },
});
