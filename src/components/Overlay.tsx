import { useState, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/hooks/usePalette';
import { useWords } from '@/hooks/useWords';
import { radius, size, space } from '@/theme';
import { Button, type Action } from './Button';
import { Group } from './Card';
import { layout } from './layout';
import { ActionRow } from './Row';
import { Text } from './Text';

const DOUBLE_TAP_MS = 400;

interface OverlayProps {
  title: string;
  onDismiss(): void;
}

function Overlay({
  shape,
  title,
  onDismiss,
  children
}: OverlayProps & { shape: 'dialog' | 'sheet'; children: ReactNode }) {
  const { scrim, screen, hairline } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const [openedAt] = useState(Date.now);
  // The second half of a double tap lands on the scrim, and would close what the first opened.
  const tapOutside = () => Date.now() - openedAt > DOUBLE_TAP_MS && onDismiss();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <View style={[styles.scrim, { backgroundColor: scrim, paddingTop: top }]}>
        <View
          style={[
            styles.panel,
            styles[shape],
            { backgroundColor: screen, borderColor: hairline },
            shape === 'sheet' ? { paddingBottom: bottom } : { marginBottom: bottom }
          ]}
        >
          <ScrollView contentContainerStyle={[layout.stack, styles.content]}>
            <Text role="heading" variant="headline" centred>
              {title}
            </Text>
            {children}
          </ScrollView>
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={tapOutside} style={StyleSheet.absoluteFill} />
      </View>
    </Modal>
  );
}

export interface DialogProps extends OverlayProps {
  body: string;
  /** The first is the one that the dialog suggests. */
  actions?: Action[];
  destructive?: boolean;
  dismissLabel?: string;
}

export function Dialog({ body, actions = [], destructive, dismissLabel, ...overlay }: DialogProps) {
  const t = useWords();
  const firstLook = destructive ? 'destructive' : 'primary';
  return (
    <Overlay shape="dialog" {...overlay}>
      <Text variant="prose" tone="quiet" centred style={styles.body}>
        {body}
      </Text>
      {actions.map((action, index) => (
        <Button key={action.label} {...action} look={index === 0 ? firstLook : 'plain'} />
      ))}
      <Button
        label={dismissLabel ?? (actions.length > 0 ? t.common.cancel : t.common.ok)}
        look="plain"
        onPress={overlay.onDismiss}
      />
    </Overlay>
  );
}

interface SheetProps extends OverlayProps {
  options: (Required<Action> & { tone?: 'differ' })[];
}

export function Sheet({ options, ...overlay }: SheetProps) {
  const t = useWords();
  return (
    <Overlay shape="sheet" {...overlay}>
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
      <Button label={t.common.cancel} look="plain" onPress={overlay.onDismiss} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  panel: { zIndex: 1, maxHeight: '90%', borderWidth: 1, overflow: 'hidden' },
  dialog: { width: '88%', maxWidth: size.dialog, borderRadius: radius.sheet },
  sheet: {
    width: '100%',
    maxWidth: size.column,
    marginTop: 'auto',
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet
  },
  content: { padding: space.gutter, paddingTop: space.xl },
  body: { marginBottom: space.s }
});
