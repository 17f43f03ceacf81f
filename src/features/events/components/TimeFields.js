import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components/common/DateTimeField';
import { truncateToMinute } from '../../../domain/duration';
import { changeTime } from '../form/eventTimes';
import { FieldPair } from './FieldPair';

export function TimeFields({ form, event, context }) {
  const { t } = useTranslation('events');

  function getFieldProps(name) {
    return {
      label: t(`times.${name}`),
      error: form.errors[name],
      // One of the two is always known, and the picker of an unknown one opens there.
      value: event[name] ?? event.start ?? event.end,
      ...(event[name] === null && { text: t('times.choose') }),
      onChange: (instant) => form.setValues(changeTime(form.values, name, truncateToMinute(instant), context)),
    };
  }

  return (
    <FieldPair>
      <DateTimeField {...getFieldProps('start')} />
      <DateTimeField {...getFieldProps('end')} />
    </FieldPair>
  );
}
