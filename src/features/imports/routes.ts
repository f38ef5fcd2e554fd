import { ImportScreen } from './screens/ImportScreen';

export const importsRoutes = { Import: ImportScreen };
