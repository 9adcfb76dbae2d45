import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { MIN_TOUCH_SIZE, spacing } from '../data/theme/layout';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The pill's padding and icons, and the icon button beside it. */
const RESERVED_WIDTH = 132;

interface HeroIconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

interface HeroButtonProps extends HeroIconButtonProps {
  /** Replaces `label` for screen readers. */
  spokenLabel?: string;
  trailingIcon?: IconName;
}

/** A pill in the toolbar of a HeroScreen. */
export function HeroButton({
  icon,
  label,
  spokenLabel = label,
  trailingIcon,
  onPress,
}: HeroButtonProps): ReactElement {
  const { colors, contentWidth } = useTheme();
  const backgroundColor = colors.heroControl;
  return (
    <Touchable label={spokenLabel} onPress={onPress} style={[styles.button, { backgroundColor }]}>
      <Icon name={icon} size={19} color="onHero" />
      <Text
        variant="calloutStrong"
        color="onHero"
        maxScale={1.3}
        availableWidth={contentWidth - RESERVED_WIDTH}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={20} color="onHero" />}
    </Touchable>
  );
}

export function HeroIconButton(props: HeroIconButtonProps): ReactElement {
  return <IconButton color="onHero" background="heroControl" {...props} />;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.xs,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  label: { flexShrink: 1 },
});
