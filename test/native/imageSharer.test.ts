import { shareAsync } from 'expo-sharing';
import { PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { imageSharer } from '../../src/native/imageSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW = {};
const PIXEL_SIZE = { width: 1080, height: 1351 };

beforeEach(() => {
  shareAsync.mockReset();
  captureRef.mockReset().mockResolvedValue('/tmp/ReactNative/card.png');
});

test.each([
  [2, { width: 540, height: 676 }],
  [3, { width: 360, height: 451 }],
])('shareView rounds the size up to whole points at scale %i', async (scale, expectedSize) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(scale);

  await imageSharer.shareView(VIEW, PIXEL_SIZE);

  expect(captureRef).toHaveBeenCalledWith(VIEW, expect.objectContaining(expectedSize));
});

test('shareView shares the capture as a file URL', async () => {
  await imageSharer.shareView(VIEW, PIXEL_SIZE);

  expect(shareAsync).toHaveBeenCalledWith('file:///tmp/ReactNative/card.png', { UTI: 'public.png' });
});

test('shareView rejects when the capture fails', async () => {
  captureRef.mockRejectedValue(new Error('No view found'));

  await expect(imageSharer.shareView(VIEW, PIXEL_SIZE)).rejects.toThrow('No view found');
});
