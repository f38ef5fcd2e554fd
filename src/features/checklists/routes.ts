import { ChecklistTemplateFormScreen } from './screens/ChecklistTemplateFormScreen';
import { ChecklistTemplatesScreen } from './screens/ChecklistTemplatesScreen';

export const checklistsRoutes = {
  ChecklistTemplates: ChecklistTemplatesScreen,
  ChecklistTemplateForm: ChecklistTemplateFormScreen,
};
