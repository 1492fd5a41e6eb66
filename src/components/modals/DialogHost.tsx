import { createContext, use, useState, type ReactNode } from 'react';

import { ConfirmPrompt, type Confirmation } from './ConfirmPrompt';
import { MenuItems, type Menu } from './MenuItems';
import { Sheet } from './Sheet';

type Dialog = { title: string } & (Confirmation | Menu);

const DialogContext = createContext<(dialog: Dialog) => void>(() => undefined);

/** Returns a function that opens a confirmation or a menu. */
export const useShowDialog = () => use(DialogContext);

export const DialogHost = ({ children }: { children: ReactNode }) => {
  const [dialog, setDialog] = useState<Dialog>();
  // A menu item may have opened another dialog, which must stay open.
  const closeDialog = () => setDialog((current) => (current === dialog ? undefined : current));
  return (
    <DialogContext value={setDialog}>
      {children}
      {/* One modal serves both kinds: iOS cannot present a modal while another is closing. */}
      {dialog && (
        <Sheet title={dialog.title} onClose={closeDialog}>
          {'items' in dialog ? (
            <MenuItems items={dialog.items} onClose={closeDialog} />
          ) : (
            <ConfirmPrompt {...dialog} onClose={closeDialog} />
          )}
        </Sheet>
      )}
    </DialogContext>
  );
};
