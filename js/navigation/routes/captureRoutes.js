import {ScanCaptureScreen} from '../../scans/capture/ScanCaptureScreen';

/** Stack screens by route name. */
export const captureRoutes = {
  // A swipe from the edge is easy to make by accident while walking around the patient.
  ScanCapture: {component: ScanCaptureScreen, options: {gestureEnabled: false}},
};
