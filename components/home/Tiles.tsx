import type { Choices } from '@waypost/domain/preferences';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Emblem } from '@/components/base/Emblem';
import { Grid } from '@/components/base/Grid';
import type { IconName } from '@/components/base/Icon';
import { TappablePanel } from '@/components/base/Panel';
import { space } from '@/theme';

interface TilesProps<Item> {
  items: Item[];
  layout: Choices['layout'];
  icon: IconName;
  /** What a tap does, in a word. */
  verb: string;
  titleOf(item: Item): string;
  onPress(item: Item): void;
}

/** An app's forms, agents or reports, as the list or the grid that the user chose. */
export function Tiles<Item extends { id: string }>({
  items,
  layout,
  icon,
  verb,
  titleOf,
  onPress,
}: TilesProps<Item>) {
  const isGrid = layout === 'grid';
  return (
    <Grid columns={isGrid ? 2 : 1} gap={space.m}>
      {items.map((item) => (
        <TappablePanel
          key={item.id}
          aria-label={`${verb}: ${titleOf(item)}`}
          onPress={() => onPress(item)}
          style={isGrid ? styles.cell : styles.line}
        >
          <Emblem icon={icon} />
          <AppText kind="strong" style={isGrid ? styles.cellTitle : styles.lineTitle}>
            {titleOf(item)}
          </AppText>
          <AppText kind="label" color="accent">
            {verb}
          </AppText>
        </TappablePanel>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  lineTitle: { flex: 1 },
  cell: { flexGrow: 1, alignItems: 'center', paddingHorizontal: space.s },
  cellTitle: { flexGrow: 1, textAlign: 'center' },
});
