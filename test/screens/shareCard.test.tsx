import { screen, within } from '@testing-library/react-native';
import { LinearGradient } from 'expo-linear-gradient';

import { shareCardGradient } from '../../src/theme/colors';
import { advanceTimers, pressButton, renderSessionDetail } from '../support/renderApp';

async function openShareCard() {
  await pressButton('Share card');
  await advanceTimers(1000);
}

test('acceptance 12: Share card hands the dark card to the share sheet at 1080 px', async () => {
  const { imageSharer } = await renderSessionDetail({ jumps: 1240, longestRun: 400 });

  await openShareCard();

  const card = within(screen.getByTestId('share-card'));
  expect(card.getByText('1,240')).toBeOnTheScreen();
  expect(card.UNSAFE_getByType(LinearGradient).props.colors).toEqual(shareCardGradient);
  expect(imageSharer.shareView.mock.calls.map(([, pixelSize]) => pixelSize)).toEqual([{ width: 1080, height: 1350 }]);
});

test('the Share button opens the share sheet again', async () => {
  const { imageSharer } = await renderSessionDetail();
  await openShareCard();

  await pressButton('Share');

  expect(imageSharer.shareView).toHaveBeenCalledTimes(2);
});

test('a failed capture is reported', async () => {
  const { imageSharer } = await renderSessionDetail();
  imageSharer.shareView.mockRejectedValue(new Error('Capture failed'));

  await openShareCard();

  expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t create the image.');
});

test('a press on Share before the automatic share opens one sheet', async () => {
  const { imageSharer } = await renderSessionDetail();
  imageSharer.shareView.mockReturnValue(new Promise(() => {}));
  await pressButton('Share card');

  await pressButton('Share');
  await advanceTimers(1000);

  expect(imageSharer.shareView).toHaveBeenCalledTimes(1);
});
