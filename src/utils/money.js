/** Formats integer `cents` as "$4.20" or "−$1.00"; `currency` is an ISO 4217 code. */
export const formatMoney = (cents, currency) => {
  const amount = (Math.abs(cents) / 100).toLocaleString('en-US', {
    style: 'currency',
    currency,
  });
  return cents < 0 ? `−${amount}` : amount;
};
