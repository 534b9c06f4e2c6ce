import { useNavigation } from '@react-navigation/native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Flag from 'lucide-react-native/icons/flag';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { HeaderButton } from '../../components/IconButton';
import { HeaderMenu } from '../../components/sheets/MenuSheet';
import { useShareFile } from '../../hooks/useShareFile';
import { showErrorToast } from '../../utils/toast';

const ENTRY_ICONS = {
  money_in: ArrowDownLeft,
  money_out: ArrowUpRight,
  manual: NotebookPen,
  opening_balance: Flag,
};

/** The header's actions on an account; range is the ledger's { from, to }. */
export function AccountMenu({ account, range }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareDownload } = useShareFile();
  const entryTypes = Object.keys(ENTRY_ICONS).filter(
    type => type !== 'opening_balance' || !account.hasOpeningBalance,
  );

  function callAccount() {
    Linking.openURL(`tel:${account.phone.replace(/[^\d+]/g, '')}`).catch(() =>
      showErrorToast({
        title: t('accounts.callFailed'),
        description: account.phone,
      }),
    );
  }

  return (
    <>
      {Boolean(account.phone) && (
        <HeaderButton
          icon={Phone}
          label={t('accounts.call')}
          onPress={callAccount}
        />
      )}
      <HeaderButton
        icon={Pencil}
        label={t('common.edit')}
        onPress={() => navigation.navigate('AccountForm', { id: account.id })}
      />
      <HeaderMenu
        actions={[
          ...entryTypes.map(type => ({
            label: t(`accounts.enter.${type}`),
            icon: ENTRY_ICONS[type],
            onPress: () =>
              navigation.navigate('PaymentForm', {
                accountId: account.id,
                type,
              }),
          })),
          {
            label: t('accounts.exportLedger'),
            icon: FileSpreadsheet,
            onPress: () =>
              shareDownload(`/exports/accounts/${account.id}/ledger`, range),
          },
        ]}
      />
    </>
  );
}
