import { useTranslation } from 'react-i18next';

import { ACCOUNT_KIND_ICONS } from '../../constants/icons';
import { useAppSelector } from '../../hooks/useStore';
import { selectAccounts } from '../../store/accounts/accountsSlice';
import { IconTile } from '../ui/IconTile';
import { OptionSheet, type PickerProps } from '../ui/OptionSheet';

export function AccountSheet({ hiddenIds = [], title, ...props }: PickerProps<string>) {
  const { t } = useTranslation();
  const options = useAppSelector(selectAccounts)
    .filter(({ id }) => !hiddenIds.includes(id))
    .map(({ id, name, kind, currency }) => ({
      value: id,
      label: name,
      subtitle: `${t(`common.accountKinds.${kind}`)} · ${currency}`,
      leading: <IconTile icon={ACCOUNT_KIND_ICONS[kind]} />,
    }));
  return <OptionSheet title={title ?? t('common.account')} options={options} {...props} />;
}
