import {atom, getDefaultStore, useAtom} from 'jotai';
import type {ReactElement} from 'react';

interface DialogContent {
  title: string;
  text: string;
  buttonLabels: string[];
}

const dialogAtom = atom<(DialogContent & {resolve: (pressedLabel: string) => void}) | null>(null);

/** Resolves to the label of the pressed button, or to '' if the dialog is dismissed. */
export function showSystemDialog(content: DialogContent): Promise<string> {
  return new Promise(resolve => getDefaultStore().set(dialogAtom, {...content, resolve}));
}

/** Stands in for whatever the operating system or another app draws above the app. */
export function SystemDialog(): ReactElement | null {
  const [dialog, setDialog] = useAtom(dialogAtom);
  if (!dialog) return null;

  return (
    <dialog
      ref={element => element?.showModal()}
      className="system-dialog"
      aria-label={dialog.title}
      onClose={event => {
        setDialog(null);
        dialog.resolve(event.currentTarget.returnValue);
      }}>
      <h1>{dialog.title}</h1>
      <p tabIndex={0}>{dialog.text}</p>
      {dialog.buttonLabels.map(label => (
        <button key={label} onClick={event => event.currentTarget.closest('dialog')?.close(label)}>
          {label}
        </button>
      ))}
    </dialog>
  );
}
