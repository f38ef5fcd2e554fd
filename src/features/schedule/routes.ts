import { AppointmentScreen } from './screens/AppointmentScreen';

export const scheduleRoutes = { Appointment: AppointmentScreen };
