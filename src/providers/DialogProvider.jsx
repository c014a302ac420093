import { createContext, use, useCallback, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Dialog } from '@/components/common/Dialog';

const DialogContext = createContext(null);
let opened = 0;

export function DialogProvider({ children }) {
  const [[dialog], setQueue] = useState([]);

  const ask = useCallback(
    ({ signal, ...props }) =>
      new Promise((resolve) => {
        const key = (opened += 1);
        function onAnswer(answer) {
          setQueue((queue) => queue.filter((waiting) => waiting.key !== key));
          resolve(answer);
        }
        signal?.addEventListener('abort', () => onAnswer(null));
        if (Keyboard.isVisible()) Keyboard.dismiss();
        setQueue((queue) => [...queue, { key, props: { ...props, onAnswer } }]);
      }),
    [],
  );

  return (
    <DialogContext value={ask}>
      <View
        style={styles.app}
        collapsable={false}
        importantForAccessibility={dialog ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </View>
      {dialog && <Dialog key={dialog.key} {...dialog.props} />}
    </DialogContext>
  );
}

/** `ask(dialog)` shows a Dialog and gives the `id` of the chosen action, or null for Cancel. */
export const useAsk = () => use(DialogContext);

const styles = StyleSheet.create({ app: { flex: 1 } });
