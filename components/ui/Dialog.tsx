import { useEffect, useState, type ReactNode } from 'react';
import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Radius, Size, Space } from '@/constants/theme/Metrics';
import { themedStyles } from '@/hooks/themedStyles';
import { t } from '@/utils/i18n';

import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Layout';

export interface OverlayProps {
  title: string;
  onClose(): void;
  /** The moment to focus a field. With `autoFocus`, focus would not return to the opener. */
  onShow?(): void;
  children: ReactNode;
}

// iOS refuses to present a modal while the one that it replaces is still being dismissed.
const PRESENT_AFTER_MS = Platform.OS === 'ios' ? 50 : 0;

/** The system's modal layer, which holds focus and closes on Back or Escape, over a scrim. */
export function Overlay({ title, onClose, onShow, children }: OverlayProps) {
  const [visible, setVisible] = useState(PRESENT_AFTER_MS === 0);
  useEffect(() => {
    const timer = setTimeout(() => setVisible(true), PRESENT_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Modal
      visible={visible}
      onShow={onShow}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose()}
    >
      <View
        style={[StyleSheet.absoluteFill, useStyles().scrim]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
      />
      {children}
    </Modal>
  );
}

/** A centred card. Mount it to open it. Its footer stays in sight when the rest must scroll. */
export function Dialog({
  title,
  onClose,
  onShow,
  footer,
  children,
}: OverlayProps & { footer?: ReactNode }) {
  const styles = useStyles();
  return (
    <Overlay title={title} onClose={onClose} onShow={onShow}>
      <KeyboardAvoidingView behavior="padding" style={styles.centre}>
        <View style={styles.card} onAccessibilityEscape={onClose}>
          <ScrollView
            persistentScrollbar
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

interface ConfirmProps extends Omit<OverlayProps, 'children'> {
  body?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  /** While true, the dialog cannot be answered or dismissed. */
  busy?: boolean;
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  body,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  onConfirm,
  onClose,
  onShow,
  busy,
  children,
}: ConfirmProps) {
  const styles = useStyles();
  const answers = (
    <Row wrap>
      <Button
        look="quiet"
        label={cancelLabel}
        disabled={busy}
        onPress={() => onClose()}
        style={styles.answer}
      />
      <Button
        label={confirmLabel}
        disabled={busy}
        onPress={() => onConfirm()}
        style={styles.answer}
      />
    </Row>
  );
  return (
    <Dialog footer={answers} title={title} onShow={onShow} onClose={() => !busy && onClose()}>
      {!!body && (
        <AppText variant="note" ink="muted">
          {body}
        </AppText>
      )}
      {children}
    </Dialog>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: Space.lg,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: Size.dialogWidth,
    maxHeight: '88%',
    borderRadius: Radius.card,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
  },
  content: { gap: Space.lg, padding: Space.lg },
  footer: { paddingHorizontal: Space.lg, paddingBottom: Space.lg },
  answer: { flexGrow: 1, minWidth: '45%' },
}));
