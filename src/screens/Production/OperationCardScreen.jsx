import { useNavigation } from '@react-navigation/native';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormContent } from '../../components/forms/FormContent';
import { HeaderButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { QrSheet } from '../../components/scan/QrSheet';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import {
  useCard,
  useCardAction,
  useSubmitEntry,
} from '../../hooks/useProduction';
import { CardLinks, CardMachine, CardSummary } from './CardSections';
import { EntryFields } from './EntryFields';
import { SubmissionResultSheet } from './EntrySheets';
import { isWorkOrderOpen } from './presentation';

const EMPTY_QUANTITIES = { goodQty: null, scrapQty: null, scrapReason: null };

export function OperationCardScreen({ route }) {
  const { t } = useTranslation();
  const query = useCard(route.params.id);
  const [isQrOpen, setIsQrOpen] = useState(false);
  const card = query.data;
  const subtitle =
    card &&
    t('production.card.subtitle', { no: card.workOrderNo, seq: card.seq });
  return (
    <Screen
      title={card?.name ?? t('production.card.title')}
      subtitle={subtitle}
      actions={
        card && (
          <HeaderButton
            icon={QrCodeIcon}
            label={t('common.qrCode')}
            onPress={() => setIsQrOpen(true)}
          />
        )
      }
    >
      <QueryContent query={query}>
        {() => <CardContent card={card} />}
      </QueryContent>
      {isQrOpen && (
        <QrSheet
          title={card.name}
          subtitle={subtitle}
          value={card.qrValue}
          onClose={() => setIsQrOpen(false)}
        />
      )}
    </Screen>
  );
}

function CardContent({ card }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    defaultValues: { ...EMPTY_QUANTITIES, operator: card.defaultOperator },
  });
  const save = useSubmitEntry(card.id, {
    form,
    onSuccess: () => form.reset({ ...form.getValues(), ...EMPTY_QUANTITIES }),
  });
  const { machine } = card;

  function submitEntry() {
    const isEmpty = form
      .getValues(['goodQty', 'scrapQty'])
      .every(qty => qty === null || qty === '0');
    if (isEmpty) {
      form.setError('goodQty', { message: t('errors.empty_entry') });
    } else {
      save.submit();
    }
  }

  return (
    <>
      {isWorkOrderOpen(card.workOrderStatus) ? (
        <FormContent
          form={form}
          save={save}
          submitLabel={t('production.entry.submit')}
          onSubmit={submitEntry}
          extraButton={<StartPauseButton card={card} />}
        >
          <CardSummary card={card} />
          {card.hasMachineFault && (
            <Notice
              tone="danger"
              title={t('errors.machine_faulted')}
              description={t('production.card.faultHint')}
            />
          )}
          <EntryFields form={form} card={card} />
          {machine && (
            <Button
              variant="dangerText"
              icon={Wrench}
              label={t('production.card.reportFault')}
              onPress={() => navigation.navigate('FaultReport', { machine })}
            />
          )}
          <CardMachine card={card} />
          <CardLinks card={card} />
        </FormContent>
      ) : (
        <ScrollContent isRefreshable>
          <CardSummary card={card} />
          <Notice
            title={t('errors.work_order_closed')}
            description={t('production.card.endedHint')}
          />
          <CardLinks card={card} />
        </ScrollContent>
      )}
      {save.result && (
        <SubmissionResultSheet entry={save.result} onClose={save.reset} />
      )}
    </>
  );
}

function StartPauseButton({ card }) {
  const { t } = useTranslation();
  const save = useCardAction(card.id);
  const action = card.status === 'active' ? 'pause' : 'start';
  if (card.status === 'done' || card.hasMachineFault) {
    return null;
  }
  return (
    <Button
      fill
      variant="secondary"
      label={t(`production.card.${action}`)}
      isLoading={save.isPending}
      onPress={() => save.submit(action)}
    />
  );
}
