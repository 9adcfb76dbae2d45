import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';

interface LinkRowProps {
  title: string;
  url: string;
  icon?: IconName;
}

function getHostName(url: string): string {
  return url.replace(/^https:\/\/(www\d?\.)?([^/]+).*$/, '$2');
}

/** A list row that opens `url` in the browser, and shows which site that is. */
export function LinkRow({ title, url, icon }: LinkRowProps): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const openLink = useAsyncAction(() => links.openUrl(url));
  return (
    <>
      <ListRow
        role="link"
        icon={icon}
        title={title}
        subtitle={getHostName(url)}
        onPress={() => void openLink.run()}
      />
      {openLink.hasFailed && (
        <Notice isAlert tone="warning" message={t('linkFailed', { address: url })} />
      )}
    </>
  );
}
