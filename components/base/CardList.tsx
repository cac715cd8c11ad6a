import { FlatList, type FlatListProps } from 'react-native';
import { pageContent } from './ScreenFrame';
import { Waiting } from './Waiting';

interface CardListProps<Item> extends FlatListProps<Item> {
  /** What pulling down does. */
  pull?: { run(): unknown; isBusy: boolean };
}

/** A screen's list of cards. While `data` is undefined it shows that it is loading. */
export function CardList<Item>({ pull, data, ListEmptyComponent, ...rest }: CardListProps<Item>) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={pageContent}
      ListHeaderComponentStyle={{ gap: pageContent.gap }}
      ListFooterComponentStyle={{ gap: pageContent.gap }}
      ListEmptyComponent={data ? ListEmptyComponent : <Waiting />}
      onRefresh={pull && (() => pull.run())}
      refreshing={pull?.isBusy}
      data={data}
      {...rest}
    />
  );
}
