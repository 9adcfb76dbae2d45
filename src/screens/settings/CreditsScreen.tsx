import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import type { Credit } from '../../data/settings/credits';
import { useCredits } from '../../hooks/premium/useCredits';
import type { ScreenProps } from '../../Navigation/routes';

export function CreditsScreen({ navigation }: ScreenProps<'Credits'>): ReactElement {
  const { t } = useTranslation('settings');
  const credits = useCredits();

  function renderGroup(group: Credit[], licenseTexts: string[]): ReactElement {
    return (
      <ListGroup>
        {group.map(({ name, license, textIndex }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={license}
            onPress={() =>
              navigation.navigate('License', { name, text: licenseTexts[textIndex] ?? license })
            }
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('credits.title')} />}>
      <Notice
        icon="book-open-variant-outline"
        title={t('credits.healthTitle')}
        message={t('credits.healthMessage')}
      />
      {credits === 'loading' && <LoadingIndicator />}
      {credits === 'failed' && <Notice isAlert tone="warning" message={t('credits.loadFailed')} />}
      {typeof credits === 'object' && (
        <>
          <SectionHeading title={t('credits.dataTitle')} />
          {renderGroup(credits.data, credits.licenseTexts)}
          <SectionHeading title={t('credits.softwareTitle')} />
          {renderGroup(credits.software, credits.licenseTexts)}
        </>
      )}
    </Screen>
  );
}
