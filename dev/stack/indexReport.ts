import * as z from 'zod';
import indexFile from '../../firestore.indexes.json';
import { DEV_PROJECT_ID, DEV_URLS } from '../addresses';

const PROJECT_PATH = `projects/${DEV_PROJECT_ID}`;
const REPORT_URL = `${DEV_URLS.firestore}/emulator/v1/${PROJECT_PATH}:indexUsage?database=${PROJECT_PATH}/databases/(default)`;

const reportedIndexSchema = z.object({
  name: z.string(),
  queryScope: z.string(),
  fields: z.array(z.object({ fieldPath: z.string(), order: z.string() })),
});
const reportSchema = z.object({
  reports: z.array(z.object({ index: reportedIndexSchema })).default([]),
});

function describeIndex({
  collectionGroup,
  queryScope,
  fields,
}: (typeof indexFile.indexes)[number]): string {
  const fieldDescriptions = fields
    .filter(field => field.fieldPath !== '__name__')
    .map(field => `${field.fieldPath} ${field.order}`);
  return `${queryScope} ${collectionGroup} (${fieldDescriptions.join(', ')})`;
}

function describeDeclaredIndexes(): string[] {
  const singleFieldIndexes = indexFile.fieldOverrides.flatMap(
    ({ collectionGroup, fieldPath, indexes }) =>
      indexes.map(({ queryScope, order }) => ({
        collectionGroup,
        queryScope,
        fields: [{ fieldPath, order }],
      })),
  );
  return [...indexFile.indexes, ...singleFieldIndexes].map(describeIndex);
}

/** The emulator runs a query without its index, where production refuses it. */
export async function assertIndexesAreDeclared(): Promise<void> {
  const response = await fetch(REPORT_URL);
  if (!response.ok) {
    throw new Error(`index report failed: status=${response.status}`);
  }
  const { reports } = reportSchema.parse(await response.json());
  const requiredIndexes = reports.map(({ index }) =>
    describeIndex({
      ...index,
      collectionGroup: index.name.replace(
        /^.*collectionGroups\/(\w+).*$/,
        '$1',
      ),
    }),
  );
  const declaredIndexes = describeDeclaredIndexes();
  const missingIndexes = requiredIndexes.filter(
    index => !declaredIndexes.includes(index),
  );
  if (missingIndexes.length > 0) {
    throw new Error(
      `firestore.indexes.json lacks: ${missingIndexes.join('; ')}`,
    );
  }
  console.log(
    `firestore.indexes.json declares all ${requiredIndexes.length} indexes that the tests used.`,
  );
}
