/** The browser entry point, for end-to-end tests and screenshots only. */

import './browser/overrides.css';
import './browser/polyfills';

import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { createBrowserAdapters } from './browser/browserAdapters';

void createBrowserAdapters().then((adapters) => {
  registerRootComponent(() => <App adapters={adapters} />);
});
