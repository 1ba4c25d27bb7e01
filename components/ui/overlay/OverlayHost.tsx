import uniqueId from 'lodash/uniqueId';
import { type ReactNode, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ChoiceSheet } from './ChoiceSheet';
import { ConfirmSheet } from './ConfirmSheet';
import { OverlayContext, type Overlays, type SheetRenderer } from './OverlayContext';
import { Toast } from './Toast';
import { useCurrentToast } from './useCurrentToast';

interface OverlayHostProps {
  children: ReactNode;
}

/** Sheets are views above the navigator, because iOS cannot present one Modal above another. */
export function OverlayHost({ children }: OverlayHostProps) {
  const [sheets, setSheets] = useState<{ id: string; element: ReactNode }[]>([]);
  const { toast, showToast, pressToastAction } = useCurrentToast();

  const overlays = useMemo<Overlays>(() => {
    function openSheet(render: SheetRenderer) {
      const id = uniqueId('sheet');
      const close = () => setSheets((open) => open.filter((sheet) => sheet.id !== id));
      const element = render(close);
      Keyboard.dismiss();
      setSheets((open) => [...open, { id, element }]);
      return close;
    }

    function requestAnswer<Answer>(render: (onAnswer: (answer: Answer) => void) => ReactNode) {
      return new Promise<Answer>((resolve) => {
        openSheet((close) =>
          render((answer) => {
            close();
            resolve(answer);
          }),
        );
      });
    }

    return {
      openSheet,
      requestAnswer,
      showToast,
      confirm: (request) =>
        requestAnswer((onAnswer) => <ConfirmSheet {...request} onAnswer={onAnswer} />),
      choose: (request) =>
        requestAnswer((onAnswer) => <ChoiceSheet {...request} onAnswer={onAnswer} />),
    };
  }, [showToast]);

  return (
    <OverlayContext value={overlays}>
      <View aria-hidden={sheets.length > 0} collapsable={false} style={styles.app}>
        {children}
      </View>
      {sheets.map(({ id, element }, index) => (
        <View key={id} aria-hidden={index < sheets.length - 1} style={StyleSheet.absoluteFill}>
          {element}
        </View>
      ))}
      {toast && (
        <Toast
          key={toast.id}
          {...toast}
          edge={sheets.length > 0 ? 'top' : 'bottom'}
          onActionPress={pressToastAction}
        />
      )}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
