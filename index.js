import { createProductionServices } from './src/services/productionServices';
import { startPhoneApp } from './src/startPhoneApp';

startPhoneApp(createProductionServices());
