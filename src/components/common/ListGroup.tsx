import { Children, isValidElement, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';
import { SectionTitle } from './SectionTitle';

interface ListGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them, under an optional overline. */
export function ListGroup({ title, footer, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionTitle title={title} variant="overline" style={styles.note} />}
      <Card padding="none">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset={SPACING.lg} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && (
        <AppText variant="detail" color="textSecondary" style={styles.note}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  note: { paddingHorizontal: SPACING.xs },
});
