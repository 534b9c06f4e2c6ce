import { HomeScreen } from '../screens/Home/HomeScreen';
import { accountRoutes } from './routes/accountRoutes';
import { importRoutes } from './routes/importRoutes';
import { machineRoutes } from './routes/machineRoutes';
import { memberRoutes } from './routes/memberRoutes';
import { orderRoutes } from './routes/orderRoutes';
import { personnelRoutes } from './routes/personnelRoutes';
import { planningRoutes } from './routes/planningRoutes';
import { productRoutes } from './routes/productRoutes';
import { productionRoutes } from './routes/productionRoutes';
import { purchasingRoutes } from './routes/purchasingRoutes';
import { reportRoutes } from './routes/reportRoutes';
import { salesRoutes } from './routes/salesRoutes';
import { scanRoutes } from './routes/scanRoutes';
import { stockRoutes } from './routes/stockRoutes';
import { subcontractingRoutes } from './routes/subcontractingRoutes';
import { warehouseRoutes } from './routes/warehouseRoutes';
import { Stack } from './Stack';

/** The screens of a signed-in member. */
export const companyRoutes = (
  <>
    <Stack.Screen name="Home" component={HomeScreen} />
    {accountRoutes}
    {importRoutes}
    {machineRoutes}
    {memberRoutes}
    {orderRoutes}
    {personnelRoutes}
    {planningRoutes}
    {productRoutes}
    {productionRoutes}
    {purchasingRoutes}
    {reportRoutes}
    {salesRoutes}
    {scanRoutes}
    {stockRoutes}
    {subcontractingRoutes}
    {warehouseRoutes}
  </>
);
