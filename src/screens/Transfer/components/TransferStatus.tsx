import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  AddressText,
  Button,
  Card,
  ConfirmationProgress,
  CopyRow,
  DetailRow,
  Divider,
  Outcome,
  Screen,
  SendSummary,
  shortenAddress,
  Text,
} from '@/components';
import { useDisplayFiat } from '@/core/money';
import { isTransferOpen, type Transfer } from '@/core/query/transfers';
import { useFormatter } from '@/utils';
import { getOutcomeStatus, getTransferStage } from '../transferStage';
import { CancelSendButton } from './CancelSendButton';
import { SaveRecipientButton } from './SaveRecipientButton';

export function TransferStatus({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormatter();
  const { formatFiat } = useDisplayFiat();
  const stage = getTransferStage(transfer);
  const { txHash, valueUsd } = transfer;
  const amount = format.coin(transfer.amount, transfer.symbol);
  const placeholders = { amount, network: transfer.networkName };

  return (
    <Screen
      headerRight={transfer.kind === 'withdrawal' && <SaveRecipientButton transfer={transfer} />}
      className="gap-3"
      footer={
        <>
          {transfer.canCancel && <CancelSendButton transfer={transfer} variant="danger" />}
          {stage === 'rejected_by_staff' && (
            <Button
              variant="secondary"
              label={t('components.lock.frozen.action')}
              onPress={() => navigation.navigate('Support')}
            />
          )}
          <Button label={t('receipt.done')} onPress={navigation.goBack} />
        </>
      }
    >
      <Outcome
        status={getOutcomeStatus(transfer)}
        title={t(`transfer.stages.${stage}.title`, placeholders)}
        message={t(`transfer.stages.${stage}.message`, placeholders)}
      />
      {txHash !== null && isTransferOpen(transfer) && (
        <Card>
          <ConfirmationProgress transfer={transfer} />
        </Card>
      )}
      <Card padding="details">
        {transfer.kind === 'withdrawal' ? (
          <SendSummary {...transfer} />
        ) : (
          <DepositSummary transfer={transfer} />
        )}
        {valueUsd && <DetailRow label={t('activity.detail.value')} value={formatFiat(valueUsd)} />}
        <DetailRow label={t('activity.detail.date')} value={format.dateTime(transfer.createdAt)} />
        {txHash !== null && (
          <CopyRow
            label={t('transfer.transaction')}
            value={txHash}
            copyLabel={t('transfer.copyTransaction')}
          >
            <Text weight="semibold">{shortenAddress(txHash)}</Text>
          </CopyRow>
        )}
      </Card>
    </Screen>
  );
}

function DepositSummary({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation();
  const { address, memo, networkName, isInternal } = transfer;

  return (
    <>
      <CopyRow
        label={t('transfer.yourAddress')}
        value={address}
        copyLabel={t('transfer.copyAddress')}
      >
        <AddressText address={address} />
      </CopyRow>
      <Divider className="my-1.5" />
      {isInternal && <DetailRow label={t('transfer.from')} value={t('transfer.sternaUser')} />}
      {memo !== null && <DetailRow label={t('transfer.memo.text')} value={memo} />}
      <DetailRow label={t('transfer.network')} value={networkName} />
    </>
  );
}
