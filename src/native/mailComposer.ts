import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';

import type { MailComposer } from '../services/services';

export const mailComposer: MailComposer = {
  isAvailable: isAvailableAsync,

  composeMail: async ({ recipient, subject, body }) => {
    const { status } = await composeAsync({ recipients: [recipient], subject, body });
    if (status === MailComposerStatus.SENT) return 'sent';
    if (status === MailComposerStatus.SAVED) return 'saved';
    return 'cancelled';
  },
};
