import Config from 'react-native-config';
import * as z from 'zod';

interface FirebaseProjectOptions {
  apiKey: string;
  projectId: string;
  appId: string;
}

const requiredValueSchema = z.string().trim().min(1);

const environmentSchema = z.object({
  FIREBASE_API_KEY: requiredValueSchema,
  FIREBASE_PROJECT_ID: requiredValueSchema,
  FIREBASE_APP_ID: requiredValueSchema,
});

/** Reads the values that the native build copied from `.env`. */
export function readFirebaseOptions(): FirebaseProjectOptions {
  const result = environmentSchema.safeParse(Config);
  if (!result.success) {
    const missingKeys = result.error.issues.flatMap(issue => issue.path);
    throw new Error(
      `.env had no value for ${missingKeys.join(', ')} at build time; see .env.example`,
    );
  }
  return {
    apiKey: result.data.FIREBASE_API_KEY,
    projectId: result.data.FIREBASE_PROJECT_ID,
    appId: result.data.FIREBASE_APP_ID,
  };
}
