import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';

/** Returns the [fieldName, messageKey] pairs of an API error that belong to fields of the form. */
function getFieldErrors(error, fieldNames, fieldErrorsByCode) {
  if (fieldErrorsByCode[error.code]) {
    return [fieldErrorsByCode[error.code]];
  }
  return Object.entries(error.fields ?? {})
    .filter(([fieldName]) => fieldNames.includes(fieldName))
    .map(([fieldName, fieldCode]) => [fieldName, `common:validation.${fieldCode}`]);
}

/**
 * A form that is validated by schema and sent by onSubmit. The server's field errors appear under their fields, as do
 * the codes in fieldErrorsByCode ({code: [fieldName, messageKey]}). Any other failure is returned as submitError.
 */
export function useApiForm({schema, defaultValues, fieldErrorsByCode = {}, onSubmit}) {
  const form = useForm({resolver: zodResolver(schema), defaultValues});
  const [submitError, setSubmitError] = useState(null);
  const {isSubmitting, isDirty} = form.formState;

  async function sendValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldErrors = getFieldErrors(error, Object.keys(defaultValues), fieldErrorsByCode);
      fieldErrors.forEach(([fieldName, message], index) =>
        form.setError(fieldName, {message}, {shouldFocus: index === 0}),
      );
      setSubmitError(fieldErrors.length > 0 ? null : error);
    }
  }

  async function submit() {
    if (!isSubmitting) {
      setSubmitError(null);
      await form.handleSubmit(sendValues)();
    }
  }

  return {form, control: form.control, submit, submitError, isSubmitting, isDirty};
}
