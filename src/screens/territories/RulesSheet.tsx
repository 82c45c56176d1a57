import { PASS_LIFETIME_DAYS } from '@tornante/core/territories/territory';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/common/BottomSheet';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import type { WordingContext } from '../../i18n/sportWording';

const RULES = [
  { name: 'pass', icon: 'navigate' },
  { name: 'hold', icon: 'flag' },
  { name: 'expiry', icon: 'time' },
  { name: 'privacy', icon: 'lock-closed' },
] as const;

interface RulesSheetProps {
  isVisible: boolean;
  context: WordingContext;
  onClose: () => void;
}

export function RulesSheet({ context, ...sheetProps }: RulesSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('territories.rules.title')} {...sheetProps}>
      <ListGroup>
        {RULES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`territories.rules.${name}Title`, { days: PASS_LIFETIME_DAYS })}
            description={
              name === 'pass'
                ? t('territories.rules.pass', { context })
                : t(`territories.rules.${name}`)
            }
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
