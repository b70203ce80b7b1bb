import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import account from './en/account.json';
import appLock from './en/appLock.json';
import capture from './en/capture.json';
import catalog from './en/catalog.json';
import clinic from './en/clinic.json';
import common from './en/common.json';
import dataTransfer from './en/dataTransfer.json';
import deliveries from './en/deliveries.json';
import evaluations from './en/evaluations.json';
import fabricators from './en/fabricators.json';
import notifications from './en/notifications.json';
import orders from './en/orders.json';
import patients from './en/patients.json';
import scans from './en/scans.json';
import settings from './en/settings.json';
import sync from './en/sync.json';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React renders strings as text, so HTML escaping would show entities to the user.
  interpolation: {escapeValue: false},
  resources: {
    en: {
      account,
      appLock,
      capture,
      catalog,
      clinic,
      common,
      dataTransfer,
      deliveries,
      evaluations,
      fabricators,
      notifications,
      orders,
      patients,
      scans,
      settings,
      sync,
    },
  },
});
