import { FUNCTIONS_REGION } from '../domain/callableApi';

export const DEV_PROJECT_ID = 'demo-turnus';
export const DEV_HOST = '127.0.0.1';

export const DEV_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  insurerSite: 9443,
  insurerControl: 9444,
  preview: 8082,
} as const;

export const DEV_URLS = {
  auth: `http://${DEV_HOST}:${DEV_PORTS.auth}`,
  firestore: `http://${DEV_HOST}:${DEV_PORTS.firestore}`,
  functions: `http://${DEV_HOST}:${DEV_PORTS.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}`,
  insurerSite: `https://${DEV_HOST}:${DEV_PORTS.insurerSite}/`,
  insurerControl: `http://${DEV_HOST}:${DEV_PORTS.insurerControl}`,
  preview: `http://${DEV_HOST}:${DEV_PORTS.preview}/`,
} as const;
