import {
  Children,
  Fragment,
  isValidElement,
  type JSX,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../cards/Card';
import { Divider } from './Divider';

interface ListGroupProps {
  /** Leaves out the card, for rows inside a sheet. */
  isPlain?: boolean;
  children: ReactNode;
}

/** A few rows with dividers between them. */
export function ListGroup({
  isPlain = false,
  children,
}: ListGroupProps): JSX.Element {
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ));
  return isPlain ? (
    <View>{rows}</View>
  ) : (
    <Card style={styles.card}>{rows}</Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 0 } });
