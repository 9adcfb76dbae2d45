import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { spacing } from '../data/theme/layout';
import { tones, type Tone } from '../data/theme/tones';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const defaultIcons: Record<Tone, IconName> = {
  neutral: 'information-outline',
  primary: 'information-outline',
  warning: 'alert-outline',
  danger: 'alert-circle',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Has the screen reader speak the notice when it appears. */
  isAlert?: boolean;
  /** Actions, below the message. */
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'primary',
  icon = defaultIcons[tone],
  isAlert = false,
  children,
}: NoticeProps): ReactElement {
  const { isLargeText } = useTheme();
  const { foreground } = tones[tone];
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <Card tone={tone} role={isAlert ? 'alert' : undefined}>
      <View style={styles.texts}>
        <View style={styles.firstLine}>
          {!isLargeText && <Icon name={icon} color={foreground} />}
          <Text
            variant={title ? 'bodyStrong' : 'callout'}
            color={title ? foreground : 'text'}
            style={styles.firstText}
          >
            {title ?? message}
          </Text>
        </View>
        {title ? <Text variant={tone === 'danger' ? 'body' : 'callout'}>{message}</Text> : null}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 6 },
  firstLine: { flexDirection: 'row', gap: spacing.sm + 2 },
  firstText: { flex: 1 },
});
