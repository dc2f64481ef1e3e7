import type { ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from './App';
import type { AppServices } from './services/AppServices';

export function registerApp(services: AppServices): void {
  function Root(): ReactNode {
    return <App services={services} />;
  }
  AppRegistry.registerComponent(appName, () => Root);
}
