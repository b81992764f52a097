import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { pressButton, renderSessionDetail, selectOption } from '../support/renderApp';

async function renderReport() {
  const services = await renderSessionDetail({ jumps: 240 });
  await pressButton('Report counting issue');
  return services;
}

test('the mail holds the answers and the session, with the notes as typed', async () => {
  const { mailComposer } = await renderReport();
  await selectOption('Double-unders');
  await selectOption('Right wrist');
  fireEvent.changeText(screen.getByLabelText('True count'), '250');
  fireEvent.changeText(screen.getByLabelText('Notes'), '<b>fast</b> & {{count}}');

  await pressButton('Write email');

  expect(mailComposer.composeMail).toHaveBeenCalledWith({
    recipient: 'support@example.com',
    subject: 'Ropebeat counting report',
    body: [
      'Movement style: Double-unders',
      'Wear position: Right wrist',
      'Session: 2027-01-08T07:30:00+00:00, Free Jump',
      'Avg pace: 120/min',
      'Counted: 240',
      'True count: 250',
      'Notes: <b>fast</b> & {{count}}',
      '',
      'Ropebeat 1.2.3',
    ].join('\n'),
  });
});

test('"No session" leaves the session out of the mail', async () => {
  const { mailComposer } = await renderReport();
  await pressButton(/240 jumps/);
  await selectOption('No session');

  await pressButton('Write email');

  expect(mailComposer.composeMail.mock.calls[0][0].body).not.toContain('240');
});

test('a sent report closes the form without the discard question', async () => {
  await renderReport();
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Too few');

  await pressButton('Write email');

  expect(screen.getByRole('button', { name: 'Share card' })).toBeOnTheScreen();
});

test('a cancelled composer keeps the notes', async () => {
  const { mailComposer } = await renderReport();
  mailComposer.composeMail.mockResolvedValue('cancelled');
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Too few');

  await pressButton('Write email');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Too few');
});

test('without a mail account, the report is copied and the user is told', async () => {
  const { mailComposer } = await renderReport();
  mailComposer.isAvailable.mockResolvedValue(false);

  await pressButton('Write email');

  expect(setStringAsync).toHaveBeenCalledWith(expect.stringContaining('Counted: 240'));
  expect(screen.getByText(/Paste it into an email to support@example.com/)).toBeOnTheScreen();
});

test('a true count that is not a whole number blocks the mail with an error', async () => {
  await renderReport();

  fireEvent.changeText(screen.getByLabelText('True count'), '12.5');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a whole number/);
  expect(screen.getByRole('button', { name: 'Write email' })).toBeDisabled();
});
