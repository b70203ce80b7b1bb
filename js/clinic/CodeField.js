import {FormTextField} from '../components';
import {createStyles} from '../theme/theme';
import {CODE_INPUT_MAX_LENGTH} from './clinicSchemas';

/** A large field for an invite code or a lab code. */
export function CodeField(fieldProps) {
  return (
    <FormTextField
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
      returnKeyType="go"
      maxLength={CODE_INPUT_MAX_LENGTH}
      inputStyle={useStyles().input}
      {...fieldProps}
    />
  );
}

const useStyles = createStyles(({fonts}) => ({
  input: {minHeight: 64, fontFamily: fonts.semiBold, fontSize: 24, letterSpacing: 4, textAlign: 'center'},
}));
