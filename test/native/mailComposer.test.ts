import { composeAsync } from 'expo-mail-composer';

import { mailComposer } from '../../src/native/mailComposer';

jest.mock('expo-mail-composer', () => ({ ...jest.requireActual('expo-mail-composer'), composeAsync: jest.fn() }));

const DRAFT = { recipient: 'support@example.com', subject: 'Counting issue', body: 'Counted 90 of 100 jumps' };

test('composeMail fills the composer with the draft', async () => {
  composeAsync.mockResolvedValue({ status: 'sent' });

  await mailComposer.composeMail(DRAFT);

  expect(composeAsync).toHaveBeenCalledWith({
    recipients: [DRAFT.recipient],
    subject: DRAFT.subject,
    body: DRAFT.body,
  });
});

test.each([
  ['sent', 'sent'],
  ['saved', 'saved'],
  ['cancelled', 'cancelled'],
  ['undetermined', 'cancelled'],
])('composeMail maps the status %s to %s', async (status, expectedResult) => {
  composeAsync.mockResolvedValue({ status });

  await expect(mailComposer.composeMail(DRAFT)).resolves.toBe(expectedResult);
});
