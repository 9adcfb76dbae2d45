import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { AppNavigation } from '../../Navigation/routes';

export function FirstAidLinks(): ReactElement {
  const { t } = useTranslation('paywall');
  const navigation = useNavigation<AppNavigation>();
  return (
    <ListGroup>
      <ListRow
        icon="medical-bag"
        title={t('firstAid.removalTitle')}
        subtitle={t('firstAid.removalSubtitle')}
        onPress={() => navigation.navigate('RemovalGuide')}
      />
      <ListRow
        icon="alert-circle-outline"
        tone="danger"
        title={t('firstAid.warningTitle')}
        subtitle={t('firstAid.warningSubtitle')}
        onPress={() => navigation.navigate('WarningSigns')}
      />
    </ListGroup>
  );
}
