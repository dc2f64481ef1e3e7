import type { Firestore, WriteBatch } from 'firebase-admin/firestore';

const BATCH_SIZE = 500;

export async function writeInBatches<Item>(
  firestore: Firestore,
  items: readonly Item[],
  addWrites: (batch: WriteBatch, item: Item, index: number) => void,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    const batch = firestore.batch();
    items
      .slice(offset, offset + BATCH_SIZE)
      .forEach((item, index) => addWrites(batch, item, offset + index));
    await batch.commit();
  }
}
