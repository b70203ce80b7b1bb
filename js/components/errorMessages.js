import {i18n} from '../locales/i18n';

/** Returns the user-facing text for error.code, or a generic sentence for an unknown code. */
export function getErrorMessage(error) {
  return i18n.t([`common:errors.${error?.code}`, 'common:errors.generic']);
}
