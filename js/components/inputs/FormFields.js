import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {createNextKeyProps, TextField} from './TextField';

/** The mounted text inputs of each form, by field name, keyed by the form's control. */
const inputsByControl = new WeakMap();

function getFormInputs(control) {
  if (!inputsByControl.has(control)) {
    inputsByControl.set(control, new Map());
  }
  return inputsByControl.get(control);
}

/** Returns the field of a react-hook-form form, with its error message translated. */
function useFormField(control, name) {
  const {t} = useTranslation('common');
  const {field, fieldState} = useController({control, name});
  return {field, error: fieldState.error?.message ? t(fieldState.error.message) : undefined};
}

export function FormField({control, name, render}) {
  const {field, error} = useFormField(control, name);
  return render({value: field.value, onChange: field.onChange, error});
}

/** A TextField bound to a form field. next is the name of the field that the keyboard's Next key focuses. */
export function FormTextField({control, name, next, ...textFieldProps}) {
  const {field, error} = useFormField(control, name);
  const inputs = getFormInputs(control);

  function registerInput(input) {
    inputs.set(name, input);
    field.ref(input);
  }

  return (
    <TextField
      ref={registerInput}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={error}
      {...(next && createNextKeyProps(() => inputs.get(next)?.focus()))}
      {...textFieldProps}
    />
  );
}
