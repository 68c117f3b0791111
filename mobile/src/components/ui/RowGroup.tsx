import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its direct children. */
export function RowGroup({ children, style, ...viewProps }: ViewProps) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card style={[styles.card, style]} {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});
