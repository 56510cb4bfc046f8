import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/hooks/usePalette';
import { useWords } from '@/hooks/useWords';
import { radius, size, space } from '@/theme';
import { Button, type Action } from './Button';
import { Group } from './Card';
import { layout } from './layout';
import { ActionRow } from './Row';
import { withoutSlips } from './slips';
import { Text } from './Text';

interface OverlayProps {
  title: string;
  /** It holds typed text, which a stray tap outside must not lose. */
  unsaved?: boolean;
  onDismiss(): void;
  children?: ReactNode;
}

function Overlay({
  shape,
  title,
  unsaved,
  onDismiss,
  buttons,
  children
}: OverlayProps & { shape: 'dialog' | 'sheet'; buttons: ReactNode }) {
  const { scrim, screen, hairline } = usePalette();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [room, setRoom] = useState(Infinity);
  const [needed, setNeeded] = useState(0);
  // A line above the buttons shows that the text goes on below them.
  const cut = needed > room + 1 && { borderTopWidth: 1, borderColor: hairline };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          { backgroundColor: scrim, paddingTop: top, paddingLeft: left, paddingRight: right }
        ]}
      >
        <View
          style={[
            styles.panel,
            styles[shape],
            { backgroundColor: screen, borderColor: hairline },
            shape === 'sheet' ? { paddingBottom: bottom } : { marginBottom: bottom }
          ]}
        >
          <ScrollView
            tabIndex={0}
            persistentScrollbar
            onLayout={event => setRoom(event.nativeEvent.layout.height)}
            onContentSizeChange={(_, height) => setNeeded(height)}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[layout.stack, styles.content]}
          >
            <Text role="heading" variant="headline" centred>
              {title}
            </Text>
            {children}
          </ScrollView>
          <View style={[styles.buttons, cut]}>{buttons}</View>
        </View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={unsaved}
          {...withoutSlips({ onPress: onDismiss })}
          style={StyleSheet.absoluteFill}
        />
      </KeyboardAvoidingView>
    </Modal>
  );
}

export interface DialogProps extends OverlayProps {
  body?: string;
  /** The first is the one that the dialog suggests. */
  actions?: Action[];
  destructive?: boolean;
  dismissLabel?: string;
}

export function Dialog({
  body,
  actions = [],
  destructive,
  dismissLabel,
  children,
  ...overlay
}: DialogProps) {
  const t = useWords();
  const firstLook = destructive ? 'destructive' : 'primary';
  const buttons = (
    <>
      {actions.map((action, index) => (
        <Button key={action.label} {...action} look={index === 0 ? firstLook : 'plain'} />
      ))}
      <Button
        label={dismissLabel ?? (actions.length > 0 ? t.common.cancel : t.common.ok)}
        look="plain"
        onPress={overlay.onDismiss}
      />
    </>
  );
  return (
    <Overlay shape="dialog" buttons={buttons} {...overlay}>
      {body !== undefined && (
        <Text variant="prose" tone="quiet" centred style={styles.body}>
          {body}
        </Text>
      )}
      {children}
    </Overlay>
  );
}

interface SheetProps extends OverlayProps {
  options: (Required<Action> & { tone?: 'differ' })[];
}

export function Sheet({ options, children, ...overlay }: SheetProps) {
  const t = useWords();
  const cancel = <Button label={t.common.cancel} look="plain" onPress={overlay.onDismiss} />;
  return (
    <Overlay shape="sheet" buttons={cancel} {...overlay}>
      <Group>
        {options.map(option => (
          <ActionRow
            key={option.label}
            tone="text"
            {...option}
            onPress={() => {
              overlay.onDismiss();
              option.onPress();
            }}
          />
        ))}
      </Group>
      {children}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  panel: { zIndex: 1, flexShrink: 1, maxHeight: '90%', borderWidth: 1, overflow: 'hidden' },
  dialog: { width: '88%', maxWidth: size.dialog, borderRadius: radius.sheet },
  sheet: {
    width: '100%',
    maxWidth: size.column,
    marginTop: 'auto',
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet
  },
  content: { paddingHorizontal: space.gutter, paddingTop: space.xl, paddingBottom: space.xs },
  buttons: { gap: space.s, padding: space.gutter, paddingTop: space.s },
  body: { marginBottom: space.s }
});
