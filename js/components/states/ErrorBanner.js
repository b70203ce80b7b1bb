import {Banner} from '../basics/Banner';
import {getErrorMessage} from '../errorMessages';

/** Explains error by its code. Renders nothing without an error. */
export function ErrorBanner({error, ...bannerProps}) {
  return error ? <Banner tone="error" message={getErrorMessage(error)} {...bannerProps} /> : null;
}
