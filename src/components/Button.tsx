import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { growth, radius, size, space, type Tone } from '@/theme';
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
        <Text
          variant={small ? 'strong' : 'value'}
          tone={ink}
          maxFontSizeMultiplier={growth.heading}
          centred
          style={styles.label}
        >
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
  small?: boolean;
}

export function IconButton({
  label,
  icon,
  tone = 'text',
  bare,
  small,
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
        <Icon name={icon} tone={tone} size={small ? size.smallIcon : size.icon} />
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
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: size.button / 2
  },
  small: { minHeight: size.pill, gap: space.xs, paddingHorizontal: space.l },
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
