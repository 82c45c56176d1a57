import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { useLegalLinks } from './useLegalLinks';

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.links}>
      {useLegalLinks().map(({ page, openPage }) => (
        <Touchable
          key={page}
          role="link"
          aria-label={t(`account.legal.title.${page}`)}
          onPress={openPage}
          style={styles.link}
        >
          <AppText variant="detail" color="textSecondary" style={styles.label}>
            {t(`account.legal.shortTitle.${page}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'center' },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.sm },
  label: { textDecorationLine: 'underline' },
});
