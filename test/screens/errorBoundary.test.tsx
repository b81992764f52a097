import { screen } from '@testing-library/react-native';

import * as trendsModule from '../../src/domain/trends';
import { openTab, pressButton, renderApp } from '../support/renderApp';

test('Retry after a rendering error returns to the Dashboard with its history', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(trendsModule, 'computeTrend').mockImplementation(() => {
    throw new Error('Rendering failed');
  });
  await renderApp({ sessions: [{ jumps: 200 }] });
  await openTab('Trends');

  await pressButton('Retry');

  expect(screen.getByLabelText('200 of 500 jumps')).toBeOnTheScreen();
});
