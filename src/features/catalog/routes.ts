import { CatalogScreen } from './screens/CatalogScreen';

export const catalogRoutes = { Catalog: CatalogScreen };
