import uniqueId from 'lodash/uniqueId';
import {createContext, useContext, useMemo, useRef, useState} from 'react';
import {ConfirmDialog} from './ConfirmDialog';
import {PromptDialog} from './PromptDialog';

const DialogContext = createContext(null);

/**
 * Returns confirm(options), which resolves to a boolean, promptText(options), which resolves to a string or null, and
 * cancelDialog(). One dialog is open at a time: opening another cancels it.
 */
export function useDialogs() {
  return useContext(DialogContext);
}

export function DialogProvider({children}) {
  const [dialog, setDialog] = useState(null);
  const pendingResolveRef = useRef(null);

  const {dialogs, resolveDialog} = useMemo(() => {
    function settleDialog(result) {
      pendingResolveRef.current?.(result);
      pendingResolveRef.current = null;
      setDialog(null);
    }

    function openDialog(Component, options) {
      settleDialog(null);
      setDialog({id: uniqueId(), Component, options});
      return new Promise((resolve) => {
        pendingResolveRef.current = resolve;
      });
    }

    return {
      resolveDialog: settleDialog,
      dialogs: {
        confirm: (options) => openDialog(ConfirmDialog, options).then(Boolean),
        promptText: (options) => openDialog(PromptDialog, options),
        cancelDialog: () => settleDialog(null),
      },
    };
  }, []);

  return (
    <DialogContext.Provider value={dialogs}>
      {children}
      {dialog && <dialog.Component key={dialog.id} {...dialog.options} onResolve={resolveDialog} />}
    </DialogContext.Provider>
  );
}
