import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {radii, spacing} from '../../../styles/tokens';
import {createStylesHook} from '../../../styles/useTheme';
import {TextButton} from '../../../ui/TextButton';

type Props = {
  /** Names the edited item for screen readers. */
  itemLabel: string;
  onRemove: () => void;
  children: ReactNode;
};

/** The frame around the controls of one removable item: an interval, a season or a closure. */
export function EditorPanel({itemLabel, onRemove, children}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View role="group" aria-label={itemLabel} style={styles.panel}>
      {children}
      <View style={styles.footer}>
        <TextButton
          icon="trash-outline"
          color="danger"
          label={t('resourceForm.remove')}
          accessibilityLabel={`${t('resourceForm.remove')}: ${itemLabel}`}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  panel: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
  footer: {alignItems: 'flex-start'},
}));
