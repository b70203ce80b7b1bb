import {CatalogScreen} from '../../catalog/CatalogScreen';
import {CatalogItemFormScreen} from '../../catalog/editor/CatalogItemFormScreen';

/** Stack screens by route name. */
export const catalogRoutes = {Catalog: CatalogScreen, CatalogItemForm: CatalogItemFormScreen};
