import type {Handout} from '../../app/common/handout';
import {HandoutSheetEntry} from './HandoutSheetEntry';

type Props = {handout: Handout};

export function HandoutSheet({handout}: Props) {
  return (
    <article className="handout" lang={handout.language}>
      <header>
        <h1>{handout.title}</h1>
        <p>{handout.subtitle}</p>
      </header>
      {handout.entries.map((entry, index) => (
        <HandoutSheetEntry
          key={entry.url}
          entry={entry}
          ordinal={index + 1}
          qrCodeCaption={handout.qrCodeCaption}
        />
      ))}
      <footer>{handout.footer}</footer>
    </article>
  );
}
