import {createRoot} from 'react-dom/client';

import {Frame} from './Frame';

const rootElement = document.getElementById('root');
if (rootElement) createRoot(rootElement).render(<Frame />);
