import LimbScannerView from '../../../modules/limb-scanner/src/LimbScannerViewNativeComponent';
import NativeLimbScanner from '../../../modules/limb-scanner/src/NativeLimbScanner';

/** Adapter for the ARKit module. Android has no such module, so it reports no sensor. */
export const scanner = {
  LiveView: LimbScannerView,
  isSupported: () => NativeLimbScanner?.isSupported() ?? false,
  start: ({voxelSizeMm, regionRadiusMm, regionHalfHeightMm}) =>
    NativeLimbScanner.start(voxelSizeMm, regionRadiusMm, regionHalfHeightMm),
  pause: () => NativeLimbScanner.pause(),
  resume: () => NativeLimbScanner.resume(),
  finish: () => NativeLimbScanner.finish(),
  cancel: () => NativeLimbScanner.cancel(),
  subscribe({onProgress, onInterruptionChange, onFailure}) {
    const subscriptions = [
      NativeLimbScanner.onProgress(onProgress),
      NativeLimbScanner.onInterruptionChange(onInterruptionChange),
      NativeLimbScanner.onFailure(onFailure),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
