import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdviceRow } from '../../components/guide/AdviceRow';
import { CallButton } from '../../components/guide/CallButton';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useCurrentCountry } from '../../hooks/useCurrentCountry';
import { RashComparisonCard } from './RashComparisonCard';

export function RashGuideScreen(): ReactElement {
  const { t } = useTranslation('care');
  const country = useCurrentCountry();
  return (
    <Screen header={<ScreenHeader title={t('rashGuide.title')} />}>
      <Text role="heading" variant="title">
        {t('rashGuide.heading')}
      </Text>
      <Text color="textSecondary">{t('rashGuide.intro')}</Text>
      <RashComparisonCard kind="reaction" />
      <RashComparisonCard kind="expanding" />
      <ListGroup>
        <AdviceRow icon="eye-outline" text={t('rashGuide.darkerSkin')} />
        <AdviceRow icon="thermometer" text={t('rashGuide.noRash')} />
      </ListGroup>
      <Notice tone="danger" title={t('rashGuide.seekCareTitle')} message={t('rashGuide.seekCare')}>
        <CallButton country={country} line="nonEmergency" />
      </Notice>
      <Footnote text={t('rashGuide.pictureNote')} />
    </Screen>
  );
}
