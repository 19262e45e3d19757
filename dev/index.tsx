import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { applyBrowserFixes } from './preview/browserFixes';
import { previewServices } from './preview/previewServices';

applyBrowserFixes();
registerRootComponent(() => <App services={previewServices} />);
