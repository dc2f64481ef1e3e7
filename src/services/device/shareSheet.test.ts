import Share from 'react-native-share';
import { shareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

it('opens the sheet with the image and without failing on cancel', async () => {
  await shareSheet.shareImage('file:///cache/card.png');

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/card.png',
    type: 'image/png',
    failOnCancel: false,
  });
});

it('rejects when the sheet cannot open', async () => {
  Share.open.mockRejectedValueOnce(new Error('activityError'));

  const sharing = shareSheet.shareImage('file:///cache/card.png');

  await expect(sharing).rejects.toThrow('activityError');
});
