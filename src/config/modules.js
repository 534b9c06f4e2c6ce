import Boxes from 'lucide-react-native/icons/boxes';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Cog from 'lucide-react-native/icons/cog';
import Factory from 'lucide-react-native/icons/factory';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import Warehouse from 'lucide-react-native/icons/warehouse';

/** The modules in the order of Home's tiles, each with its first screen. */
export const MODULES = [
  { name: 'orders', route: 'Orders', icon: ClipboardList, color: 'info' },
  { name: 'production', route: 'Production', icon: Factory, color: 'accent' },
  { name: 'stock', route: 'Stock', icon: Boxes, color: 'success' },
  { name: 'purchasing', route: 'Purchases', icon: Truck, color: 'brand' },
  {
    name: 'subcontracting',
    route: 'Subcontracts',
    icon: Repeat2,
    color: 'slate',
  },
  { name: 'sales', route: 'SalesReceipts', icon: ReceiptText, color: 'info' },
  { name: 'accounts', route: 'Accounts', icon: Wallet, color: 'success' },
  { name: 'products', route: 'Products', icon: Package, color: 'brand' },
  { name: 'warehouses', route: 'Warehouses', icon: Warehouse, color: 'slate' },
  { name: 'machines', route: 'Machines', icon: Cog, color: 'accent' },
  { name: 'personnel', route: 'Personnel', icon: Users, color: 'info' },
  { name: 'reports', route: 'Reports', icon: ChartColumn, color: 'success' },
];
