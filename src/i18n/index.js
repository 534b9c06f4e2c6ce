import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import accounts from './tr/accounts.json';
import auth from './tr/auth.json';
import common from './tr/common.json';
import documents from './tr/documents.json';
import home from './tr/home.json';
import imports from './tr/imports.json';
import machines from './tr/machines.json';
import members from './tr/members.json';
import notifications from './tr/notifications.json';
import orders from './tr/orders.json';
import personnel from './tr/personnel.json';
import photos from './tr/photos.json';
import planning from './tr/planning.json';
import production from './tr/production.json';
import products from './tr/products.json';
import purchasing from './tr/purchasing.json';
import reports from './tr/reports.json';
import sales from './tr/sales.json';
import saves from './tr/saves.json';
import scan from './tr/scan.json';
import stock from './tr/stock.json';
import subcontracting from './tr/subcontracting.json';
import warehouses from './tr/warehouses.json';

const RESOURCE_FILES = [
  accounts,
  auth,
  common,
  documents,
  home,
  imports,
  machines,
  members,
  notifications,
  orders,
  personnel,
  photos,
  planning,
  production,
  products,
  purchasing,
  reports,
  sales,
  saves,
  scan,
  stock,
  subcontracting,
  warehouses,
];

i18next.use(initReactI18next).init({
  lng: 'tr',
  fallbackLng: false,
  resources: {},
  interpolation: { escapeValue: false },
});

// A deep merge, since each file adds its own error codes under "errors".
for (const resources of RESOURCE_FILES) {
  i18next.addResourceBundle('tr', 'translation', resources, true);
}
