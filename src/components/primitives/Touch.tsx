import { type KeyboardEvent, type ReactNode, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TARGET } from '@/theme/metrics';
import { paletteStyles } from '@/theme/styles';

interface TouchProps extends Pick<PressableProps, 'onLayout' | 'aria-checked' | 'aria-selected'> {
  /** What a screen reader says. No target can be written without it. */
  label: string;
  onPress: NonNullable<PressableProps['onPress']>;
  role?: 'button' | 'tab' | 'radio' | 'checkbox' | 'switch';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A browser presses only buttons with the space bar, though switches and options need it too. */
function pressOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  event.currentTarget.click();
}

/** Every target: large, labelled, dimmed while pressed and ringed under keyboard focus. */
export function Touch({ label, role = 'button', disabled, style, ...rest }: TouchProps) {
  const styles = useStyles();
  const [focus, setFocus] = useState<'none' | 'pointer' | 'keyboard'>('none');

  return (
    <Pressable
      {...rest}
      role={role}
      aria-label={label}
      disabled={disabled}
      {...(role !== 'button' && { onKeyDown: pressOnSpace })}
      onPointerDown={() => setFocus('pointer')}
      onFocus={() => setFocus((by) => (by === 'pointer' ? by : 'keyboard'))}
      onBlur={() => setFocus('none')}
      style={({ pressed }) => [
        styles.target,
        style,
        focus === 'keyboard' && styles.ring,
        (pressed || disabled) && styles.dimmed,
      ]}
    />
  );
}

const useStyles = paletteStyles((palette) => ({
  target: { minHeight: TARGET, minWidth: TARGET },
  ring: { outlineColor: palette.text, outlineStyle: 'solid', outlineWidth: 3, outlineOffset: 2 },
  dimmed: { opacity: 0.55 },
}));
