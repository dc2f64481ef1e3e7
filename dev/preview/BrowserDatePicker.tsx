import { type FormEvent, type ReactNode, useState } from 'react';
import type { DatePickerProps } from '../../src/services/AppServices';
import { toLocalDate, toLocalNoon } from '../../src/utils/localDate';

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

function DateDialog(props: DatePickerProps): ReactNode {
  const [date, setDate] = useState(toLocalDate(props.initialDate));

  function handleSubmit(event: FormEvent): void {
    event.preventDefault();
    props.onConfirm(toLocalNoon(date));
  }

  return (
    <dialog ref={showModal} onCancel={props.onCancel}>
      <form onSubmit={handleSubmit}>
        <label>
          {props.title}
          <input
            type="date"
            required
            value={date}
            min={toLocalDate(props.minimumDate)}
            max={toLocalDate(props.maximumDate)}
            onChange={event => setDate(event.target.value)}
          />
        </label>
        <button type="button" onClick={props.onCancel}>
          {props.cancelLabel}
        </button>{' '}
        <button type="submit">{props.confirmLabel}</button>
      </form>
    </dialog>
  );
}

export function BrowserDatePicker(props: DatePickerProps): ReactNode {
  return props.isVisible && <DateDialog {...props} />;
}
