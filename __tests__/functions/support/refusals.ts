export function expectRefusal(call, reason) {
  return expect(call).rejects.toMatchObject({ details: { reason } });
}

/** Counts settled calls by refusal reason, and the successful ones as `fulfilled`. */
export async function countOutcomes(calls) {
  const counts = {};
  for (const { status, reason: error } of await Promise.allSettled(calls)) {
    const outcome = error?.details?.reason ?? error?.message ?? status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
