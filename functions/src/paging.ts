import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const DELETE_BATCH_SIZE = 500;

async function* iteratePages<T>(
  query: Query<T>,
  pageSize: number,
): AsyncGenerator<QueryDocumentSnapshot<T>[]> {
  let page = await query.limit(pageSize).get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < pageSize) {
      return;
    }
    page = await query.startAfter(page.docs.at(-1)).limit(pageSize).get();
  }
}

/** Yields the results of `query` while holding one page in memory. */
export async function* iterateDocuments<T>(
  query: Query<T>,
  pageSize: number,
): AsyncGenerator<QueryDocumentSnapshot<T>> {
  for await (const page of iteratePages(query, pageSize)) {
    yield* page;
  }
}

/** Deletes the results of `query`, which must have equality filters only. */
export async function deleteDocuments<T>(query: Query<T>): Promise<void> {
  for await (const page of iteratePages(query.select(), DELETE_BATCH_SIZE)) {
    const batch = query.firestore.batch();
    page.forEach(snapshot => batch.delete(snapshot.ref));
    await batch.commit();
  }
}
