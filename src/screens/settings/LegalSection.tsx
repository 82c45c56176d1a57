import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LegalPage } from '../../adapters/legalPages';
import type { IconName } from '../../components/common/Icon';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { useLegalLinks } from '../../components/legal/useLegalLinks';

const PAGE_ICONS: Record<LegalPage, IconName> = {
  terms: 'document-text',
  privacyPolicy: 'shield-checkmark',
};

export function LegalSection(): ReactElement | null {
  const { t } = useTranslation();
  const links = useLegalLinks();
  if (links.length === 0) return null;
  return (
    <ListGroup title={t('settings.legal')}>
      {links.map(({ page, openPage }) => (
        <ListRow
          key={page}
          icon={PAGE_ICONS[page]}
          title={t(`account.legal.title.${page}`)}
          onPress={openPage}
        />
      ))}
    </ListGroup>
  );
}
