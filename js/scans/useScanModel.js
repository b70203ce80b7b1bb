import {useQuery} from '@tanstack/react-query';
import {useLoadRecordFile} from '../sync/fileHooks';
import {useServices} from '../utilities/ServicesContext';
import {parseMeshFileLazily} from './meshFiles/parseMeshFileLazily';
import {decodeScanObj} from './meshFiles/scanObj';
import {createScanModel} from './viewer/scanModel';

/** Long enough to go from a thumbnail to the viewer and back; short, because a mesh takes megabytes. */
const CACHE_TIME_MS = 30_000;

/**
 * Reads the mesh of a scan record or of a scan draft, downloading it when the device has no copy.
 *
 * @returns {import('@tanstack/react-query').UseQueryResult<import('./viewer/scanModel').ScanModel>}
 */
export function useScanModel(scan, {enabled = true} = {}) {
  const {files} = useServices();
  const loadRecordFile = useLoadRecordFile();
  return useQuery({
    queryKey: ['scanModel', scan?.id],
    queryFn: async () => {
      const bytes = await files.readBytes((await loadRecordFile('scan', scan)).path);
      return createScanModel(decodeScanObj(bytes) ?? parseMeshFileLazily('scan.obj', bytes), scan);
    },
    // A download that failed because the file was not uploaded yet runs again when the record changes.
    enabled: (query) => enabled && Boolean(scan) && query.state.data === undefined,
    meta: {types: ['scan']},
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: CACHE_TIME_MS,
  });
}
