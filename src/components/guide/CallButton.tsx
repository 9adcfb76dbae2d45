import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { COUNTRIES, getPhoneUrl, type CountryCode } from '../../data/regions/countries';
import { spacing } from '../../data/theme/layout';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Button, type ButtonProps } from '../Button';
import { Notice } from '../Notice';
import { Text } from '../Text';

interface CallButtonProps {
  country: CountryCode | null;
  line: 'emergency' | 'nonEmergency';
  variant?: ButtonProps['variant'];
}

/** Dials the country's number. Where there is none, it says whom to call instead. */
export function CallButton({ country, line, variant = 'danger' }: CallButtonProps): ReactElement {
  const { t } = useTranslation('guide');
  const { links } = useServices();
  const call = useAsyncAction((phoneNumber: string) => links.openUrl(getPhoneUrl(phoneNumber)));
  const facts = country && COUNTRIES[country];
  const isEmergency = line === 'emergency';
  const number = isEmergency ? facts?.emergencyNumber : facts?.nonEmergencyNumber;

  if (!number) {
    return (
      <Text variant="bodyStrong">
        {isEmergency ? t('call.localEmergency') : t('call.ownDoctor')}
      </Text>
    );
  }
  return (
    <View style={styles.container}>
      <Button
        variant={variant}
        icon="phone"
        label={t('call.number', { number })}
        onPress={() => void call.run(number)}
      />
      {!isEmergency && facts?.hasPartialCoverage && (
        <Text variant="caption" color="textSecondary">
          {t('call.partialCoverage')}
        </Text>
      )}
      {call.hasFailed && <Notice isAlert tone="warning" message={t('call.failed', { number })} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
