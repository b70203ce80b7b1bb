import {useMutation} from '@tanstack/react-query';
import {useServices} from '../../utilities/ServicesContext';
import {ImportFileError, parseCsvTable} from './csvTable';

const MAX_FILE_MEGABYTES = 25;

/** A mutation that lets the user pick a CSV file, and passes {name, table} to onLoad. */
export function useImportFile(onLoad) {
  const {pickers, files} = useServices();

  async function readFileText({path, byteCount}) {
    if (byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) {
      throw new ImportFileError('tooLarge', {maxMegabytes: MAX_FILE_MEGABYTES});
    }
    // iOS rejects a file that is not valid UTF-8.
    return files.readText(path).catch(() => Promise.reject(new ImportFileError('encoding')));
  }

  async function pickFile() {
    const file = await pickers.pickDocument({kind: 'csv'});
    if (!file) {
      return;
    }
    try {
      onLoad({name: file.name, table: parseCsvTable(await readFileText(file))});
    } finally {
      await files.removeFile(file.path);
    }
  }

  return useMutation({mutationFn: pickFile});
}
