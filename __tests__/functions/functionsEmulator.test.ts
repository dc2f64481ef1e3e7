import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { DEV_PROJECT_ID, DEV_URLS } from '../../dev/addresses';
import { putInsurerReferral } from '../../dev/insurer/controlClient';
import { referralSchema } from '../../domain/referral';
import { createReferralInput, QUEUED_RECORD } from './support/records';

const app = initializeApp({ projectId: DEV_PROJECT_ID });
const firestore = getFirestore(app);

afterAll(async () => {
  await firestore.terminate();
  await deleteApp(app);
});

async function postJson(url, body, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

function callOverHttp(name, idToken, data = null) {
  const headers =
    idToken === null ? {} : { Authorization: `Bearer ${idToken}` };
  return postJson(`${DEV_URLS.functions}/${name}`, { data }, headers);
}

async function createAnonymousAccount() {
  const url = `${DEV_URLS.auth}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=emulator-api-key`;
  const { idToken } = await postJson(url, { returnSecureToken: true });
  expect(await callOverHttp('createAccount', idToken)).toEqual({
    result: null,
  });
  return idToken;
}

function waitForBodyChange(messageRef, previousBody) {
  return new Promise((resolve, reject) => {
    const unsubscribe = messageRef.onSnapshot(snapshot => {
      if (snapshot.get('body') !== previousBody) {
        unsubscribe();
        resolve(snapshot.get('body'));
      }
    }, reject);
  });
}

it('adds a referral and returns it as JSON', async () => {
  const idToken = await createAnonymousAccount();
  const input = createReferralInput();
  const { referralNumber, birthDate } = input;
  await putInsurerReferral({
    referralNumber,
    birthDate,
    record: QUEUED_RECORD,
  });

  const { result } = await callOverHttp('addReferral', idToken, input);

  expect(referralSchema.parse(result.referral)).toMatchObject({
    ...input,
    ...QUEUED_RECORD,
  });
});

it('refuses a request without a token', async () => {
  const { error } = await callOverHttp('createAccount', null);

  expect(error).toMatchObject({
    status: 'UNAUTHENTICATED',
    details: { reason: 'accountNotFound' },
  });
});

it('returns the field errors of an invalid request', async () => {
  const idToken = await createAnonymousAccount();

  const { error } = await callOverHttp('addReferral', idToken, {
    ...createReferralInput(),
    label: '',
  });

  expect(error.details).toEqual({
    reason: 'invalidInput',
    fieldErrors: { label: 'labelRequired' },
  });
});

it('refuses the token of a deleted account', async () => {
  const idToken = await createAnonymousAccount();
  await callOverHttp('deleteAllData', idToken);

  const { error } = await callOverHttp('createAccount', idToken);

  expect(error.details).toEqual({ reason: 'accountNotFound' });
});

it('triggers redactHiddenMessage when hidden is set and cleared', async () => {
  const roomId = randomUUID();
  const messageRef = firestore.collection(`chatRooms/${roomId}/messages`).doc();
  await messageRef.set({
    roomId,
    userId: randomUUID(),
    body: 'Send me money',
    createdAt: new Date(),
    hidden: false,
  });

  await messageRef.update({ hidden: true });
  expect(await waitForBodyChange(messageRef, 'Send me money')).toBe('');

  await messageRef.update({ hidden: false });
  expect(await waitForBodyChange(messageRef, '')).toBe('Send me money');
});
