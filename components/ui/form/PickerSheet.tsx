import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { CardList } from '@/components/base/CardList';
import { Icon } from '@/components/base/Icon';
import { NothingHere } from '@/components/base/NothingHere';
import { TappablePanel } from '@/components/base/Panel';
import { Grow, Row } from '@/components/base/Row';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import type { Option } from './Chip';
import { SearchBox } from './SearchBox';

interface PickerSheetProps {
  label: string;
  /** Those that match the search. */
  options: Option<string>[] | undefined;
  chosen: string[];
  picksSeveral?: boolean;
  search: string;
  onSearch(text: string): void;
  onPress(value: string): void;
  onClose(): void;
}

/** A full-screen, searchable list, for choices too many for chips. */
export function PickerSheet({
  label,
  options,
  chosen,
  picksSeveral,
  search,
  onSearch,
  onPress,
  onClose,
}: PickerSheetProps) {
  const { t } = useTranslation();

  function pick(value: string) {
    onPress(value);
    if (!picksSeveral) onClose();
  }

  function renderOption({ value, label: text, note }: Option<string>) {
    const isChosen = chosen.includes(value);
    return (
      <TappablePanel
        role={picksSeveral ? 'checkbox' : 'radio'}
        aria-checked={isChosen}
        onPress={() => pick(value)}
      >
        <Row>
          <Icon
            name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
            color={isChosen ? 'accent' : 'outline'}
          />
          <Grow>
            <AppText kind="strong">{text}</AppText>
            {note ? <AppText kind="note">{note}</AppText> : null}
          </Grow>
        </Row>
      </TappablePanel>
    );
  }

  return (
    <Modal
      aria-label={label}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      onRequestClose={onClose}
    >
      <ScreenFrame
        isFixed
        title={label}
        onBack={onClose}
        footer={picksSeveral && <Button label={t('common.done')} onPress={onClose} />}
      >
        <CardList
          data={options}
          keyExtractor={({ value }) => value}
          renderItem={({ item }) => renderOption(item)}
          ListHeaderComponent={
            <SearchBox label={t('common.search')} value={search} onChange={onSearch} />
          }
          ListEmptyComponent={
            <NothingHere
              icon="search-outline"
              title={t('common.noMatches')}
              hint={t('common.noMatchesHint')}
            />
          }
        />
      </ScreenFrame>
    </Modal>
  );
}
