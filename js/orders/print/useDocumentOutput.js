import {useSnackbar} from '../../components';
import {useWrite} from '../../sync/useWrite';
import {useServices} from '../../utilities/ServicesContext';
import {useAsyncAction} from '../../utilities/useAsyncAction';

/**
 * Returns functions that print a record's document or share it as a PDF. Each use is recorded for the audit log.
 * @param {() => {html: string, name: string}} createDocument
 */
export function useDocumentOutput(recordType, recordId, createDocument) {
  const {printer} = useServices();
  const write = useWrite();
  const {showError} = useSnackbar();
  const runAction = useAsyncAction(showError);

  function outputDocument(action, output) {
    return runAction(async () => {
      await write((batch) => batch.recordAccess(action, recordType, recordId));
      await output(createDocument());
    });
  }

  return {
    printDocument: () => outputDocument('print', (document) => printer.printHtml(document)),
    shareDocument: () => outputDocument('export', (document) => printer.sharePdf(document)),
  };
}
