import { createContext, use, useState, type ReactNode } from 'react';

import { ConfirmPrompt, type Confirmation } from './ConfirmPrompt';
import { MenuItems, type Menu } from './MenuItems';
import { Sheet } from './Sheet';

type Dialog = { title: string } & (
  Confirmation | Menu | { renderContent: (onClose: () => void) => ReactNode }
);

const renderDialog = (dialog: Dialog, onClose: () => void) => {
  if ('renderContent' in dialog) return dialog.renderContent(onClose);
  if ('items' in dialog) return <MenuItems items={dialog.items} onClose={onClose} />;
  return <ConfirmPrompt {...dialog} onClose={onClose} />;
};

const DialogContext = createContext<(dialog: Dialog) => void>(() => undefined);

/** Returns a function that opens a confirmation, a menu or other content in a sheet. */
export const useShowDialog = () => use(DialogContext);

export const DialogHost = ({ children }: { children: ReactNode }) => {
  const [dialog, setDialog] = useState<Dialog>();
  // A menu item may have opened another dialog, which must stay open.
  const closeDialog = () => setDialog((current) => (current === dialog ? undefined : current));
  return (
    <DialogContext value={setDialog}>
      {children}
      {/* One modal serves all kinds: iOS cannot present a modal while another is closing. */}
      {dialog && (
        <Sheet title={dialog.title} onClose={closeDialog}>
          {renderDialog(dialog, closeDialog)}
        </Sheet>
      )}
    </DialogContext>
  );
};
