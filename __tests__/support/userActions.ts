import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';
import { getRoomId } from '../../domain/chat';
import { BIRTH_DATE, createAssignedRecord, seedReferral } from './referralData';
import { createSignedInDevice, launchApp, syncDevice } from './testDevice';

export async function pressButton(name, app = screen) {
  fireEvent.press(await app.findByRole('button', { name, disabled: false }));
}

export async function pressSwitch(name) {
  fireEvent.press(await screen.findByRole('switch', { name }));
}

export async function typeText(label, text, app = screen) {
  fireEvent.changeText(await app.findByLabelText(label), text);
}

/** Opens the detail screen from the list. */
export async function openReferral(label = 'Mum', app = screen) {
  fireEvent.press(await app.findByText(label));
}

export async function fillReferralForm({
  label = 'Mum',
  referralNumber,
  birthDate = BIRTH_DATE,
}) {
  await typeText('Whose referral is it?', label);
  await typeText('Referral number', referralNumber);
  await pressButton(/^Date of birth/);
  fireEvent(
    screen.getByTestId('date-picker'),
    'confirm',
    new Date(`${birthDate}T00:00`),
  );
}

/** Adds a referral, starting from the list. */
export async function submitReferral(input) {
  await pressButton('Add referral');
  await fillReferralForm(input);
  await pressButton('Check and save');
}

export function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

export function setIsOnline(device, isOnline) {
  act(() => device.connectivity.setIsOnline(isOnline));
}

export function returnToForeground() {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  act(() => activeCalls.forEach(([, listener]) => listener('active')));
}

export function expectToast(device, message) {
  return waitFor(() =>
    expect(device.toast.showMessage).toHaveBeenCalledWith(message),
  );
}

/** Launches the app on a new phone whose device copy holds one referral. */
export async function launchWithReferral({ label, record } = {}) {
  const device = await createSignedInDevice();
  const referral = await seedReferral(device, { label, record });
  await syncDevice(device);
  const app = launchApp(device);
  await app.findByText(referral.label);
  // Queues behind the launch sync, so that no read is in flight when the test acts.
  await syncDevice(device);
  return { device, referral, app };
}

/** Launches the app with an assigned referral whose room has no members. */
export async function launchWithStay(recordFields = {}) {
  const record = createAssignedRecord(recordFields);
  const launch = await launchWithReferral({ record });
  const roomId = getRoomId(launch.referral);
  return { ...launch, record, roomId, userId: launch.referral.ownerId };
}
