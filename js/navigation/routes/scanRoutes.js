import {ScanImportScreen} from '../../scans/ScanImportScreen';
import {ScanPreviewScreen} from '../../scans/ScanPreviewScreen';
import {ScanViewerScreen} from '../../scans/ScanViewerScreen';

/** A drag near the screen's edge rotates the mesh, so it must not also swipe back. */
const options = {gestureEnabled: false};

/** Stack screens by route name. */
export const scanRoutes = {
  ScanImport: {component: ScanImportScreen, options},
  ScanPreview: {component: ScanPreviewScreen, options},
  ScanViewer: {component: ScanViewerScreen, options},
};
