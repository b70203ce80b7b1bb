import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useServices} from '../../utilities/ServicesContext';
import {countVertices} from '../geometry/mesh';
import {checkByteCount, checkVertexCount} from '../meshFiles/meshLimits';
import {parseMeshFileLazily} from '../meshFiles/parseMeshFileLazily';
import {createScanModel} from '../viewer/scanModel';

/** Reads a picked file as a ScanModel in the file's own unit, and deletes the picker's copy on unmount. */
export function useImportedMesh({filePath, fileName, bodySegment}) {
  const {files} = useServices();

  useEffect(() => {
    return () => {
      // The system also empties the temporary directory, so a failure needs no handling.
      Promise.allSettled([files.removeFile(filePath)]);
    };
  }, [files, filePath]);

  return useQuery({
    queryKey: ['importedMesh', filePath],
    queryFn: async () => {
      checkByteCount(await files.getByteCount(filePath));
      const mesh = parseMeshFileLazily(fileName, await files.readBytes(filePath));
      checkVertexCount(countVertices(mesh));
      return createScanModel(mesh, {bodySegment, source: 'import'});
    },
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });
}
