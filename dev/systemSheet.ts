import { createStore } from '../src/utils/store';

export interface SystemSheetContent {
  title: string;
  text?: string;
  imageUri?: string;
  confirmLabel?: string;
}

interface SystemSheet extends SystemSheetContent {
  close: (isConfirmed: boolean) => void;
}

/** The open stand-in for the share sheet or the mail composer. */
export const systemSheetStore = createStore<SystemSheet | null>(null);

/** Resolves with whether the sheet was confirmed. */
export function showSystemSheet(content: SystemSheetContent): Promise<boolean> {
  return new Promise((resolve) => {
    function close(isConfirmed: boolean): void {
      systemSheetStore.setState(null);
      resolve(isConfirmed);
    }
    systemSheetStore.setState({ ...content, close });
  });
}
