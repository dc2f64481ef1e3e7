import { callFunction } from './callFunction';
import type { FirebaseClients } from './firebaseClients';

export type ReportTarget =
  | { targetType: 'message'; targetId: string; roomId: string }
  | { targetType: 'review'; targetId: string };

export async function reportContent(
  firebase: FirebaseClients,
  target: ReportTarget,
  reason: string,
): Promise<void> {
  await callFunction(firebase, 'reportContent', { ...target, reason });
}
