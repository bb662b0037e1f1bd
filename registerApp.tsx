import './global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { AppProviders } from '@/providers/AppProviders';
import type { Services } from '@/services/services';

const routes = require.context('./app');

/** Starts the app on `services`. An entry point can add an `Accessory` above the routes. */
export function registerApp(services: Services, Accessory?: ComponentType): void {
  function App(): ReactElement {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routes} />
        {Accessory && <Accessory />}
      </AppProviders>
    );
  }
  registerRootComponent(App);
}
