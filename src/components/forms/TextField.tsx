import { useEffect, useRef } from 'react';
import { TextInput, View } from 'react-native';

import { scriptRuns } from '@/i18n/scripts';
import { fontFor } from '@/theme/fonts';
import { GAP, STROKE, TARGET, TEXT_SIZES } from '@/theme/metrics';
import { outlinedCard, paletteStyles } from '@/theme/styles';

import { useLive, useMyna, useWords } from '../context';
import { Icon } from '../primitives/Icon';
import { capitalised, Words } from '../primitives/Words';

const KEYBOARDS = {
  name: { autoCapitalize: 'words' },
  phone: { inputMode: 'tel' },
  address: { inputMode: 'url', autoCapitalize: 'none' },
} as const;

/** One field of the open form. It takes the keyboard when dictation hands over to it. */
export function TextField({ id }: { id: keyof typeof KEYBOARDS }) {
  const styles = useStyles();
  const { forms } = useMyna();
  const { fields, step, values, errors, typing } = useLive('draft');
  const { t, show } = useWords();
  const input = useRef<TextInput>(null);
  const value = values[id] ?? '';
  const error = errors[id];
  const wantsKeyboard = typing && fields[step] === id;

  useEffect(() => {
    if (wantsKeyboard) input.current?.focus();
  }, [wantsKeyboard]);

  return (
    <View style={styles.field}>
      <Words ink="quiet">{t(`form.${id}`)}</Words>
      <TextInput
        {...KEYBOARDS[id]}
        ref={input}
        aria-label={t(`form.${id}`)}
        value={value}
        autoCorrect={false}
        submitBehavior="submit"
        onFocus={() => forms.toKeyboard(id)}
        onChangeText={(text) => forms.type(id, text)}
        onSubmitEditing={forms.advance}
        style={[
          styles.input,
          wantsKeyboard && styles.current,
          error && styles.invalid,
          { fontFamily: fontFor(scriptRuns(value)[0].script, id === 'name' ? 'plain' : 'mono') },
        ]}
      />
      {error && (
        <View style={styles.error}>
          <Icon name="alert-circle" ink="warning" size={24} />
          <Words ink="warning">{capitalised(show(error))}</Words>
        </View>
      )}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  field: { gap: GAP.sm },
  input: {
    minHeight: TARGET,
    paddingHorizontal: GAP.lg,
    fontSize: TEXT_SIZES.body,
    color: palette.text,
    ...outlinedCard(palette),
  },
  current: {
    borderColor: palette.accent,
    outlineColor: palette.accent,
    outlineStyle: 'solid',
    outlineWidth: STROKE,
  },
  invalid: { borderColor: palette.warning, outlineColor: palette.warning },
  error: { flexDirection: 'row', gap: GAP.sm },
}));
