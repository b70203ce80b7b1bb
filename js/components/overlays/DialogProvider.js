import uniqueId from 'lodash/uniqueId';
import {createContext, useContext, useMemo, useState} from 'react';
import {ConfirmDialog} from './ConfirmDialog';
import {PromptDialog} from './PromptDialog';

const DialogContext = createContext(null);

/** Returns confirm(options), which resolves to a boolean, and promptText(options), which resolves to a string or null. */
export function useDialogs() {
  return useContext(DialogContext);
}

export function DialogProvider({children}) {
  const [dialog, setDialog] = useState(null);

  const dialogs = useMemo(() => {
    function openDialog(Component, options) {
      return new Promise((resolve) => setDialog({id: uniqueId(), Component, options, resolve}));
    }
    return {
      confirm: (options) => openDialog(ConfirmDialog, options),
      promptText: (options) => openDialog(PromptDialog, options),
    };
  }, []);

  function handleResolve(result) {
    setDialog(null);
    dialog.resolve(result);
  }

  return (
    <DialogContext.Provider value={dialogs}>
      {children}
      {dialog && <dialog.Component key={dialog.id} {...dialog.options} onResolve={handleResolve} />}
    </DialogContext.Provider>
  );
}
