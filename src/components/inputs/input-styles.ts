import { StyleSheet } from 'react-native';
import {
  FONT_FAMILIES,
  RADII,
  SIZES,
  SPACING,
  TYPE_SCALE,
} from '../../themes/tokens';

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.input,
  },
  text: {
    minWidth: 0,
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TYPE_SCALE.heading.fontSize,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  trailingButton: { marginRight: -SPACING.sm, marginLeft: -SPACING.md },
});
