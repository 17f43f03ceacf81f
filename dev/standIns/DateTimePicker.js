import { DateTime } from 'luxon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../src/components/common/ActionButton';
import { Sheet } from '../../src/components/common/Sheet';
import { RADIUS, SPACE } from '../../src/constants/metrics';
import { PALETTE } from '../../src/constants/palette';
import { FONT_FAMILY } from '../../src/constants/textStyles';

const INPUTS_BY_MODE = {
  date: { type: 'date', format: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', format: "yyyy-MM-dd'T'HH:mm" },
};

export function DateTimePicker({ title, mode, value, timeZone, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const { type, format } = INPUTS_BY_MODE[mode];
  const [text, setText] = useState(DateTime.fromISO(value, { zone: timeZone }).toFormat(format));
  const dateTime = DateTime.fromISO(text, { zone: timeZone });

  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      <input
        aria-label="Date picker"
        type={type}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={inputStyle}
      />
      <ActionButton
        label={t('actions.done')}
        isDisabled={!dateTime.isValid}
        onPress={() => onConfirm(dateTime.toUTC().toISO())}
      />
    </Sheet>
  );
}

const inputStyle = {
  padding: SPACE.lg,
  border: 0,
  borderRadius: RADIUS.control,
  background: PALETTE.canvas,
  fontFamily: FONT_FAMILY.regular,
  fontSize: 18,
};
