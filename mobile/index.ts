import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { App } from './src/App';
import { createProductionServices } from './src/createProductionServices';

const services = createProductionServices();

function ProductionApp(): ReactElement {
  return createElement(App, { services });
}

registerRootComponent(ProductionApp);
