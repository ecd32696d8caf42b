import {Fragment} from 'react';
import {QRCodeSVG} from 'qrcode.react';
import type {HandoutEntry} from '../../app/common/handout';

/** One inch. */
const QR_CODE_SIZE = 96;

type Props = {entry: HandoutEntry; ordinal: number; qrCodeCaption: string};

export function HandoutSheetEntry({entry, ordinal, qrCodeCaption}: Props) {
  return (
    <section>
      <div>
        <h2>
          {ordinal}. {entry.name}
        </h2>
        <p>
          {entry.typeLabel} {entry.warning && <strong>{entry.warning}</strong>}
        </p>
        <dl>
          {entry.fields.map(({label, lines}) => (
            <Fragment key={label}>
              <dt>{label}</dt>
              <dd>{lines.join('\n')}</dd>
            </Fragment>
          ))}
        </dl>
      </div>
      <figure>
        <QRCodeSVG
          value={entry.url}
          title={entry.url}
          size={QR_CODE_SIZE}
          level="M"
        />
        <figcaption>{qrCodeCaption}</figcaption>
      </figure>
    </section>
  );
}
