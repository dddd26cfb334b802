import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon, OptionSheet, Text } from '@/components';
import type { Schemas } from '@/core/api';
import type { MarketRules } from '@/core/query/trading';
import { useFormatter } from '@/utils';
import { SummaryRow } from './SummaryRow';

const ORDER_TYPES = ['limit', 'market', 'stop_limit'] as const;
const TIMES_IN_FORCE = ['gtc', 'post_only', 'ioc', 'fok'] as const;

interface SelectProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function OrderTypeSelect({
  rules,
  value,
  onChange,
}: SelectProps<Schemas['OrderType']> & { rules: MarketRules }) {
  const { t } = useTranslation();
  const band = useFormatter().rate(rules.marketPriceBand);
  const [isOpen, setIsOpen] = useState(false);
  const name = t(`trade.types.${value}.name`);

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('trade.types.current', { name })}
        onPress={() => setIsOpen(true)}
        className="min-h-touch flex-row items-center justify-between rounded-control bg-raised px-3.5 active:opacity-70"
      >
        <Text weight="semibold" className="shrink">
          {name}
        </Text>
        <Icon icon={ChevronDown} size={16} />
      </Pressable>
      <OptionSheet
        visible={isOpen}
        title={t('trade.types.title')}
        options={ORDER_TYPES.map((type) => ({
          value: type,
          label: t(`trade.types.${type}.name`),
          description: t(`trade.types.${type}.description`, { band }),
        }))}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function TimeInForceSelect({
  type,
  value,
  onChange,
}: SelectProps<Schemas['TimeInForce']> & { type: Schemas['OrderType'] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('trade.timeInForce.title');

  if (type === 'market')
    return <SummaryRow label={label} value={t('trade.timeInForce.ioc.short')} />;
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('trade.timeInForce.current', { name: t(`trade.timeInForce.${value}.name`) })}
        hitSlop={{ bottom: 28 }}
        onPress={() => setIsOpen(true)}
        className="z-10 active:opacity-60"
      >
        <SummaryRow
          label={label}
          value={t(`trade.timeInForce.${value}.short`)}
          icon={ChevronDown}
        />
      </Pressable>
      <OptionSheet
        visible={isOpen}
        title={label}
        options={TIMES_IN_FORCE.map((timeInForce) => ({
          value: timeInForce,
          label: t(`trade.timeInForce.${timeInForce}.name`),
          description: t(`trade.timeInForce.${timeInForce}.description`),
        }))}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
