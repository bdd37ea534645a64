// A header's main action: a word at a desk, a glyph on a phone.
import type { IconName } from '@/constants';
import { useIsDesk } from '@/lib/layout';
import { Button, IconButton } from './Button';
import type { TouchableProps } from './Touchable';

interface Props extends Pick<TouchableProps, 'href' | 'onPress'> {
  label: string;
  icon: IconName;
  kind?: 'primary' | 'secondary';
}

export function TitleAction({ kind, ...props }: Props) {
  return useIsDesk() ? <Button kind={kind} {...props} /> : <IconButton {...props} />;
}

/** Leads from a record's screen to its form. */
export const EditAction = ({ label = 'Edit', href }: Partial<Pick<Props, 'label' | 'href'>>) => (
  <TitleAction kind="secondary" icon="create-outline" label={label} href={href} />
);
