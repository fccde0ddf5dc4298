import { ScrollView, StyleSheet, View } from 'react-native';

import type { Question } from '@/stores/conversation';
import { CORNER, GAP, STROKE } from '@/theme/metrics';
import { paletteStyles } from '@/theme/styles';

import { useWords } from '../context';
import { Button, ButtonRow } from '../primitives/Button';
import { IconTile } from '../primitives/Icon';
import { Words } from '../primitives/Words';

export function QuestionCover({
  question: { text, yes, destructive, answer },
}: {
  question: Question;
}) {
  const styles = useStyles();
  const { show } = useWords();

  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, styles.scrim]}
      contentContainerStyle={styles.centre}
    >
      <View role="alertdialog" aria-label={show(text)} style={styles.card}>
        <IconTile
          name={destructive ? 'warning' : 'help'}
          ink={destructive ? 'warning' : 'accent'}
          size={56}
        />
        <Words size="title" face="bold" style={styles.text}>
          {show(text)}
        </Words>
        <ButtonRow>
          <Button
            action={{
              label: yes,
              icon: destructive ? 'trash' : 'checkmark',
              run: () => answer(true),
            }}
            look={destructive ? 'danger' : 'filled'}
          />
        </ButtonRow>
        <ButtonRow>
          <Button action={{ label: 'actions.no', icon: 'close', run: () => answer(false) }} />
        </ButtonRow>
      </View>
    </ScrollView>
  );
}

const useStyles = paletteStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  centre: { flexGrow: 1, justifyContent: 'center', padding: GAP.lg },
  card: {
    gap: GAP.md,
    padding: GAP.lg,
    borderRadius: CORNER.lg,
    borderWidth: STROKE,
    borderColor: palette.border,
    backgroundColor: palette.bar,
  },
  text: { marginBottom: GAP.sm },
}));
