import {useMutation} from '@tanstack/react-query';
import {useSnackbar} from '../../components';
import {useLoadRecordFile} from '../../sync/fileHooks';
import {useWrite} from '../../sync/useWrite';
import {useServices} from '../../utilities/ServicesContext';
import {encodeStl} from '../meshFiles/encodeStl';
import {createExportFileName} from '../scanLabels';

const MIME_TYPES = {obj: 'model/obj', stl: 'model/stl', usdz: 'model/vnd.usdz+zip'};

/** Returns a mutation that opens the share sheet with the scan in a format: its stored one, or 'stl' given `mesh`. */
export function useScanExport({scan, mesh, orderNumber}) {
  const {files, sharer} = useServices();
  const {showError} = useSnackbar();
  const write = useWrite();
  const loadRecordFile = useLoadRecordFile();
  return useMutation({
    mutationFn: async (format) => {
      await write((batch) => batch.recordAccess('export', 'scan', scan.id));
      const file = {name: createExportFileName({orderNumber, scan, extension: format}), mime: MIME_TYPES[format]};
      if (format === scan.format) {
        await sharer.shareFile({...file, path: (await loadRecordFile('scan', scan)).path});
        return;
      }
      const path = await files.writeTemporaryFile(`${scan.id}.stl`, encodeStl(mesh));
      await sharer.shareFile({...file, path}).finally(() => files.removeFile(path));
    },
    onError: (error) => showError(error),
  });
}
