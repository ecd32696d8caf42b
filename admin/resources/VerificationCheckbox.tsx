import {StyleSheet} from 'react-native';
import {spacing} from '../../app/styles/tokens';
import {Card} from '../../app/ui/Card';
import {CheckboxRow} from '../ui/CheckboxRow';

type Props = {isChecked: boolean; onChange: (isChecked: boolean) => void};

export function VerificationCheckbox(props: Props) {
  return (
    <Card style={styles.card}>
      <CheckboxRow
        {...props}
        label="I checked this listing with the site"
        description="People then see it as checked today."
        shortcutKey="c"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.sm},
});
