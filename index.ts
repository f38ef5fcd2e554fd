import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { deviceAdapters } from '@/adapters/deviceAdapters';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built.');

const adapters = { ...deviceAdapters, apiUrl };

registerRootComponent(() => createElement(App, { adapters }));
