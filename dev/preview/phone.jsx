// The browser entry point: hands stand-ins for the native services to <App>.
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { navigationRef } from '../../src/navigation/Stack';
import { standInServices } from '../standIns';

// The screenshot script opens routes directly.
window.navigationRef = navigationRef;

createRoot(document.getElementById('root')).render(
  <App services={standInServices} />,
);
