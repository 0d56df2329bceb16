import { Children, type JSX, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '../layout/Stack';

const MIN_BUTTON_WIDTH = 120;

interface ButtonRowProps {
  children: ReactNode;
}

/** Gives its children equal widths, and stacks them when large text needs the room. */
export function ButtonRow({ children }: ButtonRowProps): JSX.Element {
  const { fontScale } = useWindowDimensions();
  return (
    <Row isWrapping gap="sm">
      {Children.toArray(children).map((child, index) => (
        <View
          key={index}
          style={[styles.cell, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}
        >
          {child}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, flexShrink: 1 } });
