import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {buildHandout, formatHandout, type Handout} from '../../common/handout';
import type {Resource} from '../../common/resource';
import type {Language} from '../../config/languages';
import {useDeviceServices} from '../../services/device/useDeviceServices';
import {Button} from '../../ui/Button';
import {ScreenFooter} from '../../ui/ScreenFooter';
import {showToast} from '../../ui/showToast';
import {useExternalActions} from '../../ui/useExternalActions';

type Props = {resources: Resource[]; language: Language};

export function HandoutActions({resources, language}: Props) {
  const {t, i18n} = useTranslation();
  const {clock, websiteUrl, printHandout} = useDeviceServices();
  const {shareText} = useExternalActions();

  function outputHandout(writeOutput: (handout: Handout) => Promise<void>) {
    if (resources.length === 0) {
      showToast({
        message: t('handout.selectionRequired'),
        icon: 'information-circle',
      });
      return;
    }
    const handout = buildHandout(resources, {
      t: i18n.getFixedT(language),
      timeMs: clock.getTime(),
      websiteUrl,
    });
    writeOutput(handout).catch(() =>
      showToast({message: t('handout.printFailed'), icon: 'alert-circle'}),
    );
  }

  return (
    <ScreenFooter>
      <Button
        variant={printHandout ? 'secondary' : 'primary'}
        icon="share-outline"
        label={t('handout.share')}
        onPress={() =>
          outputHandout(handout =>
            shareText(handout.title, formatHandout(handout)),
          )
        }
        style={styles.button}
      />
      {printHandout && (
        <Button
          icon="print-outline"
          label={t('handout.print')}
          onPress={() => outputHandout(printHandout)}
          style={styles.button}
        />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1, minWidth: '40%'},
});
