import {useMutation} from '@tanstack/react-query';
import {useSessionActions} from '../account/session/sessionHooks';
import {useApiRequest} from '../account/useApiRequest';
import {useSnackbar} from '../components';

/** A mutation that withdraws a request, leaves the clinic, or acknowledges a removal. */
export function useEndMembership() {
  const request = useApiRequest();
  const {setAccount} = useSessionActions();
  const {showError} = useSnackbar();
  return useMutation({mutationFn: async () => setAccount(await request('delete', '/membership')), onError: showError});
}
