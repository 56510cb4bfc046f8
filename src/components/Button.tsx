import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { radius, size, space, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

const looks = {
  primary: { fill: 'primary', ink: 'onPrimary' },
  plain: { fill: 'card', ink: 'text' },
  tinted: { fill: 'tint', ink: 'onTint' },
  destructive: { fill: 'destructive', ink: 'white' },
  disabled: { fill: 'hairline', ink: 'quiet' }
} satisfies Record<string, { fill: Tone; ink: Tone }>;

export interface Action {
  label: string;
  icon?: IconName;
  onPress(): void;
}

interface Props extends Omit<TouchProps, 'onPress'>, Action {
  look?: Exclude<keyof typeof looks, 'disabled'>;
  small?: boolean;
}

export function Button({ label, icon, look = 'primary', small, onPress, ...rest }: Props) {
  const { fill, ink } = looks[rest.disabled ? 'disabled' : look];
  const backgroundColor = usePalette()[fill];
  return (
    <Touch aria-label={label} onPress={() => onPress()} {...rest}>
      <View style={[styles.pill, small && styles.small, { backgroundColor }]}>
        {icon && <Icon name={icon} tone={ink} size={size.smallIcon} />}
        <Text variant={small ? 'strong' : 'value'} tone={ink} centred style={styles.label}>
          {label}
        </Text>
      </View>
    </Touch>
  );
}

interface IconButtonProps extends Omit<TouchProps, 'onPress'>, Required<Action> {
  tone?: Tone;
  /** Without the disc, for use inside a card. */
  bare?: boolean;
}

export function IconButton({
  label,
  icon,
  tone = 'text',
  bare,
  onPress,
  ...rest
}: IconButtonProps) {
  const { card, hairline } = usePalette();
  return (
    <Touch aria-label={label} onPress={() => onPress()} {...rest}>
      <View
        style={[
          styles.disc,
          !bare && { backgroundColor: card, borderColor: hairline, borderWidth: 1 }
        ]}
      >
        <Icon name={icon} tone={tone} />
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    borderRadius: radius.pill
  },
  small: { minHeight: size.pill, gap: space.xs },
  label: { flexShrink: 1 },
  disc: {
    width: size.round,
    height: size.round,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill
  }
});
