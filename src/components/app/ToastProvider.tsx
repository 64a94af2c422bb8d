import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Text } from '@/components/ui';
import { type Toast, ToastContext } from '@/context/ToastContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, radii, sizes, spacing } from '@/theme';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;

/** Keeps the toast above the tab bar and above a screen's footer. */
const BOTTOM_OFFSET = 80;

interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({ children }: ToastProviderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timeoutMs = toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    const timeout = setTimeout(() => setToast(null), timeoutMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        {toast && (
          <View
            role="status"
            style={[styles.toast, { marginBottom: insets.bottom + BOTTOM_OFFSET }]}
          >
            <Text variant="caption" style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <Button label={toast.action.label} variant="text" isCompact onPress={runAction} />
            )}
          </View>
        )}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.gutter,
    borderRadius: radii.image,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
  },
  message: { flex: 1, paddingHorizontal: spacing.card, paddingVertical: spacing.gap },
});
