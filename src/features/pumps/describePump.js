/** Returns "50 L/s · $20.00/h". The second argument is the result of useFormatters. */
export function describePump(pump, { formatFlowRate, formatMoney }) {
  const flowRate = formatFlowRate(pump);
  return pump.costPerHour === null ? flowRate : `${flowRate} · ${formatMoney(pump.costPerHour)}/h`;
}
