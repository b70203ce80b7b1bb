import {useSession} from '../account/session/sessionHooks';
import {useWrite} from '../sync/useWrite';
import {toCalendarDate} from '../utilities/dates';
import {useServices} from '../utilities/ServicesContext';
import {CSV_MIME_TYPE} from './csvText';

/** Returns shareCsv(baseName, csvText), which records an export in the audit log and opens the share sheet. */
export function useShareCsv() {
  const {files, sharer, clock} = useServices();
  const {clinic} = useSession();
  const write = useWrite();

  return async function shareCsv(baseName, csvText) {
    const name = `${baseName}-${toCalendarDate(clock.now())}.csv`;
    await write((batch) => batch.recordAccess('export', 'clinic', clinic.id));
    const path = await files.writeTemporaryFile(name, csvText);
    await sharer.shareFile({path, name, mime: CSV_MIME_TYPE});
  };
}
