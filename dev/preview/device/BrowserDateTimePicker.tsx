import { useState } from 'react';
import { Modal } from 'react-native';
import type { DateTimePickerProps } from '../../../src/device/date-time-picker';

export function BrowserDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  language,
  colorScheme,
  labels,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const [draft, setDraft] = useState(value);

  return (
    <Modal transparent onRequestClose={onDismiss}>
      <div className="picker-backdrop" style={{ colorScheme }} lang={language}>
        <form
          className="picker"
          data-testid="date-time-picker"
          onSubmit={event => {
            event.preventDefault();
            onConfirm(draft);
          }}
        >
          <label>
            {labels.title}
            <input
              required
              type={mode}
              value={draft}
              min={minimumDate}
              max={maximumDate}
              onChange={event => setDraft(event.target.value)}
            />
          </label>
          <button type="button" onClick={onDismiss}>
            {labels.cancel}
          </button>
          <button type="submit">{labels.confirm}</button>
        </form>
      </div>
    </Modal>
  );
}
