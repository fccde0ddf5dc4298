import { Grid } from './Grid';
import { Row } from './Row';

interface OptionsProps {
  label: string;
  options: { id: string; title: string; checked: boolean; onPress(): void }[];
  /** Any number may be chosen. */
  several?: boolean;
  /** Two to a line where they fit. */
  paired?: boolean;
}

export function Options({ label, options, several, paired }: OptionsProps) {
  return (
    <Grid role={several ? 'group' : 'radiogroup'} aria-label={label} columns={paired ? 2 : 1}>
      {options.map(({ id, ...option }) => (
        <Row key={id} {...option} role={several ? 'checkbox' : 'radio'} />
      ))}
    </Grid>
  );
}
