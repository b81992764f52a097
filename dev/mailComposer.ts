import { showSystemSheet } from './systemSheet';
import type { MailComposer } from '../src/services/services';
import { createModeControl, type ModeControl } from '../test/fakes/fakeMode';

export const MAIL_MODES = ['working', 'noAccount'] as const;
type MailMode = (typeof MAIL_MODES)[number];

export interface FakeMailComposer extends MailComposer, ModeControl<MailMode> {}

export function createFakeMailComposer(): FakeMailComposer {
  const modeControl = createModeControl<MailMode>('working');
  return {
    ...modeControl,
    isAvailable: () => Promise.resolve(modeControl.getMode() === 'working'),
    composeMail: async ({ recipient, subject, body }) => {
      const text = `To: ${recipient}\nSubject: ${subject}\n\n${body}`;
      const isSent = await showSystemSheet({ title: 'Mail composer', text, confirmLabel: 'Send' });
      return isSent ? 'sent' : 'cancelled';
    },
  };
}
