import {Banner, getErrorMessage} from '../components';

export function SubmitErrorBanner({error}) {
  return error ? <Banner tone="error" message={getErrorMessage(error)} /> : null;
}
