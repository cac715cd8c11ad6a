import { useWindowDimensions, View } from 'react-native';
import { Grid } from '@/components/base/Grid';
import { sizes, space } from '@/theme';
import { Chip, type Option } from './Chip';

const POINTS_A_LETTER = 7.5;
const MOST_COLUMNS = 3;

interface OptionChipsProps<Value> {
  label: string;
  options: Option<Value>[];
  chosen: Value[];
  picksSeveral?: boolean;
  onPress(value: Value): void;
}

/** A grid of equal chips, with as many columns as the longest label leaves room for. */
export function OptionChips<Value>({
  label,
  options,
  chosen,
  picksSeveral,
  onPress,
}: OptionChipsProps<Value>) {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, sizes.column) - 4 * space.l + space.s;
  const longest = Math.max(...options.map((option) => option.label.length));
  const aroundLabel = 2 * space.m + space.s + (picksSeveral ? sizes.icon + space.s : 0);
  const fitting = Math.floor(room / (longest * POINTS_A_LETTER * fontScale + aroundLabel));
  const rows = Math.ceil(options.length / Math.max(1, Math.min(fitting, MOST_COLUMNS)));

  return (
    <View role={picksSeveral ? 'group' : 'radiogroup'} aria-label={label}>
      {/* Four chips read better as two and two than as three and one. */}
      <Grid columns={Math.ceil(options.length / rows)} gap={space.s}>
        {options.map(({ value, label: text }) => (
          <Chip
            key={String(value)}
            label={text}
            role={picksSeveral ? 'checkbox' : 'radio'}
            isChosen={chosen.includes(value)}
            onPress={() => onPress(value)}
          />
        ))}
      </Grid>
    </View>
  );
}
