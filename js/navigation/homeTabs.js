import {DeliveryAgendaScreen} from '../deliveries/DeliveryAgendaScreen';
import {NotificationBell} from '../notifications/NotificationBell';
import {OrderListScreen} from '../orders/OrderListScreen';
import {PatientListScreen} from '../patients/PatientListScreen';
import {SettingsScreen} from '../settings/SettingsScreen';

const ordersTab = {
  name: 'orders',
  icon: 'clipboard-text-outline',
  selectedIcon: 'clipboard-text',
  screen: <OrderListScreen headerAction={<NotificationBell />} />,
};
const patientsTab = {
  name: 'patients',
  icon: 'account-multiple-outline',
  selectedIcon: 'account-multiple',
  screen: <PatientListScreen />,
};
const deliveriesTab = {
  name: 'deliveries',
  icon: 'calendar-month-outline',
  selectedIcon: 'calendar-month',
  screen: <DeliveryAgendaScreen />,
};
const settingsTab = {name: 'settings', icon: 'cog-outline', selectedIcon: 'cog', screen: <SettingsScreen />};

export const PRACTICE_TABS = [ordersTab, patientsTab, deliveriesTab, settingsTab];
export const LAB_TABS = [ordersTab, settingsTab];
