import { MAX_FLOW_RATE_M3H } from '../limits';
import { collectErrors } from './collectErrors';
import { validateOptionalAmount, validateQuantity } from './quantity';
import { validateNotes, validateRequiredName } from './text';

function validateFlowRate(flowRateM3h) {
  if (flowRateM3h === null) {
    return { code: 'flowRateRequired' };
  }
  if (flowRateM3h <= 0 || flowRateM3h > MAX_FLOW_RATE_M3H) {
    return { code: 'flowRateOutOfRange', maxFlowRateM3h: MAX_FLOW_RATE_M3H };
  }
  return validateQuantity(flowRateM3h);
}

export function validatePump({ name, flowRateM3h, costPerHour, meterFactorM3 = 1, notes }) {
  return collectErrors({
    name: validateRequiredName(name),
    flowRateM3h: validateFlowRate(flowRateM3h),
    costPerHour: validateOptionalAmount(costPerHour),
    meterFactorM3: !(meterFactorM3 > 0) && { code: 'invalidNumber' },
    notes: validateNotes(notes),
  });
}
