import {AppText} from '../../app/ui/AppText';
import {TitledCard} from '../ui/TitledCard';

type Props = {note: string};

export function NoteCard({note}: Props) {
  return (
    <TitledCard title="Note from the sender">
      <AppText>{note}</AppText>
    </TitledCard>
  );
}
