import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';

const GROSZE_PER_ZLOTY = 100;

interface AmountFormatter {
  /** 487.50 PLN */
  formatAmount(amountGrosze: number): string;
  /** up to 6.67 PLN */
  formatMaxAmount(amountGrosze: number): string;
}

export function useAmountFormatter(): AmountFormatter {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function formatAmount(amountGrosze: number): string {
    const value = formatter.formatNumber(amountGrosze / GROSZE_PER_ZLOTY, {
      minimumFractionDigits: 2,
    });
    return t('stayPreparation.cost.amount', { value });
  }

  return {
    formatAmount,
    formatMaxAmount: amountGrosze =>
      t('stayPreparation.cost.maxAmount', {
        amount: formatAmount(amountGrosze),
      }),
  };
}
