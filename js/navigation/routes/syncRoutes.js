import {RejectedChangesScreen} from '../../sync/rejections/RejectedChangesScreen';

/** Stack screens by route name. */
export const syncRoutes = {RejectedChanges: RejectedChangesScreen};
