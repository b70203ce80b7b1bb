import {useNavigation} from '@react-navigation/native';
import {useSnackbar} from '../components';
import {useServices} from '../utilities/ServicesContext';

/** Phone LiDAR is too coarse for a cranial orthosis, so a head is only ever imported. */
export function isCapturable(bodySegment) {
  return bodySegment !== 'head';
}

/**
 * The two ways to get a scan of `target`, which is `{evaluationId, bodySegment, side}`.
 *
 * @param {'navigate'|'replace'} navigationMethod
 */
export function useScanSources({evaluationId, bodySegment, side}, navigationMethod) {
  const navigation = useNavigation();
  const {pickers} = useServices();
  const {showError} = useSnackbar();
  const target = {evaluationId, bodySegment, side};
  return {
    startCapture: () => navigation[navigationMethod]('ScanCapture', target),
    async startImport() {
      try {
        const file = await pickers.pickDocument({kind: 'mesh'});
        if (file) {
          navigation[navigationMethod]('ScanImport', {...target, filePath: file.path, fileName: file.name});
        }
      } catch (error) {
        showError(error);
      }
    },
  };
}
