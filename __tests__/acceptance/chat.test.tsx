import { render, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { App } from '../../src/App';
import {
  launchAsMember,
  openChat,
  sendText,
  submitNickname,
} from '../support/chatData';
import {
  backdateLastCheck,
  createAssignedRecord,
  seedReferral,
  setInsurerResponse,
} from '../support/referralData';
import {
  createSignedInDevice,
  launchApp,
  restartDevice,
} from '../support/testDevice';
import { openReferral, pressButton } from '../support/userActions';

// Testing Library fires events only in the root that it rendered last, so the apps share one.
function launchApps(devices) {
  render(
    <View>
      {devices.map(device => (
        <View key={device.deviceName} testID={device.deviceName}>
          <App services={device} />
        </View>
      ))}
    </View>,
  );
  return devices.map(device => within(screen.getByTestId(device.deviceName)));
}

it("check 8: Chat appears once assigned, and two users see each other's messages", async () => {
  const record = createAssignedRecord();
  const firstDevice = await createSignedInDevice();
  const secondDevice = await createSignedInDevice();
  const queuedReferral = await seedReferral(firstDevice);
  await backdateLastCheck(queuedReferral, 60);
  await seedReferral(secondDevice, { record });
  const [firstApp, secondApp] = launchApps([firstDevice, secondDevice]);

  await openReferral('Mum', firstApp);
  await firstApp.findByText('Statistics');
  expect(firstApp.queryByText('Chat')).toBeNull();

  await setInsurerResponse(queuedReferral, { record });
  await pressButton('More options', firstApp);
  await pressButton('Check now', firstApp);
  await pressButton('Chat', firstApp);
  await submitNickname('Sosna', firstApp);
  await firstApp.findByText('You are the first person here');
  await openChat(secondApp);
  await submitNickname('Bursztyn', secondApp);
  await secondApp.findByText('No messages yet');
  await sendText('Who is taking the train?', firstApp);
  await sendText('I am', secondApp);

  expect(
    await secondApp.findByLabelText(/^Sosna: Who is taking the train\?/),
  ).toBeVisible();
  expect(await firstApp.findByLabelText(/^Bursztyn: I am/)).toBeVisible();
  expect(firstApp.getByText(/2 participants/)).toBeVisible();
});

it('check 10: offline, cached cards show with the banner and Chat needs a connection', async () => {
  const { device } = await launchAsMember();

  launchApp(await restartDevice(device, { isOnline: false }));

  expect(await screen.findByText(/^Offline – last checked /)).toBeVisible();
  expect(await screen.findByRole('button', { name: 'Mum' })).toHaveTextContent(
    /Assigned/,
  );
  await openChat();
  expect(await screen.findByText('Needs connection')).toBeVisible();
});
