import {createStyles} from '../../theme/theme';
import {CONTROL_HEIGHT} from '../../theme/tokens';

/** The box and text styles that all fields share. The outline thickens the border without moving the content. */
export const useFieldStyles = createStyles(({colors, radii, fonts}) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedBox: {borderColor: colors.primary, outlineColor: colors.primary, outlineStyle: 'solid', outlineWidth: 1},
  invalidBox: {borderColor: colors.error, outlineColor: colors.error, outlineStyle: 'solid', outlineWidth: 1},
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingVertical: 10,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
