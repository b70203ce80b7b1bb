import {useSelector} from 'react-redux';
import {useRuntime} from '../../storage/RuntimeContext';
import {selectSession} from './sessionSlice';

export function useSession() {
  return useSelector(selectSession);
}

/** Returns startSession, setAccount, refreshAccount and signOut. */
export function useSessionActions() {
  return useRuntime().session;
}
