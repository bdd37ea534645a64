// Choosing one of many: the box or chip that shows the choice, and the sheet that offers them.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space, type IconName } from '@/constants';
import { Chip } from './Chip';
import { Icon } from './Icon';
import { inputBox, SearchBox } from './Input';
import { ListRow } from './ListRow';
import { PagedList, type PagedSource } from './PagedList';
import type { Option } from './Segmented';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  label: string;
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
  /** Offers "none" under this name: "All vehicles", "No driver". */
  noneLabel?: string;
  /** A chip, for a row of filters. */
  chip?: boolean;
  invalid?: boolean;
}

interface BoxProps {
  label: string;
  text: string | undefined;
  placeholder?: string;
  icon?: IconName;
  invalid?: boolean;
  onPress: () => void;
}

export function SelectBox({
  label,
  text,
  placeholder = 'Choose',
  icon = 'chevron-down',
  invalid,
  onPress,
}: BoxProps) {
  return (
    <Touchable
      aria-label={`${label}: ${text ?? placeholder}`}
      onPress={onPress}
      style={[inputBox, styles.box, invalid && styles.invalid]}
    >
      <Text variant="input" color={text ? 'text' : 'muted'} numberOfLines={1}>
        {text ?? placeholder}
      </Text>
      <Icon name={icon} />
    </Touchable>
  );
}

interface OpenerProps<Value> extends ChoiceProps<Value> {
  /** The chosen option's label. */
  text: string | undefined;
  sheet: (close: () => void) => ReactNode;
}

export function ChoiceOpener<Value>({
  label,
  text,
  noneLabel,
  chip,
  invalid,
  sheet,
}: OpenerProps<Value>) {
  const [open, setOpen] = useState(false);
  const onPress = () => setOpen(true);
  return (
    <>
      {chip ? (
        <Chip opens label={text ?? label} selected={text !== undefined} onPress={onPress} />
      ) : (
        <SelectBox {...{ label, invalid, onPress }} text={text ?? noneLabel} />
      )}
      {open && sheet(() => setOpen(false))}
    </>
  );
}

interface SheetProps<Value> extends ChoiceProps<Value> {
  source: PagedSource<Option<Value>>;
  /** Without it the sheet is short and has no search box. */
  search?: { value: string; onChange: (text: string) => void };
  onClose: () => void;
}

export function ChoiceSheet<Value>({
  label,
  value,
  onChange,
  noneLabel,
  source,
  search,
  onClose,
}: SheetProps<Value>) {
  const none = noneLabel && !search?.value ? [{ value: null, label: noneLabel }] : [];
  const items: Option<Value | null>[] | undefined = source.items && [...none, ...source.items];
  const row = (option: Option<Value | null>) => (
    <ListRow
      key={String(option.value)}
      title={option.label}
      subtitle={option.detail}
      icon={option.icon}
      selected={option.value === (value ?? null)}
      trailing={option.value === (value ?? null) && <Icon name="checkmark" color="accent" />}
      onPress={() => {
        onClose();
        onChange(option.value);
      }}
    />
  );
  return (
    <Sheet title={label} onClose={onClose} fill={Boolean(search)}>
      {search ? (
        <>
          <View style={styles.search}>
            <SearchBox label="Search" {...search} />
          </View>
          <PagedList
            flush
            query={{ ...source, items }}
            keyOf={(option) => String(option.value)}
            renderItem={row}
            empty={{ icon: 'search', title: search.value ? 'No matches' : 'Nothing to choose yet' }}
          />
        </>
      ) : (
        <View style={styles.edgeToEdge}>{items?.map(row)}</View>
      )}
    </Sheet>
  );
}

const SEARCH_FROM = 10;

export type SelectProps<Value> = ChoiceProps<Value> & { options: readonly Option<Value>[] };

export function Select<Value>({ options, ...props }: SelectProps<Value>) {
  const [search, setSearch] = useState('');
  const wanted = search.trim().toLowerCase();
  const items = options.filter(({ label, detail = '' }) =>
    `${label} ${detail}`.toLowerCase().includes(wanted),
  );
  return (
    <ChoiceOpener
      {...props}
      text={options.find((option) => option.value === props.value)?.label}
      sheet={(close) => (
        <ChoiceSheet
          {...props}
          source={{ items, error: null, refetch() {} }}
          search={
            options.length >= SEARCH_FROM ? { value: search, onChange: setSearch } : undefined
          }
          onClose={() => {
            close();
            setSearch('');
          }}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'space-between', paddingRight: space.gap },
  invalid: { borderColor: colors.critical },
  search: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  edgeToEdge: { marginHorizontal: -space.lg },
});
