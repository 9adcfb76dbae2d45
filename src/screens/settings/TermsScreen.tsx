import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DisclaimerNotice } from '../../components/DisclaimerNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';

const sectionIds = ['premium', 'subscription', 'lifetime', 'family', 'refunds', 'reports'] as const;

export function TermsScreen(): ReactElement {
  const { t } = useTranslation('legal');
  return (
    <Screen header={<ScreenHeader title={t('terms.title')} />}>
      <DisclaimerNotice />
      {sectionIds.map((id) => (
        <Fragment key={id}>
          <SectionHeading title={t(`terms.${id}.title`)} />
          <Text>{t(`terms.${id}.message`)}</Text>
        </Fragment>
      ))}
    </Screen>
  );
}
